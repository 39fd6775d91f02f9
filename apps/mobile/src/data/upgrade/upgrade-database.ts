import type { StoredRow } from '../store/database/rows.ts';
import { encodeSchemaScript } from '../store/database/schema.ts';
import { rollBackTransaction, type SqlConnection } from '../store/database/sql-connection.ts';
import type { Transaction } from '../store/database/transaction.ts';
import { stageSettings, type DeviceSettings } from '../store/queries/settings.ts';
import { createStore, type Store, type StoreEnvironment } from '../store/store.ts';
import { queryOutbox } from '../sync/replica/outbox.ts';
import { stageReplay } from '../sync/replica/replay.ts';
import { writeUploadChunks } from '../sync/replica/upload-chunks.ts';
import { upgradeOutboxes } from './upgrade-outboxes.ts';
import { upgradeWorlds } from './upgrade-worlds.ts';
import { DROP_SCRIPT, readShownRows, RENAME_SCRIPT } from './version-1-tables.ts';

async function copyDeviceRows(store: Store, transaction: Transaction): Promise<void> {
  for (const table of ['opClocks', 'replicas', 'detachNotices', 'favorites'] as const) {
    const rows = await readShownRows<StoredRow<typeof table>>(store, table);
    for (const row of rows) transaction.putRow(table, row);
  }
  const settingRows = await readShownRows<DeviceSettings & { id: string }>(store, 'settings');
  for (const { id, ...settings } of settingRows) stageSettings(transaction, settings);
  await transaction.commit();
}

/** Restarts each unfinished first share, and then shows the effects of the unsent ops again. */
async function resumeReplicas(store: Store, transaction: Transaction): Promise<void> {
  for (const replica of await store.tables.replicas.fetchRows()) {
    const { id: worldId, uploadId, worldClock } = replica;
    if (uploadId !== null) await writeUploadChunks(store, transaction, worldId);
    const unsentEntries = await queryOutbox(store.tables, replica, ['pending', 'blocked']);
    await stageReplay(transaction, { worldId, unsentEntries, serverTime: worldClock });
    await transaction.commit();
  }
}

/** Converts a version 1 database to the present schema, in one transaction. */
export async function upgradeDatabase(
  connection: SqlConnection,
  environment: StoreEnvironment,
): Promise<void> {
  try {
    await connection.executeScript(`begin; ${RENAME_SCRIPT}; ${encodeSchemaScript()}`);
    const store = createStore(connection, environment);
    await store.write(async (transaction) => {
      await copyDeviceRows(store, transaction);
      await upgradeWorlds(store, transaction);
      await upgradeOutboxes(store, transaction);
      await resumeReplicas(store, transaction);
    });
    await connection.executeScript(`${DROP_SCRIPT}; commit`);
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}
