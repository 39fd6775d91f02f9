import { expect, test } from 'vitest';
import { BY_B, createTestWorldWithLine, QUARTZ, STONE } from '../test-support/test-world.ts';

/** Makes `amount` stone from as much quartz. */
const craftStone = (amount) => ({
  itemId: STONE,
  craft: { amount, changes: [{ itemId: QUARTZ, delta: -amount }] },
});

async function createWorldWithStoneLine(quartzTarget, quartzHave) {
  const world = await createTestWorldWithLine(quartzTarget, quartzHave);
  await world.apply('line.add', { itemId: STONE, amount: 128 }, { at: 1 });
  return world;
}

test.each([
  ['what was asked', { amount: 10, stored: 64, target: 72 }, 10],
  ['what is spare', { amount: 72, stored: 64, target: 72 }, 64],
  ['what the line lacks', { amount: 64, stored: 64, target: 30 }, 30],
])('Take moves at most %s', async (_bound, { amount, stored, target }, expectedHave) => {
  const world = await createTestWorldWithLine(target);
  await world.apply('storage.collect', { amount: stored });
  await world.apply('line.take', { amount });
  expect([world.getLine().have, world.getStored()]).toEqual([expectedHave, stored - expectedHave]);
});

test('of two offline Takes, the earlier gets the items although it arrives last', async () => {
  const world = await createTestWorldWithLine(100);
  const listId = await world.addList(100);
  await world.apply('storage.collect', { amount: 64 }, { at: 5 });
  await world.apply('line.take', { amount: 64 }, { at: 20 });
  await world.apply('line.take', { listId, amount: 64 }, { ...BY_B, at: 10 });
  expect([world.getLine().have, world.getLine(QUARTZ, listId).have, world.getStored()]).toEqual([
    0, 64, 0,
  ]);
});

test('a Take that finds too little says so', async () => {
  const world = await createTestWorldWithLine(100);
  expect((await world.apply('line.take', { amount: 64 })).outcome.notice).toBe('SPARE_SHORT');
});

test("another line's surplus is taken before Storage, down to its target", async () => {
  const world = await createTestWorldWithLine(10, 16);
  const listId = await world.addList(8);
  await world.apply('storage.collect', { amount: 5 });
  await world.apply('line.take', { listId, amount: 8 });
  expect([world.getLine().have, world.getStored()]).toEqual([10, 3]);
});

test("a deleted list's surplus is not spare", async () => {
  const world = await createTestWorldWithLine(10, 16);
  const listId = await world.addList(8);
  await world.apply('list.delete', {});
  await world.apply('line.take', { listId, amount: 8 });
  expect(world.getLine(QUARTZ, listId).have).toBe(0);
});

test('Mark done takes first', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('storage.collect', { amount: 100 });
  await world.apply('line.setHave', { have: 72, mode: 'done' });
  expect(world.getStored()).toBe(28);
});

test('undoing a haul also empties what was taken from it', async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('storage.collect', { amount: 64 });
  await world.apply('line.take', { amount: 64 }, BY_B);
  await world.apply('undo', { opId });
  expect([world.getLine().have, world.getStored()]).toEqual([0, 0]);
});

test('a later Total held overwrites only its own counter', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('storage.collect', { amount: 64 }, { at: 5 });
  await world.apply('storage.setHave', { have: 7 }, { at: 20 });
  await world.apply('line.take', { amount: 64 }, { ...BY_B, at: 10 });
  expect([world.getLine().have, world.getStored()]).toEqual([64, 7]);
});

test('two members who use up the same surplus leave the line at its target', async () => {
  const world = await createWorldWithStoneLine(100, 228);
  await world.apply('line.collect', { amount: 128, ...craftStone(128) });
  await world.apply('line.collect', { amount: 128, ...craftStone(128) }, { ...BY_B, at: 500 });
  expect(world.getLine().have).toBe(100);
});

test("a craft's product stands when its inputs' haul is undone", async () => {
  const world = await createWorldWithStoneLine(10, 0);
  const { opId } = await world.apply('storage.collect', { amount: 8 });
  await world.apply('line.collect', { amount: 8, ...craftStone(8) }, BY_B);
  await world.apply('undo', { opId });
  expect([world.getLine(STONE).have, world.getStored()]).toEqual([8, 0]);
});

test.each([500, 2000])('a second Mark done, made at %i, uses no inputs', async (at) => {
  const world = await createWorldWithStoneLine(10, 0);
  await world.apply('storage.collect', { amount: 300 }, { at: 1 });
  const args = { have: 128, mode: 'done', ...craftStone(128) };
  await world.apply('line.setHave', args, { at: 1000 });
  await world.apply('line.setHave', args, { ...BY_B, at });
  expect(world.getStored()).toBe(172);
});

test('runs that yield nothing still use their inputs', async () => {
  const world = await createWorldWithStoneLine(10, 0);
  await world.apply('storage.collect', { amount: 10 });
  await world.apply('storage.collect', { amount: 0, ...craftStone(3) });
  expect(world.getStored()).toBe(7);
});

test('storeSurplus moves only the surplus to Storage', async () => {
  const world = await createTestWorldWithLine(10, 16);
  await world.apply('line.storeSurplus', {});
  expect([world.getLine().have, world.getStored()]).toEqual([10, 6]);
});
