import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../../../../dev/server/index.ts';
import {
  restoreDatabase,
  startHttpBackend,
} from '../../../../../dev/server/test-support/test-backends.ts';
import { createDevice } from '../../../../../dev/server/test-support/test-device.ts';
import fixture from '../test-support/format-1-village.json' with { type: 'json' };

const COPIED_EVENT_COUNT = 4_500;
/** Gives the other world a history of several pages. */
const COPY_EVENTS = `
  with head as (update "worldHeads" set version = version + 100 + $2 where "worldId" = $1)
  insert into "activityEvents"
  select "worldId", gen_random_uuid(), 100 + index, "listId", "memberId", type, mode, "itemId",
    "taskTitle", delta, amount, "isStock", "createdAt", index, undone
  from "activityEvents", generate_series(1, $2) index where "worldId" = $1`;
const STAGE_CHUNKS = `
  insert into "snapshotChunks"
  select "userId", gen_random_uuid(), gen_random_uuid(), 0, '{"stocks":[]}', 2e12 from accounts`;

let backend;
let migratedRows;
let owner;

beforeAll(async () => {
  const database = await createThrowawayDatabase();
  const schemaUrl = new URL('../test-support/format-1.sql', import.meta.url);
  await database.runQuery(readFileSync(schemaUrl, 'utf8'));
  await restoreDatabase(database, fixture.tables);
  await database.runQuery(COPY_EVENTS, [fixture.otherWorldId, COPIED_EVENT_COUNT]);
  await database.runQuery(STAGE_CHUNKS);
  const now = fixture.time + 1;
  backend = { ...(await startHttpBackend({ getTime: () => now }, database)), now };
  migratedRows = await backend.createBackup();
});

beforeEach(async () => {
  await backend.restoreBackup(migratedRows);
  owner = createDevice(backend, await backend.api.refreshSession(fixture.refreshToken), fixture);
  await owner.pullAllPages();
});

afterAll(() => backend?.close());

test('Storage is the sum of the stocks of the lists that are not deleted', () => {
  expect(owner.listRows('storageItems')).toMatchObject([{ itemId: 'minecraft:sand', have: 120 }]);
});

test("a present member's claim becomes a job, and a former member's is released", () => {
  expect(owner.listRows('jobs').filter((job) => !job.released)).toMatchObject([
    { itemId: 'minecraft:quartz', memberId: fixture.friendId, amount: null },
  ]);
});

test('only a task that is still done keeps its event', () => {
  expect(owner.listEvents('taskDone')).toMatchObject([
    { taskTitle: 'Dig the moat', undone: false },
    { taskTitle: 'Raise the roof', undone: true },
  ]);
});

test('a released cursor receives the state and the task events, and no other history', async () => {
  owner.cursor = fixture.cursor;

  const { rows } = await owner.sendExchange();

  expect(rows).toMatchObject({
    materialLines: owner.listRows('materialLines'),
    storageItems: owner.listRows('storageItems'),
    jobs: owner.listRows('jobs'),
    counterEntries: [],
    activityEvents: owner.listEvents('taskDone'),
  });
});

test('a released cursor from the middle of a download continues where it stopped', async () => {
  const [version] = fixture.cursor.split('.');
  // Eight tables are complete, and the events have not begun.
  owner.cursor = [fixture.cursor, ...Array(8).fill(version), 0].join('.');

  const { rows } = await owner.sendExchange();

  expect(rows).toMatchObject({
    counterEntries: [],
    activityEvents: owner.listRows('activityEvents'),
  });
});

test('a late op replays the upgraded entries', async () => {
  await owner.sendOp('line.setHave', { have: 100, mode: 'total' }, fixture.collectOp.at + 1);

  expect(owner.getLine().have).toBe(164);
});

test('a removal from before the upgrade can be undone', async () => {
  await owner.sendOp('undo', { opId: fixture.removeOp.id });

  expect(owner.getLine('minecraft:torch')).toMatchObject({ have: 20, target: 32, removed: false });
});

test('the chunks of unfinished first shares are dropped', () => {
  expect(migratedRows.snapshotChunks).toEqual([]);
});

test('a history of several pages is kept whole', async () => {
  const device = createDevice(backend, owner, { worldId: fixture.otherWorldId });

  await device.pullAllPages();

  expect(device.listRows('activityEvents')).toHaveLength(COPIED_EVENT_COUNT + 1);
});
