import { mapTables, type RowSet } from '@village-planner/domain';
import type { OutboxEntry } from '../../store/database/rows.ts';
import type { Store } from '../../store/store.ts';
import { queryConfirmedWorld, type RowOverlay } from './confirmed-rows.ts';
import { queryOutbox } from './outbox.ts';
import { stageReplay } from './replay.ts';

/** Every row of a world, pulled from a null cursor. */
export interface FullPull {
  rows: RowOverlay;
  cursor: string;
  serverTime: number;
}

/** Returns the changes that turn `confirmedRows` into `pulledRows`. */
function getRowChanges(confirmedRows: RowSet, pulledRows: RowOverlay): RowOverlay {
  return mapTables((table) => {
    const changes = new Map(pulledRows[table]);
    for (const row of confirmedRows[table]) {
      const pulledRow = changes.get(row.id);
      if (!pulledRow) changes.set(row.id, null);
      else if (JSON.stringify(pulledRow) === JSON.stringify(row)) changes.delete(row.id);
    }
    return changes;
  });
}

/**
 * Makes `pull` the confirmed state of a world that `accountId` then holds, and queues again the
 * account's acknowledged ops, which the server may have lost. The server ignores those it knows.
 */
export async function resetReplica(
  store: Store,
  { worldId, accountId }: { worldId: string; accountId: string },
  pull: FullPull,
): Promise<void> {
  const pulledRows = getRowChanges(await queryConfirmedWorld(store.tables, worldId), pull.rows);
  const historyRows = [...pull.rows.counterEntries.values(), ...pull.rows.fieldEdits.values()];
  const knownOpIds = new Set(historyRows.map((row) => row && 'opId' in row && row.opId));

  await store.write(async (transaction) => {
    const storedReplica = await store.tables.replicas.fetchRow(worldId);
    if (!storedReplica) return;
    const replica = {
      ...storedReplica,
      accountId,
      uploadId: null,
      isDownloading: false,
      cursor: pull.cursor,
    };
    transaction.putRow('replicas', replica);

    const entries = await queryOutbox(transaction.tables, replica, [
      'pending',
      'blocked',
      'acknowledged',
    ]);
    const unsentEntries = entries
      .filter(({ id, status }) => status !== 'acknowledged' || !knownOpIds.has(id))
      .map((entry): OutboxEntry => ({ ...entry, status: 'pending', restoredAt: pull.serverTime }));
    for (const entry of unsentEntries) transaction.putRow('outbox', entry);
    await stageReplay(transaction, {
      worldId,
      pulledRows,
      unsentEntries,
      serverTime: pull.serverTime,
    });
  });
}
