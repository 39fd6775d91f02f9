import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase, startDevBackend } from '../../../../dev/server/index.ts';
import { createHttpSyncApi } from '../../../mobile/src/data/sync/http-sync-api.ts';
import { migrateDatabase } from './migrate.ts';
import fixture from './test-support/format-1.json' with { type: 'json' };

test('concurrent migrations of an empty database all succeed', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(() => database.drop());

  const migrations = Array.from({ length: 6 }, () => migrateDatabase(database.url));

  await expect(Promise.all(migrations)).resolves.toHaveLength(6);
});

describe('a database in the first format', () => {
  let database;
  let backend;
  let api;
  let accessToken;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    await database.runQuery(
      readFileSync(new URL('test-support/format-1.sql', import.meta.url), 'utf8'),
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

    const { stocks, materialLines, taskLines, counterEntries, ...unchangedRows } = fixture.rows;
    const removeClaim = ({ claimedBy, ...line }) => line;
    expect(rows).toMatchObject({
      ...unchangedRows,
      materialLines: materialLines.map(removeClaim),
      taskLines: taskLines.map(removeClaim),
      storageItems: stocks.map(({ itemId, have }) => ({ itemId, have })),
      jobs: [...materialLines, ...taskLines].map(({ id, claimedBy }) => ({
        subjectId: id,
        memberId: claimedBy,
      })),
      counterEntries: counterEntries.map(({ id, at }) => ({ id, at })),
    });
  });

  test('accepts its last cursor and does not apply its last op again', async () => {
    const request = { cursor: fixture.cursor, ops: [fixture.lastOp] };

    const response = await api.syncWorld(accessToken, fixture.worldId, request);

    expect(response).toMatchObject({
      rows: { materialLines: [{ have: 150 }], counterEntries: [] },
      results: [{ outcome: { status: 'applied' } }],
    });
  });

  test('keeps its invite', async () => {
    expect(await api.listInvites(accessToken, fixture.worldId)).toMatchObject([
      { code: fixture.inviteCode },
    ]);
  });
});
