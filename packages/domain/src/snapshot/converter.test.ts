import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import {
  BY_B,
  createTestWorldWithLine,
  MEMBER_A,
  MEMBER_B,
  STONE,
} from '../test-support/test-world.ts';
import { createCopyConverter, createShareConverter } from './converter.ts';
import { SNAPSHOT_TABLES } from './rows.ts';

async function createSnapshot() {
  const world = await createTestWorldWithLine(72, 64);
  const taskId = uuidv4();
  await world.apply('storage.collect', { itemId: STONE, amount: 5 }, { ...BY_B, at: 9000 });
  await world.apply('task.create', { taskId, title: 'Dig' });
  await world.apply('task.update', { taskId, done: true });
  await world.apply('job.assign', { taskId: null, memberId: MEMBER_A, amount: null });
  await world.apply('job.assign', { taskId: null, memberId: MEMBER_B, amount: 8 }, BY_B);
  await world.apply('plan.choose', { subject: STONE, choice: 'gather' }, { at: 9000 });
  return world.getSnapshot();
}

const createCopier = () =>
  createCopyConverter({ worldId: uuidv4(), selfMemberId: MEMBER_A, now: 5000 });
const copySnapshot = (snapshot) => createCopier().convertChunk(snapshot);
const shareSnapshot = (snapshot, ownerId) =>
  createShareConverter({ worldId: snapshot.worlds[0].id, ownerId, now: 5000 }).convertChunk(
    snapshot,
  );
const listUuids = (snapshot) => new Set(JSON.stringify(snapshot).match(/[0-9a-f-]{36}/g));

test('a local copy shares no id with its source', async () => {
  const snapshot = await createSnapshot();
  expect(listUuids(copySnapshot(snapshot)).intersection(listUuids(snapshot)).size).toBe(0);
});

test('a local copy keeps the content', async () => {
  expect(copySnapshot(await createSnapshot())).toMatchObject({
    worlds: [{ listCount: 1, storageItemCount: 1, jobCount: 2, choiceCount: 1 }],
    materialLines: [{ have: 64, target: 72, updatedBy: 'local' }],
    taskLines: [{ title: 'Dig', doneBy: 'local' }],
    storageItems: [{ have: 5 }],
    planChoices: [{ choice: 'gather' }],
  });
});

test("a local copy releases the other members' jobs", async () => {
  expect(copySnapshot(await createSnapshot()).jobs).toMatchObject([
    { memberId: 'local', released: false },
    { released: true },
  ]);
});

test('a copied task still names its event', async () => {
  const { taskLines, activityEvents } = copySnapshot(await createSnapshot());
  expect(activityEvents.find(({ type }) => type === 'taskDone').id).toBe(taskLines[0].doneEventId);
});

test("a list's counts add up over chunks", async () => {
  const snapshot = await createSnapshot();
  const copier = createCopier();
  const chunks = SNAPSHOT_TABLES.map((table) => copier.convertChunk({ [table]: snapshot[table] }));
  expect(chunks.flatMap((chunk) => chunk.lists).at(-1)).toMatchObject({
    lineCount: 2,
    openLineCount: 1,
  });
});

test("sharing credits the local player's activity to the owner", async () => {
  const { activityEvents } = shareSnapshot(copySnapshot(await createSnapshot()), MEMBER_B);
  expect(activityEvents[0].memberId).toBe(MEMBER_B);
});

test('sharing drops timestamps from the future', async () => {
  const { storageItems, planChoices } = shareSnapshot(await createSnapshot(), MEMBER_A);
  expect([storageItems[0].updatedAt, planChoices[0].fieldTimes]).toEqual([4999, {}]);
});

test('a snapshot whose lines name a missing list is invalid', async () => {
  const snapshot = { ...(await createSnapshot()), lists: [] };
  expect(() => copySnapshot(snapshot)).toThrow('INVALID');
});
