import {
  LOCAL_MEMBER_ID,
  OpRefusedError,
  type Op,
  type OpInput,
  type OpOutcome,
} from '@village-planner/domain';
import { SyncApiError } from '@village-planner/mobile/src/data/sync/sync-api.ts';
import { SimulatedStorageError } from './device.ts';
import type { Membership } from './model/context.ts';
import { Player } from './player.ts';
import { createRandomEdit } from './random-edits.ts';
import { Sandbox } from './sandbox.ts';

const MIN_DEVICE_COUNT = 2;
const MAX_DEVICE_COUNT = 20;

/** True for a failure that the run injects or the app expects. Any other is a bug. */
export function isExpectedFailure(error: unknown): boolean {
  return (
    error instanceof SimulatedStorageError ||
    error instanceof OpRefusedError ||
    (error instanceof SyncApiError && error.code !== 'INVALID_REQUEST')
  );
}

export function ignoreExpectedFailure(error: unknown): undefined {
  if (!isExpectedFailure(error)) throw error;
}

/** One seed's world and players, with what the final checks need to know about the run. */
export class Scenario {
  readonly sandbox: Sandbox;
  readonly worldId: string;
  readonly tallyListId: string;
  readonly founder: Player;
  readonly players: Player[];
  /** Ops from before the first share, in order. */
  localOps: Op[] = [];
  readonly dispatchedOps = new Map<string, { op: Op; trueTime: number }>();
  /** Players whose clock error the server could not have measured before each of their ops. */
  readonly unsteadyPlayers = new Set<Player>();
  /** The members after each change, and how many ops the server had by then. */
  memberships: (Membership & { opCount: number })[] = [];
  /** Each op's latest status in the histories that restores have discarded. */
  readonly discardedStatuses = new Map<string, OpOutcome['status']>();
  restoreBackup: (() => void) | undefined;

  constructor(seed: number) {
    this.sandbox = new Sandbox(seed);
    const { random } = this.sandbox;
    this.worldId = random.createId();
    this.tallyListId = random.createId();
    // Small groups are the most frequent, because a run's cost grows with its devices.
    const extraCount = random.getNumber() ** 4 * (MAX_DEVICE_COUNT - MIN_DEVICE_COUNT + 1);
    const deviceCount = MIN_DEVICE_COUNT + Math.floor(extraCount);
    this.sandbox.countEvent(`devices ${deviceCount}`);

    this.founder = new Player(this.sandbox, this.worldId, 0, 'Player 0');
    this.players = [this.founder];
    for (let index = 1; index < deviceCount; index++) {
      const isSecondDevice = random.getBoolean(0.15);
      const name = isSecondDevice ? random.pickItem(this.players).accountName : `Player ${index}`;
      this.players.push(new Player(this.sandbox, this.worldId, index, name));
    }
  }

  /** Resolves with no ops if the device refused them or failed to store them. */
  async dispatchOps(
    player: Player,
    inputs: readonly OpInput[],
    changeKind?: Lowercase<string>,
  ): Promise<Op[]> {
    const ops = await player.device
      .dispatchOps(this.worldId, inputs, { changeKind })
      .catch(ignoreExpectedFailure);
    for (const op of ops ?? []) {
      this.sandbox.countEvent(`op ${op.kind}`);
      this.dispatchedOps.set(op.id, { op, trueTime: this.sandbox.scheduler.getTime() });
      player.queuedOps.push(op);
    }
    return ops ?? [];
  }

  async makeRandomEdit(player: Player): Promise<void> {
    if (!player.canSeeWorld()) return;
    const { device, undoStack } = player;
    const replica = device.readTable('replicas').find(({ id }) => id === this.worldId);
    const { kind, inputs } = createRandomEdit({
      random: this.sandbox.random,
      rows: device.readWorld(this.worldId),
      selfId: replica?.accountId ?? LOCAL_MEMBER_ID,
      reservedListId: this.tallyListId,
      undoStack,
    });
    const ops = await this.dispatchOps(player, inputs, kind);
    if (ops.length > 0 && kind !== 'undo') undoStack.push(ops);
  }

  async tapTally(player: Player, tapCount: number): Promise<void> {
    const previousTally = player.expectedTally;
    if (previousTally === null || !player.canSeeWorld()) return;
    const args = { listId: this.tallyListId, itemId: player.tallyItemId, amount: 16 };
    const taps = Array<OpInput>(tapCount).fill({ kind: 'line.collect', args });
    player.expectedTally = previousTally + tapCount * args.amount;
    if ((await this.dispatchOps(player, taps)).length === 0) player.expectedTally = previousTally;
  }

  recordMembership(): void {
    const { backend } = this.sandbox;
    const { worlds, members } = backend.getRows(this.worldId);
    const membership = {
      ownerId: worlds[0]?.ownerId,
      memberIds: members.filter(({ leftAt }) => leftAt === null).map(({ userId }) => userId),
      opCount: this.memberships.length === 0 ? 0 : backend.getOpLog(this.worldId).length,
    };
    this.memberships = [...this.memberships, membership];
  }
}
