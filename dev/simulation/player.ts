import { isDeepStrictEqual } from 'node:util';
import type { MaterialLine, Op } from '@village-planner/domain';
import { Device } from './device.ts';
import type { Sandbox } from './sandbox.ts';

function describeLines(lines: Iterable<MaterialLine>): string[] {
  return Array.from(lines, ({ itemId, target, have, removed }) =>
    [itemId, target, have, removed].join(),
  ).sort();
}

/**
 * A device, and a record of what it did and showed. Each player has a tally: a line that nobody else
 * edits, so that its right amount is known at every moment, and checked after every stored batch.
 */
export class Player {
  readonly device: Device;
  readonly accountName: string;
  readonly tallyItemId: string;
  /** Null once the world has become local, because the server then misses some of the taps. */
  expectedTally: number | null = 0;
  /** The ops that the device has queued since it last received the world. */
  queuedOps: Op[] = [];
  /** The ops of each random edit that can be undone. */
  undoStack: Op[][] = [];
  readonly violations: string[] = [];
  private readonly sandbox: Sandbox;
  private readonly worldId: string;
  private readonly shownLines = new Map<string, MaterialLine>();

  constructor(sandbox: Sandbox, worldId: string, index: number, accountName: string) {
    this.sandbox = sandbox;
    this.worldId = worldId;
    this.accountName = accountName;
    this.tallyItemId = `custom:Tally ${index}`;
    this.device = new Device(sandbox);
    this.device.events.on('storeOpened', ({ tables }) => {
      tables.materialLines.changes.subscribe((changes) => this.checkLineChanges(changes));
      tables.worlds.changes.subscribe((worlds) => {
        for (const [id, world] of worlds) if (world && id !== worldId) this.checkLocalCopy(id);
      });
    });
  }

  /** Mirrors what World List shows. */
  canSeeWorld(): boolean {
    const world = this.device.readTable('worlds').find(({ id }) => id === this.worldId);
    const replica = this.device.readTable('replicas').find(({ id }) => id === this.worldId);
    if (!world || world.deleted) return false;
    return !replica || (!replica.isDownloading && replica.accountId === this.device.getAccountId());
  }

  private checkLineChanges(changes: ReadonlyMap<string, MaterialLine | null>): void {
    const lines = [...changes.values()].filter((line) => line !== null);
    const tally = lines.find(({ itemId }) => itemId === this.tallyItemId);
    if (tally && this.expectedTally !== null && tally.have !== this.expectedTally) {
      this.violations.push(`The tally showed ${tally.have} instead of ${this.expectedTally}.`);
    }

    for (const [id, line] of changes) {
      if (!line) this.shownLines.delete(id);
      else if (line.worldId === this.worldId) this.shownLines.set(id, line);
    }
  }

  private checkLocalCopy(copyId: string): void {
    const copiedLines = this.device
      .readTable('materialLines')
      .filter(({ worldId }) => worldId === copyId);
    this.sandbox.countEvent('localCopy');
    if (!isDeepStrictEqual(describeLines(copiedLines), describeLines(this.shownLines.values()))) {
      this.violations.push('The local copy differs from the world that the device showed.');
    }
    this.expectedTally = null;
    this.queuedOps = [];
    this.undoStack = [];
  }
}
