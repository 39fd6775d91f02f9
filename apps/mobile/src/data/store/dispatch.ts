import {
  applyOps,
  getLineId,
  LOCAL_MEMBER_ID,
  OpRefusedError,
  type Op,
  type OpInput,
  type OpNotice,
} from '@village-planner/domain';
import { isValidOp } from '@village-planner/domain/validation';
import { correctFutureTimes } from './future-times.ts';
import { createOutboxEntry } from './outbox-entry.ts';
import { getPredictedSeq, indexById, stageConfirmedRows } from './prediction.ts';
import { createRowSource } from './row-source.ts';
import type { Store } from './store.ts';

/** A function builds its ops inside the write, so it reads what every earlier write has stored. */
export type OpSource = readonly OpInput[] | (() => Promise<readonly OpInput[]>);

export interface DispatchOptions {
  /** A lowercase slug that names the action in Activity, such as `haul` or `import`. */
  changeKind?: Lowercase<string>;
  /** The first op's id and the device's time, for an edit that was made before its dispatch. */
  origin?: { opId: string; time: number };
  /** Called inside the write, for each notice that the ops get on this device. */
  onNotice?: (notice: OpNotice) => void;
}

function isRemoval(input: OpInput): input is OpInput<'line.remove' | 'line.replace'> {
  return input.kind === 'line.remove' || input.kind === 'line.replace';
}

/** A removal without `seenHave` takes only the amount that this device holds now. */
async function addSeenAmounts({ tables }: Store, inputs: readonly OpInput[]): Promise<OpInput[]> {
  const lineIds = inputs.filter(isRemoval).map(({ args }) => getLineId(args.listId, args.itemId));
  const lines = indexById(await tables.materialLines.fetchRowsById(lineIds));
  return inputs.map((input) => {
    if (!isRemoval(input)) return input;
    const seenHave = lines.get(getLineId(input.args.listId, input.args.itemId))?.have ?? 0;
    return { ...input, args: { seenHave, ...input.args } } as OpInput;
  });
}

/** The ops of one dispatch are one change. A single op without a change kind needs none. */
function createOps(
  store: Store,
  inputs: readonly OpInput[],
  at: number,
  { changeKind, origin }: DispatchOptions,
): Op[] {
  const needsChange = inputs.length > 1 || changeKind !== undefined;
  const change = needsChange && { id: store.createId(), ...(changeKind && { kind: changeKind }) };
  return inputs.map((input, index) => ({
    ...input,
    id: origin && index === 0 ? origin.opId : store.createId(),
    at,
    ...(change && { change }),
  }));
}

/**
 * The only path by which the player edits a world. Stores every op's effect, and for a shared world
 * the ops themselves, in one batch. Rejects with `OpRefusedError`, storing nothing, if any is refused.
 */
export function dispatchOps(
  store: Store,
  worldId: string,
  opSource: OpSource,
  options: DispatchOptions = {},
): Promise<Op[]> {
  const { tables } = store;
  return store.write(async (transaction) => {
    const inputs = typeof opSource === 'function' ? await opSource() : opSource;
    if (inputs.length === 0) return [];

    const replica = await tables.replicas.fetchRow(worldId);
    const now = options.origin?.time ?? store.getTime();
    // In a shared world, the server corrects the times.
    if (!replica && !options.origin) await correctFutureTimes(transaction, worldId, now);
    const clock = (await tables.opClocks.fetchRow(worldId)) ?? { seq: 0, at: 0 };
    const at = Math.max(now + (replica?.serverOffset ?? 0), replica?.worldClock ?? 0, clock.at);
    const ops = createOps(store, await addSeenAmounts(store, inputs), at, options);
    if (!ops.every(isValidOp)) throw new OpRefusedError('INVALID');

    const getPosition = (index: number) => clock.seq + index + 1;
    const sequencedOps = ops.map((op, index) =>
      replica
        ? { ...op, actorId: replica.accountId, seq: getPredictedSeq(getPosition(index)) }
        : { ...op, actorId: LOCAL_MEMBER_ID, seq: getPosition(index) },
    );
    const source = createRowSource(tables, worldId);
    const { outcomes, changedRows } = await applyOps(source, worldId, sequencedOps);
    for (const outcome of outcomes) {
      if (outcome.status === 'refused') throw new OpRefusedError(outcome.reason);
      if (outcome.notice) options.onNotice?.(outcome.notice);
    }

    if (replica) {
      await stageConfirmedRows(transaction, worldId, changedRows, new Set(ops.map(({ id }) => id)));
      for (const [index, op] of ops.entries()) {
        transaction.putRow('outbox', createOutboxEntry(replica, op, getPosition(index)));
      }
    }
    transaction.putRowSet(changedRows);
    transaction.putRow('opClocks', { id: worldId, seq: clock.seq + ops.length, at });
    return ops;
  });
}
