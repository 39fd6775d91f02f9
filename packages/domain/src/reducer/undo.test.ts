import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import {
  BY_B,
  createTestWorldWithLine,
  MEMBER_A,
  MEMBER_B,
  STONE,
} from '../test-support/test-world.ts';

test("undoing Mark done keeps another member's later amount", async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.setHave', { have: 72, mode: 'done' });
  await world.apply('line.collect', { amount: 5 }, { actorId: MEMBER_B });
  await world.apply('undo', { opId });
  expect(world.getLine().have).toBe(5);
});

test('undo removes the entry and its completion from the feed', async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.collect', { amount: 72 });
  await world.apply('undo', { opId });
  expect(world.getFeed().map(({ event }) => event.type)).toEqual(['requested', 'listCreated']);
});

test('undoing a removal restores amounts that arrived in between', async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.remove', {});
  await world.apply('line.collect', { amount: 16 }, { actorId: MEMBER_B });
  await world.apply('undo', { opId });
  expect(world.getLine()).toMatchObject({ removed: false, have: 16, target: 72 });
});

test('undo returns only the inputs that the op used', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('storage.collect', { itemId: STONE, amount: 5 });
  const { opId } = await world.apply('line.collect', {
    amount: 8,
    craft: { amount: 8, changes: [{ itemId: STONE, delta: -8 }] },
  });
  await world.apply('undo', { opId });
  expect(world.getStored(STONE)).toBe(5);
});

test('a repeated undo has no further effect', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('line.collect', { amount: 20 });
  const { opId } = await world.apply('line.collect', { amount: 8 });
  await world.apply('undo', { opId });
  await world.apply('undo', { opId });
  expect(world.getLine().have).toBe(20);
});

test("undoing another member's op is forbidden", async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.collect', { amount: 8 });
  const { outcome } = await world.apply('undo', { opId }, { actorId: MEMBER_B });
  expect(outcome.reason).toBe('FORBIDDEN');
});

const TASK_ID = uuidv4();
const OTHER_LIST_ID = uuidv4();
const CLAIM = { taskId: null, memberId: MEMBER_A, amount: null };

async function createFullWorld() {
  const world = await createTestWorldWithLine(72, 20);
  await world.addList(5, OTHER_LIST_ID);
  await world.apply('line.collect', { listId: OTHER_LIST_ID, amount: 9 });
  await world.apply('line.update', { note: 'Top chest' });
  await world.apply('job.assign', CLAIM);
  await world.apply('storage.collect', { amount: 10 });
  await world.apply('task.create', { taskId: TASK_ID, title: 'Dig' });
  return world;
}

/** What a player can see of the world. */
function getContent(world) {
  const omitBookkeeping = ({ fieldTimes, updatedAt, updatedBy, nextOrder, doneEventId, ...row }) =>
    row;
  const isShown = (row) =>
    !row.removed && !row.deleted && !row.released && !row.undone && row.choice !== null;
  const { worlds, ...tables } = world.getSnapshot();
  const { name, enabledPacks, gameVersion, listCount } = worlds[0];
  const rows = Object.values(tables).flat().filter(isShown).map(omitBookkeeping);
  return { name, enabledPacks, gameVersion, listCount, rows };
}

test.each([
  ['world.update', { name: 'Renamed', addedPacks: ['create'], gameVersion: '1.20.1' }],
  ['list.create', { listId: uuidv4(), kind: 'tasks', name: 'Chores' }],
  ['list.update', { name: 'Renamed', note: 'By the river', archived: true }],
  ['list.delete', {}],
  ['line.add', { amount: 5 }],
  ['line.put', { itemId: STONE, target: 5, initialHave: 2 }],
  ['line.put', { target: 30, have: 30 }],
  ['line.setTarget', { target: 20 }],
  ['line.setHave', { have: 72, mode: 'done' }],
  ['line.take', { amount: 12 }],
  ['line.storeSurplus', { listId: OTHER_LIST_ID }],
  ['line.remove', {}],
  ['line.replace', { newItemId: STONE }],
  ['line.update', { note: '' }],
  ['task.create', { taskId: uuidv4(), title: 'Light the mine' }],
  ['task.update', { taskId: TASK_ID, done: true, title: 'Dig deeper', order: 9 }],
  ['task.update', { taskId: TASK_ID, removed: true }],
  ['storage.setHave', { have: 3 }],
  ['storage.update', { note: 'Left chest' }],
  ['job.assign', { ...CLAIM, amount: 8 }],
  ['job.release', CLAIM],
  ['plan.choose', { subject: 'source', choice: 'gather' }],
])('undoing %s %j restores the content', async (kind, args) => {
  const world = await createFullWorld();
  const expectedContent = getContent(world);
  const { opId } = await world.apply(kind, args, { at: 2000 });
  expect(getContent(world)).not.toEqual(expectedContent);
  await world.apply('undo', { opId }, { at: 3000 });
  expect(getContent(world)).toEqual(expectedContent);
});

test('undoing a move returns the line with its progress', async () => {
  const world = await createFullWorld();
  const { opId } = await world.apply('line.move', { newListId: OTHER_LIST_ID });
  await world.apply('undo', { opId });
  expect(world.listRows('materialLines')).toMatchObject([
    { have: 20, target: 72, removed: false, note: 'Top chest' },
    { have: 9, target: 5, removed: false, note: '' },
  ]);
});

test('undoing a replacement and its reversal keeps the note, the job and the progress', async () => {
  const world = await createFullWorld();
  const expectedContent = getContent(world);
  const { itemId } = world.getLine();
  const first = await world.apply('line.replace', { newItemId: STONE });
  const second = await world.apply('line.replace', { itemId: STONE, newItemId: itemId });
  await world.apply('undo', { opId: second.opId });
  await world.apply('undo', { opId: first.opId });
  expect(getContent(world)).toEqual(expectedContent);
});

test("an undone removal does not add to a live line's target", async () => {
  const world = await createFullWorld();
  const { opId } = await world.apply('line.remove', {});
  await world.apply('line.add', { amount: 72 }, BY_B);
  await world.apply('undo', { opId });
  expect(world.getLine()).toMatchObject({ have: 20, target: 72, note: 'Top chest' });
});

test("undoing a note keeps a friend's later note", async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.update', { note: 'Mine' }, { at: 10 });
  await world.apply('line.update', { note: 'Theirs' }, { ...BY_B, at: 20 });
  await world.apply('undo', { opId });
  expect(world.getLine().note).toBe('Theirs');
});

test("undoing a note reveals a friend's earlier note that arrived late", async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.update', { note: 'Mine' }, { at: 20 });
  await world.apply('line.update', { note: 'Theirs' }, { ...BY_B, at: 10 });
  await world.apply('undo', { opId });
  expect(world.getLine().note).toBe('Theirs');
});

test('undoing a replacement returns its target to a line that was requested again', async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.replace', { newItemId: STONE });
  await world.apply('line.add', { amount: 5 }, BY_B);
  await world.apply('undo', { opId });
  expect(world.getLine().target).toBe(77);
});

test("undoing a job's release does not depend on the order in which edits load", async () => {
  const world = await createFullWorld();
  await world.apply('line.replace', { newItemId: STONE });
  await world.apply('line.replace', { itemId: STONE, newItemId: world.getLine().itemId });
  const { opId } = await world.apply('job.release', CLAIM);
  const { fetchRowsByField } = world.source;
  world.source.fetchRowsByField = async (...args) => (await fetchRowsByField(...args)).reverse();
  await world.apply('undo', { opId });
  expect(world.listOpenJobs().map((job) => job.subjectId)).toContain(world.getLine().id);
});
