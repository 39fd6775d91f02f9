import type { MaterialLine, TaskLine } from '@village-planner/domain';
import { observeMaterialLines, observeTaskLines } from '../queries/lines.ts';
import { useQuery } from './use-query.ts';

/** In list order. Undefined while loading. */
export function useLiveMaterialLines(listId: string): MaterialLine[] | undefined {
  return useQuery(observeMaterialLines, listId);
}

/** In list order. Undefined while loading. */
export function useLiveTasks(listId: string): TaskLine[] | undefined {
  return useQuery(observeTaskLines, listId);
}
