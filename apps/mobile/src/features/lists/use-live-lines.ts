import type { MaterialLine, TaskLine } from '@village-planner/domain';
import { observeMaterialLines, observeTaskLines } from '../../store/queries/lines.ts';
import { compareByOrder } from '../../store/queries/worlds.ts';
import { useQuery, useStore } from '../../store/use-query.ts';
import type { Line } from './arrange-lines.ts';

function listLiveLines<Row extends Line>(
  lines: ReadonlyMap<string, Row> | undefined,
): Row[] | undefined {
  return lines && [...lines.values()].filter((line) => !line.removed).sort(compareByOrder);
}

/** In list order. Undefined while loading. */
export function useLiveMaterialLines(listId: string): MaterialLine[] | undefined {
  return listLiveLines(useQuery(observeMaterialLines(useStore(), listId)));
}

/** In list order. Undefined while loading. */
export function useLiveTasks(listId: string): TaskLine[] | undefined {
  return listLiveLines(useQuery(observeTaskLines(useStore(), listId)));
}
