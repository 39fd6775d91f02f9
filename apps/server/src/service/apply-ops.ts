import { applyOp, loadWorkingSet, type Op } from '@village-planner/domain';
import { isValidOp } from '@village-planner/domain/validation';
import type { OpResult, SyncRequest } from '@village-planner/domain/wire';
import { createCommit } from './commits.ts';
import type { ServiceContext } from './context.ts';
import { correctOpTime } from './op-time.ts';
import type { Commit, OpRecord, WorldRepository, WorldState } from './store.ts';

export type Exchange = SyncRequest & { userId: string };

/** `op` is undefined if its kind is unknown or its arguments are invalid. */
type SequencedOp = Omit<OpRecord, 'outcome'> & { op: Op | undefined };

/** Gives a `seq` and a corrected time to each op that is not yet stored. */
function sequenceNewOps(
  exchanges: Exchange[],
  { head, opResults }: WorldState,
  clocks: { serverTime: number; worldClock: number },
): SequencedOp[] {
  const timesByOpId = new Map(opResults.map(({ opId, at }) => [opId, at]));
  const sequencedOps: SequencedOp[] = [];
  for (const { userId, ops, deviceTime = clocks.serverTime, pulledClock = 0 } of exchanges) {
    let previousOpTime = 0;
    for (const envelope of ops) {
      let at = timesByOpId.get(envelope.id);
      if (at === undefined) {
        at = correctOpTime(envelope.at, { ...clocks, deviceTime, pulledClock, previousOpTime });
        timesByOpId.set(envelope.id, at);
        sequencedOps.push({
          opId: envelope.id,
          actorId: userId,
          at,
          seq: head.seq + sequencedOps.length + 1,
          op: isValidOp(envelope) ? { ...envelope, at } : undefined,
        });
      }
      previousOpTime = at;
    }
  }
  return sequencedOps;
}

/**
 * Runs the reducer over the new ops of `exchanges`, and writes nothing. `commit` is undefined if
 * every op is already stored.
 */
export async function applyOps(
  context: ServiceContext,
  repository: WorldRepository,
  state: WorldState,
  exchanges: Exchange[],
): Promise<{ commit?: Commit; resultsByOpId: Map<string, OpResult> }> {
  const serverTime = context.getTime();
  const worldClock = Math.max(state.head.clock, serverTime);
  const resultsByOpId = new Map(state.opResults.map((result) => [result.opId, result]));
  const sequencedOps = sequenceNewOps(exchanges, state, { serverTime, worldClock });
  if (sequencedOps.length === 0) return { resultsByOpId };

  const validOps = sequencedOps.flatMap(({ op }) => op ?? []);
  const workingSet = await loadWorkingSet(repository, repository.worldId, validOps);
  const opRecords: OpRecord[] = [];
  for (const { op, opId, actorId, at, seq } of sequencedOps) {
    const outcome = op
      ? applyOp(workingSet, op, { actorId, seq })
      : ({ status: 'refused', reason: 'INVALID' } as const);
    resultsByOpId.set(opId, { opId, at, seq, outcome });
    opRecords.push({ opId, at, seq, outcome, actorId });
  }
  const head = { ...state.head, clock: worldClock };
  return {
    commit: createCommit(context, head, workingSet.getChangedRows(), opRecords),
    resultsByOpId,
  };
}
