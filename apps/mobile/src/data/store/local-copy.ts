import {
  createCopyConverter,
  SNAPSHOT_TABLES,
  SnapshotError,
  type SnapshotConverter,
  type World,
  type WorldSnapshot,
} from '@village-planner/domain';
import { updateListTotals } from './database/list-totals.ts';
import type { ListTotalsRow, Setting } from './database/rows.ts';
import type { Transaction } from './database/transaction.ts';
import { stageHistoryDeletion, stageWorldPurge } from './purge.ts';
import type { Store } from './store.ts';

/** The setting that marks the rows of a copy whose world row has not been stored yet. */
const MARKER_NAME = 'isUnfinishedCopy';

/**
 * Stores a snapshot as a new local world under fresh ids, one batch for each chunk. The world stays
 * invisible until the batch of `stageWorld` is committed.
 */
export class LocalCopyWriter {
  private readonly transaction: Transaction;
  private readonly converter: SnapshotConverter;
  private readonly marker: Setting;
  private readonly now: number;
  private readonly totalsByListId = new Map<string, ListTotalsRow>();
  private world: World | undefined;

  /** `selfMemberId` is the member of the snapshot who becomes the local player. */
  constructor(store: Store, transaction: Transaction, selfMemberId: string) {
    const worldId = store.createId();
    this.transaction = transaction;
    this.now = store.getTime();
    this.converter = createCopyConverter({ worldId, selfMemberId, now: this.now });
    this.marker = { id: `${worldId}/${MARKER_NAME}`, worldId, name: MARKER_NAME, value: true };
  }

  /** Commits the transaction. Throws `SnapshotError`. */
  async writeChunk(chunk: Partial<WorldSnapshot>): Promise<void> {
    const rows = this.converter.convertChunk(chunk);
    this.world = rows.worlds[0];
    updateListTotals(this.totalsByListId, [...rows.materialLines, ...rows.taskLines], 1);
    for (const table of SNAPSHOT_TABLES) {
      if (table !== 'worlds') this.transaction.insertUnobservedRows(table, rows[table]);
    }
    this.transaction.putRow('settings', this.marker);
    await this.transaction.commit();
  }

  /** Call after the last chunk. Returns the new world. */
  stageWorld(changes: Partial<Pick<World, 'name'>> = {}): World {
    if (!this.world) throw new SnapshotError('INVALID');
    const { transaction, converter, now } = this;
    const world = { ...this.world, ...changes };
    transaction.insertUnobservedRows('listTotals', [...this.totalsByListId.values()]);
    transaction.putRow('worlds', world);
    transaction.putRow('opClocks', { id: world.id, seq: converter.eventCount, at: now });
    transaction.deleteRow('settings', this.marker.id);
    return world;
  }
}

/** Deletes what a crash or a failure left of a copy, a first share or a deleted local world. */
export function purgeAbandonedWorlds(store: Store): Promise<void> {
  return store.write(async (transaction) => {
    const markers = await store.tables.settings.fetchRows({ name: MARKER_NAME });
    for (const { worldId } of markers) if (worldId) await stageWorldPurge(transaction, worldId);
    const worlds = await store.tables.worlds.fetchRows({ deleted: true, shared: false });
    for (const { id } of worlds) await stageWorldPurge(transaction, id);
    const uploads = await store.selectRows<{ worldId: string }>(
      'select worldId from uploadChunks except select id from replicas where uploadId is not null',
      [],
    );
    for (const { worldId } of uploads)
      stageHistoryDeletion(transaction, 'uploadChunks', { worldId });
  });
}
