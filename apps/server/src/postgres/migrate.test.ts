import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase, startDevBackend } from '../../../../dev/server/index.ts';
import { createHttpSyncApi } from '../../../mobile/src/data/sync/http-sync-api.ts';
import { migrateDatabase } from './migrate.ts';
import fixture1 from './test-support/format-1.json' with { type: 'json' };
import fixture2 from './test-support/format-2.json' with { type: 'json' };

test('concurrent migrations of an empty database all succeed', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(() => database.drop());

  const migrations = Array.from({ length: 6 }, () => migrateDatabase(database.url));

  await expect(Promise.all(migrations)).resolves.toHaveLength(6);
});

function convertVersion1Rows(rows) {
  const { stocks, materialLines, taskLines, counterEntries, ...unchangedRows } = rows;
  const removeClaim = ({ claimedBy, ...line }) => line;
  return {
    ...unchangedRows,
    materialLines: materialLines.map(removeClaim),
    taskLines: taskLines.map(removeClaim),
    storageItems: stocks.map(({ itemId, have }) => ({ itemId, have })),
    jobs: [...materialLines, ...taskLines].map(({ id, claimedBy }) => ({
      subjectId: id,
      memberId: claimedBy,
    })),
    counterEntries: counterEntries.map(({ id, at }) => ({ id, at })),
  };
}

describe.each([
  { version: 1, fixture: fixture1, expectedRows: convertVersion1Rows(fixture1.rows) },
  { version: 2, fixture: fixture2, expectedRows: fixture2.rows },
])('a database of format version $version', ({ version, fixture, expectedRows }) => {
  let database;
  let backend;
  let api;
  let accessToken;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    await database.runQuery(
      readFileSync(new URL(`test-support/format-${version}.sql`, import.meta.url), 'utf8'),
    );
    backend = await startDevBackend({ databaseUrl: database.url, getTime: () => fixture.time });
    api = createHttpSyncApi(backend.url);
    ({ accessToken } = await api.refreshSession(fixture.refreshToken));
  });

  afterAll(async () => {
    await backend?.close();
    await database?.drop();
  });

  test('returns every row of its world', async () => {
    const { rows } = await api.syncWorld(accessToken, fixture.worldId, { cursor: null, ops: [] });

    expect(rows).toMatchObject(expectedRows);
  });

  test('accepts its last cursor and does not apply its last op again', async () => {
    const request = { cursor: fixture.cursor, ops: [fixture.lastOp] };

    const response = await api.syncWorld(accessToken, fixture.worldId, request);

    expect(response).toMatchObject({
      rows: { counterEntries: [] },
      results: [{ outcome: { status: 'applied' } }],
    });
    expect(await database.runQuery('select have from "materialLines"')).toEqual(
      fixture.rows.materialLines.map(({ have }) => ({ have })),
    );
  });

  test('keeps its invite', async () => {
    expect(await api.listInvites(accessToken, fixture.worldId)).toMatchObject([
      { code: fixture.inviteCode },
    ]);
  });
});
