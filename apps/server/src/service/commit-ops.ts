import type { OpEnvelope, OpOutcome, SequencedOp } from '@village-planner/domain';
import { isValidOp } from '@village-planner/domain/validation';
import type { OpResult, SyncRequest } from '@village-planner/domain/wire';
import { applyOpPrefix } from './bounded-reducer.ts';
import { createCommit } from './commits.ts';
import type { ServiceContext } from './context.ts';
import { correctOpTime } from './op-time.ts';
import type { Commit, OpRecord, WorldRepository, WorldState } from './store.ts';

export type Exchange = SyncRequest & { userId: string };

type SequencedEnvelope = OpEnvelope & Pick<SequencedOp, 'actorId' | 'seq'>;

const INVALID_OUTCOME: OpOutcome = { status: 'refused', reason: 'INVALID' };

/** Gives a `seq` and a corrected time to each op that is not yet stored. */
function sequenceNewOps(
  exchanges: Exchange[],
  { head, opResults }: WorldState,
  clocks: { serverTime: number; worldClock: number },
): SequencedEnvelope[] {
  const timesByOpId = new Map(opResults.map(({ opId, at }) => [opId, at]));
  const newOps: SequencedEnvelope[] = [];
  for (const { userId, ops, deviceTime = clocks.serverTime, pulledClock = 0 } of exchanges) {
    let previousOpTime = 0;
    for (const op of ops) {
      let at = timesByOpId.get(op.id);
      if (at === undefined) {
        at = correctOpTime(op.at, { ...clocks, deviceTime, pulledClock, previousOpTime });
        timesByOpId.set(op.id, at);
        newOps.push({ ...op, at, actorId: userId, seq: head.seq + newOps.length + 1 });
      }
      previousOpTime = at;
    }
  }
  return newOps;
}

/**
 * Applies and stores a prefix of the new ops of `exchanges`. The ops after it have no result.
 * `commit` is undefined if every op is already stored.
 */
export async function commitOps(
  context: ServiceContext,
  repository: WorldRepository,
  state: WorldState,
  exchanges: Exchange[],
): Promise<{ commit?: Commit; resultsByOpId: Map<string, OpResult> }> {
  const serverTime = context.getTime();
  const worldClock = Math.max(state.head.clock, serverTime);
  const resultsByOpId = new Map(state.opResults.map((result) => [result.opId, result]));
  const newOps = sequenceNewOps(exchanges, state, { serverTime, worldClock });
  if (newOps.length === 0) return { resultsByOpId };

  const validOps = newOps.filter((op): op is SequencedOp => isValidOp(op));
  const { outcomes, changedRows } = await applyOpPrefix(
    repository,
    validOps,
    context.limits.loadedRows,
  );
  const outcomesByOpId = new Map(validOps.map((op, index) => [op.id, outcomes[index]]));
  const opRecords: OpRecord[] = [];
  for (const { id: opId, actorId, at, seq } of newOps) {
    const outcome = outcomesByOpId.has(opId) ? outcomesByOpId.get(opId) : INVALID_OUTCOME;
    if (!outcome) break;
    resultsByOpId.set(opId, { opId, at, seq, outcome });
    opRecords.push({ opId, at, seq, outcome, actorId });
  }
  const commit = createCommit(
    context,
    { ...state.head, clock: worldClock },
    changedRows,
    opRecords,
  );
  await repository.saveCommit(commit);
  return { commit, resultsByOpId };
}
