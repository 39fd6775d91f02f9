import { createPlanLogOps } from '@village-planner/catalog/planner';
import {
  createLogOp,
  getHaveAfterEntry,
  getLineId,
  OpRefusedError,
  type LogEntry,
  type OpInput,
} from '@village-planner/domain';
import type { Transaction } from '../store/database/transaction.ts';
import type { EntryTarget } from '../store/entry-journal.ts';
import type { Store } from '../store/store.ts';
import { loadPlan, loadStockChanges } from './load-plan.ts';

/** Call it inside the entry's write, since earlier taps may have been queued when it was made. */
export async function createEntryOps(
  store: Store,
  transaction: Transaction,
  { worldId, listId, kind, itemId }: EntryTarget,
  entry: LogEntry,
): Promise<OpInput[]> {
  if (kind !== 'line') {
    const plan = await loadPlan(store, worldId, listId);
    return createPlanLogOps(plan, listId, { kind, itemId }, entry);
  }
  const line = await transaction.loadRow('materialLines', getLineId(listId, itemId));
  if (!line) throw new OpRefusedError('GONE');
  const haveDelta = getHaveAfterEntry(line, entry) - line.have;
  const stockChanges = await loadStockChanges(store, worldId, listId, itemId, haveDelta);
  return [createLogOp('line', line, entry, stockChanges)];
}
