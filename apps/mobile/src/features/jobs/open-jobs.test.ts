import { filter } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { fetchQueryValue } from '../../data/store/queries/live-query.ts';
import { createSharedWorld } from '../../data/sync/test-support/shared-world.ts';
import { observeMaterialJobs } from './material-jobs.ts';
import { observeOpenJobs } from './open-jobs.ts';

/** The owner has asked the friend for 40 quartz for the village. */
async function createAskedWorld() {
  const world = await createSharedWorld();
  const { owner, friend, worldId, waitForSync } = world;
  const memberId = friend.getAccountId();
  await owner.dispatchOp('job.assign', { listId: null, taskId: null, memberId, amount: 40 });
  await waitForSync();
  async function expectRemainingAmounts(expected) {
    await waitForSync();
    await vi.waitFor(async () => {
      const jobs = await fetchQueryValue(observeOpenJobs(owner.store, worldId));
      expect(jobs.map(({ remainingAmount }) => remainingAmount)).toEqual(expected);
    });
  }
  return { ...world, expectRemainingAmounts };
}

test('a job fills only as its own member logs', async () => {
  const { owner, friend, expectRemainingAmounts } = await createAskedWorld();
  await owner.dispatchOp('line.collect', { amount: 7 });
  await friend.dispatchOp('line.collect', { amount: 16 });
  await friend.dispatchOp('storage.collect', { amount: 4 });
  await expectRemainingAmounts([20]);
});

test('a filled job opens again when its entry is corrected', async () => {
  const { friend, expectRemainingAmounts } = await createAskedWorld();
  await friend.dispatchOp('line.collect', { amount: 160 });
  await expectRemainingAmounts([]);
  await friend.dispatchOp('line.setHave', { have: 16, mode: 'total' });
  await expectRemainingAmounts([24]);
});

test('a job on Any log counts another wood from its first value on', async () => {
  const { owner, worldId } = await createSharedWorld();
  const subject = { listId: null, itemId: 'minecraft:oak_log', taskId: null };
  await owner.dispatchOp('line.add', { itemId: 'minecraft:chest', amount: 64 });
  await owner.dispatchOp('job.assign', { ...subject, memberId: owner.getAccountId(), amount: 40 });
  await owner.dispatchOp('storage.collect', { itemId: 'minecraft:birch_log', amount: 16 });
  const shownJobs = observeOpenJobs(owner.store, worldId).pipe(filter((jobs) => jobs.length > 0));
  expect(await fetchQueryValue(shownJobs)).toMatchObject([{ remainingAmount: 24 }]);
});

test('a job counts entries beyond the first page', async () => {
  const { friend, expectRemainingAmounts } = await createAskedWorld();
  await friend.collectOneByOne(39);
  await expectRemainingAmounts([1]);
});

test('a job on a line is a part of the raw material only in a plan of its list', async () => {
  const { owner, worldId, listId } = await createSharedWorld();
  const memberId = owner.getAccountId();
  await owner.dispatchOp('job.assign', { taskId: null, memberId, amount: null });
  const fetchJobs = (listIds) =>
    fetchQueryValue(observeMaterialJobs(owner.store, worldId, listIds));
  expect(await fetchJobs([listId])).toMatchObject([{ listId: null, remainingAmount: 72 }]);
  expect(await fetchJobs([])).toEqual([]);
});
