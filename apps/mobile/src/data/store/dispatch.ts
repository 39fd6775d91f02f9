import {
  applyOp,
  loadWorkingSet,
  LOCAL_MEMBER_ID,
  OpRefusedError,
  type Op,
  type OpInput,
} from '@village-planner/domain';
import { isValidOp } from '@village-planner/domain/validation';
import type { Transaction } from './database/transaction.ts';
import { createOutboxEntry } from './outbox-entry.ts';
import { getPredictedSeq, stageConfirmedRows } from './prediction.ts';
import { createRowSource } from './row-source.ts';
import type { Store } from './store.ts';

/** A function builds its ops inside the write, so it reads what every earlier write has stored. */
export type OpSource =
  readonly OpInput[] | ((transaction: Transaction) => Promise<readonly OpInput[]>);

/** The first op's id and the device's time, for an edit that was made before its dispatch. */
export interface OpOrigin {
  opId: string;
  time: number;
}

/**
 * The only path by which the player edits a world. Stores every op's effect, and for a shared world
 * the ops themselves, in one batch. Rejects with `OpRefusedError`, storing nothing, if any is refused.
 */
export function dispatchOps(
  store: Store,
  worldId: string,
  opSource: OpSource,
  origin?: OpOrigin,
): Promise<Op[]> {
  return store.write(async (transaction) => {
    const inputs = typeof opSource === 'function' ? await opSource(transaction) : opSource;
    if (inputs.length === 0) return [];

    const replica = await transaction.loadRow('replicas', worldId);
    const clock = (await transaction.loadRow('opClocks', worldId)) ?? { seq: 0, at: 0 };
    const at = Math.max(
      (origin?.time ?? store.getTime()) + (replica?.serverOffset ?? 0),
      replica?.worldClock ?? 0,
      clock.at,
    );
    const ops = inputs.map((input, index): Op => ({
      ...input,
      id: origin && index === 0 ? origin.opId : store.createId(),
      at,
    }));
    if (!ops.every(isValidOp)) throw new OpRefusedError('INVALID');

    const workingSet = await loadWorkingSet(createRowSource(transaction, worldId), worldId, ops);
    for (const [index, op] of ops.entries()) {
      const position = clock.seq + index + 1;
      const stamp = replica
        ? { actorId: replica.accountId, seq: getPredictedSeq(position) }
        : { actorId: LOCAL_MEMBER_ID, seq: position };
      const outcome = applyOp(workingSet, op, stamp);
      if (outcome.status === 'refused') throw new OpRefusedError(outcome.reason);
      if (replica) transaction.putCheckedRow('outbox', createOutboxEntry(replica, op, position));
    }

    const changedRows = workingSet.getChangedRows();
    if (replica) await stageConfirmedRows(transaction, worldId, changedRows);
    transaction.putCheckedRowSet(changedRows);
    transaction.putCheckedRow('opClocks', { id: worldId, seq: clock.seq + ops.length, at });
    return ops;
  });
}
