import { expect, test } from 'vitest';
import { BY_B, createTestWorldWithLine, MEMBER_A, MEMBER_B } from '../test-support/test-world.ts';
import { getJobProgress } from './credit.ts';

const craftOf = (amount) => ({ amount, changes: [] });
const getGathered = (world) => [world.getCredit(MEMBER_A), world.getCredit(MEMBER_B)];

test.each([
  ['a line', 'line.collect', { amount: 64 }, [64, 0]],
  ['Storage', 'storage.collect', { amount: 64 }, [64, 0]],
  ['a line, partly crafted', 'line.collect', { amount: 64, craft: craftOf(40) }, [24, 40]],
  ['an intermediate step', 'storage.collect', { amount: 64, craft: craftOf(64) }, [0, 0]],
  ['Total held on Storage', 'storage.setHave', { have: 64 }, [0, 0]],
  ['Take', 'line.take', { amount: 10 }, [0, 0]],
  ['Mark done beyond what is spare', 'line.setHave', { have: 72, mode: 'done' }, [62, 0]],
])('credit for %s', async (_description, kind, args, expectedCredit) => {
  const world = await createTestWorldWithLine(72);
  await world.apply('storage.collect', { amount: 10 });
  await world.apply(kind, args, BY_B);
  expect([world.getCredit(MEMBER_B), world.getCredit(MEMBER_B, 'crafted')]).toEqual(expectedCredit);
});

test("correcting a friend's typo leaves both members their earlier credit", async () => {
  const world = await createTestWorldWithLine(1000, 20);
  await world.apply('line.collect', { amount: 640 }, BY_B);
  await world.apply('line.setHave', { have: 20, mode: 'total' });
  expect(getGathered(world)).toEqual([20, 0]);
});

test('a correction comes off a Take before it reaches earlier entries', async () => {
  const world = await createTestWorldWithLine(1000, 20);
  await world.apply('storage.setHave', { have: 30 });
  await world.apply('line.take', { amount: 30 });
  await world.apply('line.setHave', { have: 15, mode: 'total' }, BY_B);
  expect(getGathered(world)).toEqual([15, 0]);
});

test('Total held on Storage removes no credit', async () => {
  const world = await createTestWorldWithLine(10);
  await world.apply('storage.collect', { amount: 64 });
  await world.apply('storage.setHave', { have: 0 }, BY_B);
  expect(getGathered(world)).toEqual([64, 0]);
});

test('a job fills with what its own member logs after it was assigned', async () => {
  const world = await createTestWorldWithLine(100, 20);
  await world.apply('job.assign', { listId: null, taskId: null, memberId: MEMBER_A, amount: 50 });
  await world.apply('line.collect', { amount: 8 });
  await world.apply('storage.collect', { amount: 4 });
  await world.apply('line.collect', { amount: 30 }, BY_B);
  expect(getJobProgress(world.listOpenJobs()[0], world.listRows('activityEvents'))).toBe(12);
});

test("a correction on a restored line comes off the typo's author", async () => {
  const world = await createTestWorldWithLine(1000, 20);
  await world.apply('line.collect', { amount: 640 }, BY_B);
  const { opId: eventId } = await world.apply('line.remove', {});
  await world.apply('restore', { eventId });
  await world.apply('line.setHave', { have: 20, mode: 'total' });
  expect(getGathered(world)).toEqual([20, 0]);
});

test("a correction on a moved line comes off the typo's author", async () => {
  const world = await createTestWorldWithLine(1000, 20);
  const listId = await world.addList(5);
  await world.apply('line.collect', { amount: 640 }, BY_B);
  await world.apply('line.move', { newListId: listId });
  await world.apply('line.setHave', { listId, have: 20, mode: 'total' });
  expect(getGathered(world)).toEqual([20, 0]);
});
