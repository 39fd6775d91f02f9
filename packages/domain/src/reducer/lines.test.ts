import { expect, test } from 'vitest';
import { LIMITS } from '../limits.ts';
import {
  createTestWorld,
  createTestWorldWithLine,
  MEMBER_B,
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
  await world.apply('line.update', { claimed: true, note: 'Top chest' });
  await world.apply('line.remove', {});
  await world.apply('line.add', { amount: 3 });
  expect(world.getLine()).toMatchObject({
    target: 3,
    have: 0,
    removed: false,
    claimedBy: null,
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
  expect(world.getFeed()[0].event.type).toBe('completed');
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

test('a claim names the actor', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('line.update', { claimed: true }, { actorId: MEMBER_B });
  expect(world.getLine().claimedBy).toBe(MEMBER_B);
});
