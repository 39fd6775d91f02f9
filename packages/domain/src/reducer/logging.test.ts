import { expect, test } from 'vitest';
import { BY_B, createTestWorldWithLine, MEMBER_B } from '../test-support/test-world.ts';

const summarizeFeed = (world) =>
  world
    .getFeed()
    .filter(({ event }) => event.mode !== null || event.type === 'completed')
    .map(({ event, totalDelta, entryCount }) => [event.type, totalDelta, entryCount]);

test('a surplus is stored', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('line.collect', { amount: 64 });
  await world.apply('line.collect', { amount: 10 });
  expect(world.getLine().have).toBe(74);
});

test('a completion follows its entry and ends the group', async () => {
  const world = await createTestWorldWithLine(72);
  for (const amount of [64, 10, 1]) await world.apply('line.collect', { amount });
  expect(summarizeFeed(world)).toEqual([
    ['collected', 1, 1],
    ['completed', 0, 1],
    ['collected', 74, 2],
  ]);
});

test('each crossing records one completion', async () => {
  const world = await createTestWorldWithLine(10);
  for (const have of [10, 12, 3, 10]) await world.apply('line.setHave', { have, mode: 'total' });
  expect(world.getFeed().filter(({ event }) => event.type === 'completed')).toHaveLength(2);
});

test('Collected 0 records nothing', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.collect', { amount: 0 });
  expect(summarizeFeed(world)).toEqual([]);
});

test('Total held 0 is an entry', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.setHave', { have: 0, mode: 'total' });
  expect(summarizeFeed(world)).toEqual([['setTotal', 0, 1]]);
});

test('a late set does not erase a newer collection', async () => {
  const world = await createTestWorldWithLine(500);
  await world.apply('line.collect', { amount: 64 }, { at: 1005, actorId: MEMBER_B });
  await world.apply('line.setHave', { have: 100, mode: 'total' }, { at: 1000 });
  expect(world.getLine().have).toBe(164);
});

test('a late collection is credited but overwritten by a newer set', async () => {
  const world = await createTestWorldWithLine(500);
  await world.apply('line.setHave', { have: 100, mode: 'total' }, { at: 1005, actorId: MEMBER_B });
  await world.apply('line.collect', { amount: 16 }, { at: 1000 });
  expect(world.getLine().have).toBe(100);
  expect(summarizeFeed(world)[1]).toEqual(['collected', 16, 1]);
});

test('an amount for a removed line carries a notice', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.remove', {});
  const { outcome } = await world.apply('line.collect', { amount: 3 }, { actorId: MEMBER_B });
  expect(outcome).toEqual({ status: 'applied', notice: 'LINE_REMOVED' });
});

test("an amount before the member's own removal carries no notice", async () => {
  const world = await createTestWorldWithLine(10);
  const { outcomes } = await world.applyBatch([
    world.createOp('line.collect', { amount: 3 }),
    world.createOp('line.remove', { seenHave: 3 }),
  ]);
  expect(outcomes).toEqual([{ status: 'applied' }, { status: 'applied' }]);
});

test('the completion belongs to the entry that crosses, not to the last to arrive', async () => {
  const world = await createTestWorldWithLine(72);
  await world.apply('line.collect', { amount: 40 }, { ...BY_B, at: 20 });
  await world.apply('line.collect', { amount: 40 }, { at: 10 });
  expect(world.listEvents('completed')).toMatchObject([{ memberId: MEMBER_B, createdAt: 20 }]);
});

test("Mark done never lowers a friend's surplus", async () => {
  const world = await createTestWorldWithLine(72, 100);
  await world.apply('line.setHave', { have: 72, mode: 'done' }, BY_B);
  expect(world.getLine().have).toBe(100);
});
