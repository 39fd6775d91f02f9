import { v4 as uuidv4 } from 'uuid';
import { encodeSchemaScript, schema } from './store/database/schema.ts';
import { executeTransaction, type SqlConnection } from './store/database/sql-connection.ts';
import { createStore, type Store, type StoreEnvironment } from './store/store.ts';

// The web build has no shared memory, so its write-ahead log needs the exclusive locking mode.
// The app never closes the database, so without a limit the log would keep the size of a migration.
const CONNECTION_PRAGMAS = `pragma locking_mode = exclusive; pragma journal_mode = wal;
  pragma journal_size_limit = 8388608; pragma synchronous = full; pragma temp_store = memory; pragma cache_size = -16000;`;

/** Creates or upgrades the database. On any failure it rejects, and leaves the file as it was. */
export async function openStore(
  connection: SqlConnection,
  environment: StoreEnvironment = { getTime: () => Date.now(), createId: () => uuidv4() },
): Promise<Store> {
  await connection.executeScript(CONNECTION_PRAGMAS);
  const [versionRow] = await connection.selectRows('pragma user_version', []);
  const version = Number(versionRow?.user_version);
  if (version === 0) {
    await executeTransaction(connection, encodeSchemaScript());
  } else if (version === 1) {
    const { upgradeDatabase } = await import('./upgrade/upgrade-database.ts');
    await upgradeDatabase(connection, environment);
  } else if (version !== schema.version) {
    throw new Error(`No migration from database version ${version} to version ${schema.version}.`);
  }
  return createStore(connection, environment);
}
