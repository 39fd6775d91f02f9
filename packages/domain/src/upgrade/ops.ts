import type { Craft, Op, OpArgs, OpEnvelope, OpInput } from '../ops/schemas.ts';
import { getHaveDelta } from './entries.ts';
import type { CounterEntryV1 } from './version-1.ts';

/** The arguments of the version 1 ops that have changed. Each kind has some of them. */
interface ArgsV1 {
  listId: string;
  itemId: string;
  taskId?: string;
  amount: number;
  mode?: 'total' | 'missing' | 'done';
  stockChanges?: Craft['changes'];
  claimed?: boolean;
  enabledPacks?: string[];
}

export interface QueueContext {
  /** The author of the ops. */
  memberId: string;
  /** The world's packs as the server last confirmed them. */
  enabledPacks: readonly string[];
  packVersions: NonNullable<OpArgs<'world.update'>['packVersions']>;
  /** The ops' entries, as the device predicted or pulled them. */
  entries: readonly CounterEntryV1[];
}

function getCraftArgs(changes: Craft['changes'], rise: number): { craft?: Craft } {
  return changes.length === 0 ? {} : { craft: { amount: Math.max(rise, 0), changes } };
}

function upgradeStockOp({ itemId, mode, stockChanges = [] }: ArgsV1, delta: number): OpInput {
  const args = { itemId, ...getCraftArgs(stockChanges, delta) };
  return mode === 'total' || delta < 0
    ? { kind: 'storage.adjust', args: { ...args, delta } }
    : { kind: 'storage.collect', args: { ...args, amount: delta } };
}

function upgradeLogArgs({ stockChanges = [], ...args }: ArgsV1, delta: number): object {
  // Mark done now takes the item's own spare amount by itself.
  const changes = stockChanges.filter(
    (change) => args.mode !== 'done' || change.itemId !== args.itemId || change.delta > 0,
  );
  return { ...args, ...getCraftArgs(changes, delta) };
}

/** The app sent a claim as an op of its own, never with a note or a title. */
function upgradeClaimOp({ listId, itemId, taskId, claimed }: ArgsV1, memberId: string): OpInput {
  const subject = taskId ? { listId, itemId: null, taskId } : { listId, itemId, taskId: null };
  return claimed
    ? { kind: 'job.assign', args: { ...subject, memberId, amount: null } }
    : { kind: 'job.release', args: subject };
}

/** Converts one member's version 1 ops for one world, oldest first. Each keeps its id and time. */
export function upgradeOps(ops: readonly OpEnvelope[], context: QueueContext): Op[] {
  const deltasByEntryId = new Map(context.entries.map((entry) => [entry.id, getHaveDelta(entry)]));
  let previousPacks = context.enabledPacks;

  function upgradeSettingsArgs({ enabledPacks, ...args }: ArgsV1): object {
    const { packVersions } = context;
    if (!enabledPacks) return { ...args, packVersions };
    const addedPacks = enabledPacks.filter((packId) => !previousPacks.includes(packId));
    const removedPacks = previousPacks.filter((packId) => !enabledPacks.includes(packId));
    previousPacks = enabledPacks;
    return { ...args, addedPacks, removedPacks, packVersions };
  }

  function upgradeOp(op: OpEnvelope): OpEnvelope {
    const args = op.args as ArgsV1;
    const delta = deltasByEntryId.get(`${op.id}:0`) ?? 0;
    switch (op.kind) {
      case 'stock.collect':
        return { ...op, ...upgradeStockOp(args, args.amount) };
      case 'stock.setHave':
        return { ...op, ...upgradeStockOp(args, delta) };
      case 'line.collect':
      case 'line.setHave':
        return { ...op, args: upgradeLogArgs(args, delta) };
      case 'line.update':
      case 'task.update':
        return args.claimed === undefined
          ? op
          : { ...op, ...upgradeClaimOp(args, context.memberId) };
      case 'world.update':
        return { ...op, args: upgradeSettingsArgs(args) };
      default:
        return op;
    }
  }

  return ops.map(upgradeOp) as Op[];
}
