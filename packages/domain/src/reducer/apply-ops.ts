import { OpRefusedError, type OpOutcome } from '../ops/outcome.ts';
import type { Op } from '../ops/schemas.ts';
import type { RowSet } from '../rows/tables.ts';
import { requireWorld, type OpContext } from './context.ts';
import { editFields } from './field-edits.ts';
import { listUndoneOpIds, loadCompetingEdits, loadWorkingSet } from './load-working-set.ts';
import { runMutator } from './mutators.ts';
import { listRemovalNotices } from './removal-notices.ts';
import type { RowSource } from './row-source.ts';
import { settleBatch } from './settle.ts';
import type { WorkingSet } from './working-set.ts';

/** An op with its author and its index in the order of arrival. */
export type SequencedOp = Op & { actorId: string; seq: number };

export interface BatchResult {
  /** In the order of the ops. Ops that `maxReplayedEntries` left unapplied have none. */
  outcomes: OpOutcome[];
  changedRows: RowSet;
}

/** A refused op leaves `rows` unchanged. */
function applyOp(rows: WorkingSet, op: SequencedOp): OpOutcome {
  const { id: opId, at, seq, actorId, change } = op;
  const historyRowCounts = { counterEntries: 0, fieldEdits: 0 };
  const context: OpContext = { rows, opId, at, seq, actorId, change, historyRowCounts };
  try {
    if (op.kind !== 'world.create') requireWorld(context);
    const notice = rows.runAtomically(() => runMutator(context, op));
    // An empty edit marks an op that changed nothing as applied, so that it can be undone too.
    if (historyRowCounts.counterEntries + historyRowCounts.fieldEdits === 0) {
      editFields(context, 'worlds', rows.worldId, {});
    }
    return notice ? { status: 'applied', notice } : { status: 'applied' };
  } catch (error) {
    if (error instanceof OpRefusedError) return { status: 'refused', reason: error.reason };
    throw error;
  }
}

/**
 * The reducer that devices and the server share. It writes nothing. The caller validates `ops`,
 * applies each op id once, and passes increasing `seq` values. Once the batch has replayed more than
 * `maxReplayedEntries` entries, the remaining ops are left for another batch.
 */
export async function applyOps(
  source: RowSource,
  worldId: string,
  ops: readonly SequencedOp[],
  { maxReplayedEntries = Infinity } = {},
): Promise<BatchResult> {
  const rows = await loadWorkingSet(source, worldId, ops);
  const undoneOpIds = new Set(listUndoneOpIds(ops));
  // The rows that an op of this batch edits are known only after it has run.
  let unloadedOpIds = [...undoneOpIds];
  const outcomesByOpId = new Map<string, OpOutcome>();
  for (const op of ops) {
    if (rows.replayedEntryCount > maxReplayedEntries) break;
    if (op.kind === 'undo') {
      await loadCompetingEdits(source, rows, unloadedOpIds);
      unloadedOpIds = [];
    }
    outcomesByOpId.set(op.id, applyOp(rows, op));
    if (undoneOpIds.has(op.id)) unloadedOpIds.push(op.id);
  }
  await settleBatch(source, rows);

  const removalNotices = new Map([...rows.histories.values()].flatMap(listRemovalNotices));
  const outcomes = Array.from(outcomesByOpId, ([opId, outcome]) => {
    const notice = removalNotices.get(opId);
    return notice && outcome.status === 'applied' ? { notice, ...outcome } : outcome;
  });
  return { outcomes, changedRows: rows.getChangedRows() };
}
