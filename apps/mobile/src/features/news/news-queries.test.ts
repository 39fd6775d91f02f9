import { expect, test, vi } from 'vitest';
import { fetchQueryValue } from '../../data/store/queries/live-query.ts';
import { createQueryRecorder } from '../../data/store/test-support/query-recorder.ts';
import { createTestStore, QUARTZ } from '../../data/store/test-support/test-store.ts';
import { createSharedWorld, MINUTE_MS } from '../../data/sync/test-support/shared-world.ts';
import {
  initializeSeenOrder,
  markNewsSeen,
  observeHasNews,
  observeNews,
  observeSeenOrder,
} from './news-queries.ts';

function expectNews({ store }, worldId, expected) {
  return vi.waitFor(async () => {
    const seenOrder = await fetchQueryValue(observeSeenOrder(store, worldId));
    expect(await fetchQueryValue(observeNews(store, worldId, seenOrder))).toMatchObject(expected);
    expect(await fetchQueryValue(observeHasNews(store, worldId))).toBe(expected.length > 0);
  });
}

test('what happened before a member joined is not news to them', async () => {
  const { friend, worldId } = await createSharedWorld();
  await expectNews(friend, worldId, []);
});

test('a member who joins is news to the owner', async () => {
  const { owner, worldId } = await createSharedWorld();
  await expectNews(owner, worldId, [{ counts: { memberJoined: 1 } }]);
});

test('own edits are never news', async () => {
  const { owner, worldId, waitForSync } = await createSharedWorld();
  await markNewsSeen(owner.store, worldId);
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  await expectNews(owner, worldId, []);
});

test('an own edit on a first visit does not hide the news', async () => {
  const { owner, worldId, waitForSync } = await createSharedWorld();
  const firstOrder = await fetchQueryValue(observeSeenOrder(owner.store, worldId));
  await initializeSeenOrder(owner.store, worldId, firstOrder);
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  await expectNews(owner, worldId, [{ counts: { memberJoined: 1 } }]);
});

test('an offline edit that arrives after a later visit is news', async () => {
  const { owner, friend, worldId, scheduler, waitForSync, reconnectDevice } =
    await createSharedWorld();
  friend.setOnline(false);
  await friend.dispatchOp('line.collect', { amount: 16 });
  await scheduler.advanceTime(5 * MINUTE_MS);
  await owner.dispatchOp('line.collect', { amount: 1 });
  await waitForSync();
  await markNewsSeen(owner.store, worldId);
  await reconnectDevice(friend);
  await expectNews(owner, worldId, [{ broughtItems: [{ itemId: QUARTZ, amount: 16 }] }]);
});

test('a request is news to the member who was asked', async () => {
  const { owner, friend, worldId, waitForSync } = await createSharedWorld();
  const memberId = friend.getAccountId();
  await owner.dispatchOp('job.assign', { taskId: null, memberId, amount: 40 });
  await waitForSync();
  await expectNews(friend, worldId, [{ requests: [{ itemId: QUARTZ, amount: 40 }] }]);
});

test('every read of the news searches an index of one member or of requests', async () => {
  const { connection, takeReads } = createQueryRecorder();
  const { store, worldId } = await createTestStore(connection);
  const member = { id: 'row', worldId, userId: 'friend', displayName: '', role: 'owner' };
  await store.write((transaction) =>
    transaction.putRow('members', { ...member, joinedAt: 0, leftAt: null }),
  );
  takeReads();
  await expectNews({ store }, worldId, []);
  const plans = takeReads().map(({ plan }) => plan);
  expect(plans).toHaveLength(4);
  for (const plan of plans)
    expect(plan).toMatch(/\(worldId=\? AND (memberId|type)=\? AND order[<>]\?\)/);
});
