import {
  addLineToTotals,
  EMPTY_TOTALS,
  type MaterialLine,
  type TaskLine,
} from '@village-planner/domain';
import type { ListTotalsRow } from './rows.ts';

/** Adds (`sign` 1) or subtracts (`sign` -1) each line in the totals of its list. */
export function updateListTotals(
  totalsByListId: Map<string, ListTotalsRow>,
  lines: readonly (MaterialLine | TaskLine)[],
  sign: 1 | -1,
): void {
  for (const line of lines) {
    const totals = addLineToTotals(totalsByListId.get(line.listId) ?? EMPTY_TOTALS, line, sign);
    totalsByListId.set(line.listId, { ...totals, id: line.listId, worldId: line.worldId });
  }
}
