import type { MaterialLine, TaskLine } from '@village-planner/domain';
import { listLiveLines, observeMaterialLines, observeTaskLines } from '../queries/lines.ts';
import { useQuery, useStore } from './use-query.ts';

/** In list order. Undefined while loading. */
export function useLiveMaterialLines(listId: string): MaterialLine[] | undefined {
  const lines = useQuery(observeMaterialLines(useStore(), listId));
  return lines && listLiveLines(lines);
}

/** In list order. Undefined while loading. */
export function useLiveTasks(listId: string): TaskLine[] | undefined {
  const tasks = useQuery(observeTaskLines(useStore(), listId));
  return tasks && listLiveLines(tasks);
}
