import { expect, test } from 'vitest';
import { LIMITS } from '../limits.ts';
import {
  createTestWorld,
  createTestWorldWithLine,
  BY_B,
  MEMBER_B,
  QUARTZ,
  STONE,
} from '../test-support/test-world.ts';

test('adding an item that the list has raises its target', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.add', { amount: 5 });
  await world.apply('line.add', { amount: 7 }, { actorId: MEMBER_B });
  expect(world.listRows('materialLines')).toMatchObject([{ target: 22 }]);
});

test('adding a removed item starts a fresh line', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.collect', { amount: 4 });
  await world.apply('line.update', { note: 'Top chest' });
  await world.apply('line.remove', {});
  await world.apply('line.add', { amount: 3 });
  expect(world.getLine()).toMatchObject({
    target: 3,
    have: 0,
    removed: false,
    note: '',
  });
});

test('put is idempotent and keeps progress', async () => {
  const world = await createTestWorld();
  await world.apply('line.put', { target: 50, initialHave: 5 });
  await world.apply('line.collect', { amount: 4 });
  await world.apply('line.put', { target: 50, initialHave: 5 });
  expect(world.getLine()).toMatchObject({ target: 50, have: 9 });
});

test('lowering the target to the held amount completes the line', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.collect', { amount: 4 });
  await world.apply('line.setTarget', { target: 4 });
  expect(world.listEvents('completed')).toMatchObject([{ amount: 4 }]);
});

test('replace merges the target and does not transfer the held amount', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.collect', { amount: 4 });
  await world.apply('line.put', { itemId: STONE, target: 5, initialHave: 1 });
  await world.apply('line.replace', { newItemId: STONE });
  expect(world.listRows('materialLines').filter((line) => !line.removed)).toMatchObject([
    { itemId: STONE, target: 15, have: 1 },
  ]);
});

test('the same replacement by two members applies once', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.replace', { newItemId: STONE });
  await world.apply('line.replace', { newItemId: STONE }, { actorId: MEMBER_B, at: 500 });
  expect(world.getLine(STONE).target).toBe(10);
});

test('a refused op changes nothing', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.add', { itemId: STONE, amount: LIMITS.amount });
  const snapshotBefore = world.getSnapshot();
  const { outcome } = await world.apply('line.replace', { newItemId: STONE });
  expect(outcome).toEqual({ status: 'refused', reason: 'AMOUNT_LIMIT' });
  expect(world.getSnapshot()).toEqual(snapshotBefore);
});

test('a full list refuses a new line', async () => {
  const world = await createTestWorld();
  world.patchRow('lists', world.listId, { lineCount: LIMITS.linesPerList });
  const { outcome } = await world.apply('line.add', { amount: 1 });
  expect(outcome.reason).toBe('LINE_LIMIT');
});

test('put with have sets the progress and credits nobody', async () => {
  const world = await createTestWorldWithLine(50);
  await world.apply('line.put', { target: 50, have: 30 }, BY_B);
  expect([world.getLine().have, world.getCredit(MEMBER_B)]).toEqual([30, 0]);
});

test('replace carries the note', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.update', { note: 'Top chest' });
  await world.apply('line.replace', { newItemId: STONE });
  expect(world.getLine(STONE).note).toBe('Top chest');
});

test('move merges the target and the progress into the other list', async () => {
  const world = await createTestWorldWithLine(10, 4);
  const newListId = await world.addList(5);
  await world.apply('line.move', { newListId });
  expect(world.getLine(QUARTZ, newListId)).toMatchObject({ target: 15, have: 4 });
  expect(world.getList().lineCount).toBe(0);
});

test('an amount logged before a move follows the line', async () => {
  const world = await createTestWorldWithLine(10);
  const newListId = await world.addList(5);
  await world.apply('line.move', { newListId });
  await world.apply('line.collect', { amount: 3 }, { ...BY_B, at: 500 });
  expect(world.getLine(QUARTZ, newListId).have).toBe(3);
});

test.each([
  ['before the removal', 5],
  ['between the two', 15],
])('an amount logged %s survives an offline removal and request', async (_when, at) => {
  const world = await createTestWorldWithLine(72, 20);
  await world.apply('line.collect', { amount: 16 }, { ...BY_B, at });
  await world.apply('line.remove', { seenHave: 20 }, { at: 10 });
  await world.apply('line.add', { amount: 72 }, { at: 20 });
  expect(world.getLine()).toMatchObject({ have: 16, target: 72, removed: false });
});

test('a member who removes amounts that they had not seen is told', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('line.collect', { amount: 16 }, BY_B);
  const { outcome } = await world.apply('line.remove', { seenHave: 0 }, { at: 10 });
  expect(outcome.notice).toBe('UNSEEN_AMOUNTS');
});

test('a late replacement is refused although the line was replaced and has returned', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('line.replace', { newItemId: STONE });
  await world.apply('line.add', { amount: 5 });
  await world.apply('line.replace', { newItemId: STONE }, { ...BY_B, at: 500 });
  expect(world.getLine(STONE).target).toBe(72);
});

test("a friend's late request keeps the note that a replacement carried", async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.update', { note: 'Top chest' });
  await world.apply('line.replace', { newItemId: STONE });
  await world.apply('line.add', { itemId: STONE, amount: 5 }, { ...BY_B, at: 500 });
  expect(world.getLine(STONE).note).toBe('Top chest');
});

const LONGEST_NOTE = 'x'.repeat(LIMITS.noteLength);
const LONGEST_JOINED_NOTE = 'x'.repeat(LIMITS.joinedNoteLength);

test.each([
  ['joins their notes', 'Roof', 'Roof · Top chest'],
  ['joins a note of full length', LONGEST_NOTE, `${LONGEST_NOTE} · Top chest`],
  ['keeps the own note if both do not fit', LONGEST_JOINED_NOTE, LONGEST_JOINED_NOTE],
])('merging two lines %s', async (_description, note, expectedNote) => {
  const world = await createTestWorldWithLine(10);
  const newListId = await world.addList(5);
  await world.apply('line.update', { note: 'Top chest' });
  await world.apply('line.update', { listId: newListId, note });
  await world.apply('line.move', { newListId });
  expect(world.getLine(QUARTZ, newListId).note).toBe(expectedNote);
});

test.each([
  ['line.take', { amount: 64 }],
  ['line.add', { amount: 20 }],
  ['line.setTarget', { target: 100 }],
  ['line.update', { note: 'Top chest' }],
])('the author of a %s that reaches a removed line late is told', async (kind, args) => {
  const world = await createTestWorldWithLine(72);
  await world.apply('storage.collect', { amount: 64 }, { at: 5 });
  await world.apply('line.remove', { seenHave: 0 });
  const { outcome } = await world.apply(kind, args, { ...BY_B, at: 500 });
  expect(outcome.notice).toBe('LINE_REMOVED');
});

test('a late amount that follows a moved line carries no notice', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.move', { newListId: await world.addList(5) });
  const { outcome } = await world.apply('line.collect', { amount: 3 }, { ...BY_B, at: 500 });
  expect(outcome).toEqual({ status: 'applied' });
});

test("an earlier offline removal does not cancel a friend's move", async () => {
  const world = await createTestWorldWithLine(10, 4);
  const newListId = await world.addList(5);
  await world.apply('line.move', { newListId });
  const { outcome } = await world.apply('line.remove', { seenHave: 4 }, { ...BY_B, at: 500 });
  expect(outcome.reason).toBe('GONE');
  expect(world.getLine(QUARTZ, newListId)).toMatchObject({ target: 15, have: 4 });
});
