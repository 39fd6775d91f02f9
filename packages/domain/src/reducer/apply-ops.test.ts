import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits.ts';
import {
  createTestWorld,
  createTestWorldWithLine,
  MEMBER_A,
  MEMBER_B,
} from '../test-support/test-world.ts';
import { fetchAppliedOpIds } from './load-working-set.ts';

test('each field keeps the value with the greatest timestamp', async () => {
  const world = await createTestWorld();
  await world.apply('world.update', { name: 'Newer' }, { at: 20 });
  await world.apply('world.update', { name: 'Older', theme: 'ocean' }, { at: 10 });
  expect(world.getWorld()).toMatchObject({ name: 'Newer', theme: 'ocean' });
});

test.each([
  ['world.update', { name: 'Renamed' }, 'FORBIDDEN'],
  ['world.delete', {}, 'FORBIDDEN'],
  ['world.update', { theme: 'ocean' }, undefined],
  ['list.delete', {}, undefined],
])("a collaborator's %s %j has the refusal reason %s", async (kind, args, expectedReason) => {
  const world = await createTestWorld();
  world.patchRow('worlds', world.worldId, { ownerId: MEMBER_A, shared: true });
  const { outcome } = await world.apply(kind, args, { actorId: MEMBER_B });
  expect(outcome.reason).toBe(expectedReason);
});

test.each(['list.delete', 'world.delete'])('an op after %s is refused as GONE', async (kind) => {
  const world = await createTestWorldWithLine(10);
  await world.apply(kind, {});
  const { outcome } = await world.apply('line.add', { amount: 1 });
  expect(outcome.reason).toBe('GONE');
});

test('a full world refuses a new list', async () => {
  const world = await createTestWorld();
  world.patchRow('worlds', world.worldId, { listCount: LIMITS.listsPerWorld });
  const { outcome } = await world.apply('list.create', {
    listId: uuidv4(),
    kind: 'tasks',
    name: 'More',
  });
  expect(outcome.reason).toBe('LIST_LIMIT');
});

test.each([
  [
    'storage.collect',
    { amount: 1 },
    { storageItemCount: LIMITS.storageItemsPerWorld },
    'STORAGE_LIMIT',
  ],
  [
    'plan.choose',
    { subject: 'a', choice: 'b' },
    { choiceCount: LIMITS.choicesPerWorld },
    'CHOICE_LIMIT',
  ],
  [
    'job.assign',
    { taskId: null, memberId: MEMBER_A, amount: null },
    { jobCount: LIMITS.jobsPerWorld },
    'JOB_LIMIT',
  ],
])('%s is refused once its table is full', async (kind, args, counts, expectedReason) => {
  const world = await createTestWorldWithLine(10);
  world.patchRow('worlds', world.worldId, counts);
  expect((await world.apply(kind, args)).outcome.reason).toBe(expectedReason);
});

test('a batch stops once it has replayed more than maxReplayedEntries', async () => {
  const world = await createTestWorldWithLine(10);
  const ops = [1, 2, 4].map((amount) => world.createOp('line.collect', { amount }));
  const { outcomes } = await world.applyBatch(ops, { maxReplayedEntries: 1 });
  expect([outcomes.length, world.getLine().have]).toEqual([2, 3]);
});

test('an op that changed nothing still counts as applied', async () => {
  const world = await createTestWorldWithLine(10);
  const { opId } = await world.apply('line.collect', { amount: 0 });
  expect(await fetchAppliedOpIds(world.source, [opId, uuidv4()])).toEqual(new Set([opId]));
});
