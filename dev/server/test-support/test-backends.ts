import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { createHttpSyncApi } from '../../../apps/mobile/src/data/sync/http-sync-api.ts';
import { createThrowawayDatabase, startDevBackend } from '../index.ts';
import { createMemoryBackend } from '../memory-backend.ts';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

async function listTableNames(database) {
  const tables = await database.runQuery(
    `select tablename from pg_tables
     where schemaname = 'public' and tablename not like 'kysely%' order by tablename`,
  );
  return tables.map((table) => table.tablename);
}

/** Returns every row of `database`, by table name. */
export async function dumpDatabase(database) {
  const selections = (await listTableNames(database)).map(
    (table) => `to_json(array(select stored from "${table}" stored)) as "${table}"`,
  );
  const [dump] = await database.runQuery(`select ${selections.join(', ')}`);
  return dump;
}

export async function restoreDatabase(database, dump) {
  const tableNames = await listTableNames(database);
  await database.runQuery(tableNames.map((table) => `delete from "${table}";`).join(''));
  for (const [table, rows] of Object.entries(dump)) {
    await database.runQuery(
      `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
      [JSON.stringify(rows)],
    );
  }
}

/** Closing the backend drops `database`. */
export async function startHttpBackend(options, database) {
  const server = await startDevBackend({ databaseUrl: database.url, ...options });
  return {
    ...server,
    database,
    api: createHttpSyncApi(server.url),
    createBackup: () => dumpDatabase(database),
    restoreBackup: (backup) => restoreDatabase(database, backup),
    restartEmpty: () => restoreDatabase(database, {}),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

/** Starts one backend for the enclosing suite. Its clock is `backend.now`, which tests advance. */
function setUpBackend(startBackend) {
  const backend = { now: Date.UTC(2027, 0, 1) };
  beforeAll(async () => {
    Object.assign(backend, await startBackend({ getTime: () => backend.now }));
  });
  beforeEach(() => {
    // Expires the previous test's rate limit counters.
    backend.now += DAY_MS;
  });
  afterAll(() => backend.close?.());
  return backend;
}

export function setUpHttpBackend(options = {}) {
  return setUpBackend(async (clockOptions) =>
    startHttpBackend({ ...clockOptions, ...options }, await createThrowawayDatabase()),
  );
}

/** Defines the same tests for both `SyncApi` implementations. */
export function describeContract(title, defineTests, options = {}) {
  const startMemoryBackend = (clockOptions) => createMemoryBackend({ ...clockOptions, ...options });
  describe(`${title}, in memory`, () => defineTests(setUpBackend(startMemoryBackend)));
  describe(`${title}, over HTTP on PostgreSQL`, () => defineTests(setUpHttpBackend(options)));
}
