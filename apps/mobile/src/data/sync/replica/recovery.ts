import { fetchAppliedOpIds, mapTables, TABLE_NAMES, type RowSet } from '@village-planner/domain';
import { encodeRow } from '../../store/database/columns.ts';
import type { OutboxEntry } from '../../store/database/rows.ts';
import { purgeAbandonedWorlds } from '../../store/local-copy.ts';
import { getConfirmedRowId, indexById } from '../../store/prediction.ts';
import { createRowSource } from '../../store/row-source.ts';
import type { Store } from '../../store/store.ts';
import { fetchWorldRowIds } from '../../store/world-pages.ts';
import {
  createOverlay,
  createOverlaySource,
  type RowOverlay,
  type WorldRow,
} from './confirmed-rows.ts';
import { writeCopy } from './copies.ts';
import { queryOutbox } from './outbox.ts';
import { stageReplay } from './replay.ts';

/** A world pulled from a null cursor. Of a row that the device already has, it keeps only the id. */
export class FullPull {
  readonly worldId: string;
  private readonly store: Store;
  private readonly rowIds = mapTables(() => new Set<string>());
  private readonly changes = createOverlay();

  constructor(store: Store, worldId: string) {
    this.store = store;
    this.worldId = worldId;
  }

  /** Needs no write: an edit saves the version that it replaces, and those versions are read last. */
  async addPage(rows: RowSet): Promise<void> {
    const { tables } = this.store;
    for (const table of TABLE_NAMES) {
      const ids = rows[table].map(({ id }) => id);
      const shownRows = indexById<WorldRow>(await tables[table].fetchRowsById(ids));
      const confirmedRowIds = ids.map((id) => getConfirmedRowId(table, id));
      for (const { rowId } of await tables.confirmedRows.fetchRowsById(confirmedRowIds)) {
        shownRows.delete(rowId);
      }
      const serializeRow = (row?: WorldRow) =>
        row && JSON.stringify(encodeRow(tables[table].layout, row));
      for (const row of rows[table]) {
        this.rowIds[table].add(row.id);
        const isStored = serializeRow(row) === serializeRow(shownRows.get(row.id));
        if (isStored) this.changes[table].delete(row.id);
        else this.changes[table].set(row.id, row);
      }
    }
  }

  /** After the last page: the changes that turn the device's confirmed rows into the pulled ones. */
  async fetchChanges(): Promise<RowOverlay> {
    for (const table of TABLE_NAMES) {
      for (const id of await fetchWorldRowIds(this.store, this.worldId, table)) {
        if (!this.rowIds[table].has(id)) this.changes[table].set(id, null);
      }
    }
    return this.changes;
  }
}

/**
 * Makes `pull` the confirmed state of a world that `accountId` then holds, and queues again the
 * account's acknowledged ops, which the server may have lost. The server ignores those it knows.
 * Another account that held the world gets a fallback copy of it.
 */
export async function resetReplica(
  store: Store,
  pull: FullPull,
  { accountId, cursor, serverTime }: { accountId: string; cursor: string; serverTime: number },
): Promise<void> {
  const { tables } = store;
  const { worldId } = pull;
  await purgeAbandonedWorlds(store);
  await store.write(async (transaction) => {
    const storedReplica = await tables.replicas.fetchRow(worldId);
    if (!storedReplica) return;
    if (storedReplica.accountId !== accountId) {
      await writeCopy(store, transaction, storedReplica, 'fallback');
    }
    const replica = { ...storedReplica, accountId, uploadId: null, isDownloading: false, cursor };
    transaction.putRow('replicas', replica);

    const pulledRows = await pull.fetchChanges();
    const entries = await queryOutbox(tables, replica, ['pending', 'blocked', 'acknowledged']);
    const source = createOverlaySource(createRowSource(tables, worldId), pulledRows);
    const knownOpIds = await fetchAppliedOpIds(
      source,
      entries.map(({ id }) => id),
    );
    const unsentEntries = entries
      .filter(({ id, status }) => status !== 'acknowledged' || !knownOpIds.has(id))
      .map((entry): OutboxEntry => ({ ...entry, status: 'pending', restoredAt: serverTime }));
    for (const entry of unsentEntries) transaction.putRow('outbox', entry);
    await stageReplay(transaction, { worldId, pulledRows, unsentEntries, serverTime });
  });
}
