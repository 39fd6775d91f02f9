import { expect, test } from 'vitest';
import { createTestWorldWithLine, MEMBER_B, STONE } from '../test-support/test-world.ts';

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
  expect(world.getFeed()).toEqual([]);
});

test('undoing a removal restores amounts that arrived in between', async () => {
  const world = await createTestWorldWithLine(72);
  const { opId } = await world.apply('line.remove', {});
  await world.apply('line.collect', { amount: 16 }, { actorId: MEMBER_B });
  await world.apply('undo', { opId });
  expect(world.getLine()).toMatchObject({ removed: false, have: 16, target: 72 });
});

test('undo returns only the stock that the op used', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('stock.collect', { itemId: STONE, amount: 5 });
  const { opId } = await world.apply('line.collect', {
    amount: 8,
    stockChanges: [{ itemId: STONE, delta: -8 }],
  });
  await world.apply('undo', { opId });
  expect(world.getStock(STONE).have).toBe(5);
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
