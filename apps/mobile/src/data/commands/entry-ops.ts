import { createPlanLogOps, type PlanLogTarget } from '@village-planner/catalog/planner';
import {
  createLineLogOp,
  getHaveAfterEntry,
  getLineId,
  OpRefusedError,
  type LogEntry,
  type OpInput,
} from '@village-planner/domain';
import type { Store } from '../store/store.ts';
import { loadPlan, loadStockChanges } from './load-plan.ts';

/** The row that an entry is made on: a line of a list, or a row of its plan. */
export interface EntryTarget {
  worldId: string;
  listId: string;
  kind: 'line' | PlanLogTarget['kind'];
  itemId: string;
}

/** Call it inside the entry's write, since earlier taps may have been queued when it was made. */
export async function createEntryOps(
  store: Store,
  { worldId, listId, kind, itemId }: EntryTarget,
  entry: LogEntry,
): Promise<OpInput[]> {
  if (kind !== 'line') {
    const plan = await loadPlan(store, worldId, listId);
    return createPlanLogOps(plan, listId, { kind, itemId }, entry);
  }
  const line = await store.tables.materialLines.fetchRow(getLineId(listId, itemId));
  if (!line) throw new OpRefusedError('GONE');
  const haveDelta = getHaveAfterEntry(line, entry) - line.have;
  const changes = await loadStockChanges(store, worldId, listId, itemId, haveDelta);
  return [
    createLineLogOp(line, entry, changes.length > 0 ? { amount: haveDelta, changes } : undefined),
  ];
}
