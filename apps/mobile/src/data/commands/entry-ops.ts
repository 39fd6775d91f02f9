import {
  createGatherEntryOps,
  createStepOps,
  findStep,
  getLineCraft,
} from '@village-planner/catalog/planner';
import {
  createLineLogOp,
  getLineId,
  OpRefusedError,
  type Craft,
  type LogEntry,
  type MaterialLine,
  type OpInput,
} from '@village-planner/domain';
import { observeSurplusLines } from '../store/queries/lines.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import type { PlanScope } from '../store/queries/plans.ts';
import { observeSpareAmounts } from '../store/queries/storage.ts';
import type { Store } from '../store/store.ts';
import { loadPlan } from './load-plan.ts';

/* Call these inside the entry's write, since earlier taps may have been queued when it was made. */

/** The row that an entry is made on: a line of a list, or a row of its Gather view. */
export interface EntryTarget {
  worldId: string;
  listId: string;
  kind: 'line' | 'gather';
  itemId: string;
}

export interface RunsEntry {
  stepKey: string;
  runCount: number;
  /** What really came out of a step with a chance, by item id. */
  outputAmounts?: Record<string, number>;
}

/** What an entry on `line` uses up. It loads no recipes while no other item is spare. */
export async function loadLineCraft(
  store: Store,
  line: MaterialLine,
  entry: LogEntry,
): Promise<Craft | undefined> {
  const { worldId, listId, itemId } = line;
  const spare = await fetchQueryValue(observeSpareAmounts(store, worldId));
  if ([...spare.keys()].every((spareId) => spareId === itemId)) return undefined;
  return getLineCraft(await loadPlan(store, { worldId, listIds: [listId] }), line, entry);
}

export async function loadGatherOps(
  store: Store,
  scope: PlanScope,
  itemId: string,
  entry: LogEntry,
): Promise<OpInput[]> {
  const surplusLines = await fetchQueryValue(observeSurplusLines(store, scope.worldId));
  return createGatherEntryOps(await loadPlan(store, scope), itemId, entry, surplusLines);
}

/** Empty when an earlier entry has finished the step. */
export async function loadRunOps(
  store: Store,
  scope: PlanScope,
  { stepKey, runCount, outputAmounts }: RunsEntry,
): Promise<OpInput[]> {
  const plan = await loadPlan(store, scope);
  const step = findStep(plan, stepKey);
  return step ? createStepOps(plan, step, runCount, outputAmounts) : [];
}

export async function createEntryOps(
  store: Store,
  { worldId, listId, kind, itemId }: EntryTarget,
  entry: LogEntry,
): Promise<OpInput[]> {
  if (kind === 'gather') return loadGatherOps(store, { worldId, listIds: [listId] }, itemId, entry);
  const line = await store.tables.materialLines.fetchRow(getLineId(listId, itemId));
  if (!line) throw new OpRefusedError('GONE');
  return [createLineLogOp(line, entry, await loadLineCraft(store, line, entry))];
}
