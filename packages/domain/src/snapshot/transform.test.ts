import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import { createTestWorldWithLine, MEMBER_A, MEMBER_B, STONE } from '../test-support/test-world.ts';
import { findSnapshotProblem } from './check.ts';
import { worldSnapshotSchema } from './schema.ts';
import { convertToLocalSnapshot, convertToSharedSnapshot } from './transform.ts';

async function createSnapshot() {
  const world = await createTestWorldWithLine(72);
  await world.apply('line.collect', { amount: 64 });
  await world.apply('stock.collect', { itemId: STONE, amount: 5 }, { actorId: MEMBER_B, at: 9000 });
  await world.apply('task.create', { taskId: uuidv4(), title: 'Dig' });
  await world.apply('plan.choose', { subject: STONE, choice: 'gather' }, { at: 9000 });
  return world.getSnapshot();
}

const copySnapshot = (snapshot) =>
  convertToLocalSnapshot(snapshot, { selfMemberId: MEMBER_A, createId: () => uuidv4(), now: 5000 });
const listUuids = (snapshot) => new Set(JSON.stringify(snapshot).match(/[0-9a-f-]{36}/g));

test('a local copy is a valid snapshot', async () => {
  const copy = worldSnapshotSchema.assert(copySnapshot(await createSnapshot()));
  expect(findSnapshotProblem(copy)).toBeNull();
});

test('a local copy shares no id with its source', async () => {
  const snapshot = await createSnapshot();
  expect(listUuids(copySnapshot(snapshot)).intersection(listUuids(snapshot)).size).toBe(0);
});

test('a local copy keeps the content', async () => {
  expect(copySnapshot(await createSnapshot())).toMatchObject({
    materialLines: [{ have: 64, target: 72, updatedBy: 'local' }],
    taskLines: [{ title: 'Dig' }],
    stocks: [{ have: 5 }],
    planChoices: [{ choice: 'gather' }],
    activityEvents: [{ delta: 64, memberId: 'local' }, { delta: 5 }],
  });
});

test("sharing credits the local player's activity to the owner", async () => {
  const shared = convertToSharedSnapshot(copySnapshot(await createSnapshot()), MEMBER_B, 5000);
  expect(shared.activityEvents[0].memberId).toBe(MEMBER_B);
});

test('sharing drops timestamps from the future', async () => {
  const shared = convertToSharedSnapshot(await createSnapshot(), MEMBER_A, 5000);
  expect(shared.stocks[0].updatedAt).toBeLessThan(5000);
  expect(shared.planChoices[0].fieldTimes).toEqual({});
});

test('a snapshot whose lines name a missing list is invalid', async () => {
  expect(findSnapshotProblem({ ...(await createSnapshot()), lists: [] })).toBe('INVALID');
});
