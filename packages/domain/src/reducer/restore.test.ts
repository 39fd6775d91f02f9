import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import { BY_B, createTestHost, createTestWorldWithLine } from '../test-support/test-world.ts';

const RESTORED_LINE = { have: 20, target: 72, note: 'Top chest', removed: false };

async function createWorldWithRemoval() {
  const world = await createTestWorldWithLine(72);
  const { opId: entryOpId } = await world.apply('line.collect', { amount: 20 });
  await world.apply('line.update', { note: 'Top chest' });
  const { opId: eventId } = await world.apply('line.remove', { seenHave: 20 });
  return { world, eventId, entryOpId };
}

test('any member restores a removed line with its progress and note', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('restore', { eventId }, BY_B);
  expect(world.getLine()).toMatchObject(RESTORED_LINE);
});

test('restoring twice changes nothing', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('restore', { eventId });
  const expectedSnapshot = world.getSnapshot();
  await world.apply('restore', { eventId }, BY_B);
  expect(world.getSnapshot()).toEqual(expectedSnapshot);
});

test('a line that was requested again keeps its new target', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('line.add', { amount: 30 });
  await world.apply('restore', { eventId }, BY_B);
  expect(world.getLine()).toMatchObject({ ...RESTORED_LINE, target: 30 });
});

test('a restore does not add to a later Total held', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('line.setHave', { have: 50, mode: 'total' }, BY_B);
  await world.apply('restore', { eventId });
  expect(world.getLine().have).toBe(50);
});

test('a restore does not bring back an entry that is undone afterwards', async () => {
  const { world, eventId, entryOpId } = await createWorldWithRemoval();
  await world.apply('restore', { eventId }, BY_B);
  await world.apply('undo', { opId: entryOpId });
  expect(world.getLine().have).toBe(0);
});

test('a line can be restored again after its restore was undone', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('undo', await world.apply('restore', { eventId }));
  await world.apply('restore', { eventId });
  expect(world.getLine()).toMatchObject(RESTORED_LINE);
});

test('a restore needs no history beyond a snapshot', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  const copy = createTestHost(world.worldId, world.listId);
  copy.saveRows(world.getSnapshot());
  await copy.apply('restore', { eventId });
  expect(copy.getLine()).toMatchObject(RESTORED_LINE);
});

test('an earlier target is restored', async () => {
  const world = await createTestWorldWithLine(2022);
  const { opId: eventId } = await world.apply('line.setTarget', { target: 500 });
  await world.apply('restore', { eventId }, BY_B);
  expect(world.getLine().target).toBe(2022);
});

test('a removed task is restored', async () => {
  const world = await createTestWorldWithLine(1);
  const taskId = uuidv4();
  await world.apply('task.create', { taskId, title: 'Dig' });
  const { opId: eventId } = await world.apply('task.update', { taskId, removed: true });
  await world.apply('restore', { eventId }, BY_B);
  expect(world.listRows('taskLines')).toMatchObject([{ removed: false }]);
});

test('a deleted list returns with the amounts that reached it meanwhile', async () => {
  const world = await createTestWorldWithLine(72);
  const { opId: eventId } = await world.apply('list.delete', {});
  const { outcome } = await world.apply('line.collect', { amount: 16 }, BY_B);
  await world.apply('restore', { eventId }, BY_B);
  expect([outcome.notice, world.getList().deleted, world.getLine().have]).toEqual([
    'LIST_DELETED',
    false,
    16,
  ]);
});

test("a late restore does not add to a friend's later request", async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('line.add', { amount: 72 }, { ...BY_B, at: 3000 });
  await world.apply('restore', { eventId }, { at: 2000 });
  expect(world.getLine()).toMatchObject(RESTORED_LINE);
});

test("a late undo of a removal does not add to a friend's later request", async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('line.add', { amount: 72 }, { ...BY_B, at: 3000 });
  await world.apply('undo', { opId: eventId }, { at: 2000 });
  expect(world.getLine()).toMatchObject(RESTORED_LINE);
});

test('a restore keeps a request that the remover had not seen', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('line.add', { amount: 20 }, { ...BY_B, at: 500 });
  await world.apply('restore', { eventId });
  expect(world.getLine().target).toBe(92);
});

test('restoring the first of two removals returns the first target', async () => {
  const { world, eventId } = await createWorldWithRemoval();
  await world.apply('line.add', { amount: 5 });
  await world.apply('line.remove', {});
  await world.apply('restore', { eventId });
  expect(world.getLine()).toMatchObject(RESTORED_LINE);
});
