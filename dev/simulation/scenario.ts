import {
  getOpListId,
  OpRefusedError,
  type Op,
  type OpInput,
  type OpOutcome,
} from '@village-planner/domain';
import { SyncApiError } from '@village-planner/mobile/src/data/sync/sync-api.ts';
import { SimulatedStorageError } from './device.ts';
import { Player } from './player.ts';
import { createRandomOp } from './random-ops.ts';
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
  /** Each owner, and how many ops the server had when they became the owner. */
  ownerships: { ownerId: string | null | undefined; opCount: number }[] = [];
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

  /** Resolves with false if the device refused the ops or failed to store them. */
  async dispatchOps(player: Player, inputs: readonly OpInput[]): Promise<boolean> {
    const ops = await player.device.dispatchOps(this.worldId, inputs).catch(ignoreExpectedFailure);
    for (const op of ops ?? []) {
      this.sandbox.countEvent(`op ${op.kind}`);
      this.dispatchedOps.set(op.id, { op, trueTime: this.sandbox.scheduler.getTime() });
      player.queuedOps.push(op);
    }
    return ops !== undefined;
  }

  async makeRandomEdit(player: Player): Promise<void> {
    if (!player.canSeeWorld()) return;
    const op = createRandomOp({
      random: this.sandbox.random,
      device: player.device,
      worldId: this.worldId,
      reservedListId: this.tallyListId,
      previousOps: player.queuedOps.filter((op) => getOpListId(op) !== this.tallyListId),
    });
    if (op) await this.dispatchOps(player, [op]);
  }

  async tapTally(player: Player, tapCount: number): Promise<void> {
    const previousTally = player.expectedTally;
    if (previousTally === null || !player.canSeeWorld()) return;
    const args = { listId: this.tallyListId, itemId: player.tallyItemId, amount: 16 };
    const taps = Array<OpInput>(tapCount).fill({ kind: 'line.collect', args });
    player.expectedTally = previousTally + tapCount * args.amount;
    if (!(await this.dispatchOps(player, taps))) player.expectedTally = previousTally;
  }

  recordOwner(opCount: number): void {
    const [world] = this.sandbox.backend.getRows(this.worldId).worlds;
    this.ownerships = [...this.ownerships, { ownerId: world?.ownerId, opCount }];
  }
}
