import { groupActivityEvents } from '@village-planner/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dispatchOps } from '../dispatch.ts';
import { createQueryRecorder } from '../test-support/query-recorder.ts';
import { createTestStore } from '../test-support/test-store.ts';
import { observeActivityFeed } from './activity.ts';
import { observeContributions } from './contributions.ts';
import { fetchQueryValue } from './live-query.ts';

function importLines({ store, worldId, listId }, lineCount) {
  const ops = Array.from({ length: lineCount }, (_, index) => ({
    kind: 'line.add',
    args: { listId, itemId: `custom:${index}`, amount: 2 },
  }));
  return dispatchOps(store, worldId, ops, { changeKind: 'import' });
}

function subscribeToFeed({ store, worldId }, groupCount) {
  const feeds = [];
  const subscription = observeActivityFeed(store, { worldId }, groupCount).subscribe((feed) =>
    feeds.push(feed),
  );
  onTestFinished(() => subscription.unsubscribe());
  return () => feeds.at(-1)?.groups;
}

test('a page never cuts a group short', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.setHave', { have: 1, mode: 'total' });
  for (let index = 0; index < 30; index++) await dispatch('line.collect', { amount: 2 });
  expect(await fetchQueryValue(observeActivityFeed(store, { worldId }, 1))).toMatchObject({
    groups: [{ entryCount: 30, totalDelta: 60 }],
    hasMore: true,
  });
});

test('a filter keeps only its types', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 72 });
  const { groups } = await fetchQueryValue(
    observeActivityFeed(store, { worldId, isCompletedOnly: true }, 10),
  );
  expect(groups.map(({ event }) => event.type)).toEqual(['completed']);
});

test('a large import is counted, not read', async () => {
  const { connection, takeReads } = createQueryRecorder();
  const world = await createTestStore(connection);
  await importLines(world, 1_000);
  takeReads();
  const getGroups = subscribeToFeed(world, 6);
  await vi.waitFor(() => expect(getGroups()).toHaveLength(3));
  expect(getGroups()[0].bulkCounts).toEqual({ requested: 1_000 });
  expect(takeReads().reduce((sum, { rowCount }) => sum + rowCount, 0)).toBeLessThan(60);
});

test('a large haul keeps a row for each line that it completes', async () => {
  const world = await createTestStore();
  const { store, worldId, listId } = world;
  await importLines(world, 200);
  const ops = Array.from({ length: 200 }, (_, index) => ({
    kind: 'line.collect',
    args: { listId, itemId: `custom:${index}`, amount: index === 0 ? 2 : 1 },
  }));
  await dispatchOps(store, worldId, ops, { changeKind: 'haul' });
  expect((await fetchQueryValue(observeActivityFeed(store, { worldId }, 3))).groups).toMatchObject([
    { event: { type: 'completed', itemId: 'custom:0' } },
    { bulkCounts: { collected: 200 } },
    { bulkCounts: { requested: 200 } },
  ]);
});

test('an entry extends a live row without reading it again', async () => {
  const { connection, takeReads } = createQueryRecorder();
  const world = await createTestStore(connection);
  for (let index = 0; index < 50; index++) await world.dispatch('line.collect', { amount: 1 });
  const getGroups = subscribeToFeed(world, 1);
  await vi.waitFor(() => expect(getGroups()).toMatchObject([{ entryCount: 50 }]));
  takeReads();
  await world.dispatch('line.collect', { amount: 1 });
  await vi.waitFor(() => expect(getGroups()).toMatchObject([{ entryCount: 51 }]));
  expect(takeReads().filter(({ rowCount }) => rowCount > 0)).toEqual([]);
});

test('a live feed follows undos back through a large import', async () => {
  const world = await createTestStore();
  const getGroups = subscribeToFeed(world, 2);
  const changes = [await importLines(world, 100)];
  for (const amount of [40, 40, 1]) changes.push(await world.dispatch('line.collect', { amount }));
  for (const ops of changes.reverse()) {
    const undoOps = ops.map(({ id }) => ({ kind: 'undo', args: { opId: id } }));
    await dispatchOps(world.store, world.worldId, undoOps);
    const events = await world.store.tables.activityEvents.selectRows('order by "order" desc', []);
    const expected = groupActivityEvents(events)
      .slice(0, 2)
      .map(({ event }) => ({ event }));
    await vi.waitFor(() => expect(getGroups()).toMatchObject(expected));
  }
});

test.each([
  [{}, 'index_0 (worldId=? AND (createdAt,order)<(?,?))'],
  [{ memberId: 'a' }, '(worldId=? AND memberId=? AND (createdAt,order)<(?,?))'],
  [{ memberId: 'a', listId: 'b' }, '(listId=? AND (createdAt,order)<(?,?))'],
  [{ isCompletedOnly: true }, 'index_3 (worldId=? AND (createdAt,order)<(?,?))'],
  [{ isCompletedOnly: true, memberId: 'a' }, 'index_3 (worldId=? AND (createdAt,order)<(?,?))'],
])('the filter %j reads its own index in order', async (filter, expectedSearch) => {
  const { connection, takeReads } = createQueryRecorder();
  const { store, worldId } = await createTestStore(connection);
  takeReads();
  await fetchQueryValue(observeActivityFeed(store, { worldId, ...filter }, 50));
  const [{ plan }] = takeReads();
  expect(plan).toContain(expectedSearch);
  expect(plan).not.toContain('TEMP B-TREE');
});

test('contributions leave out undone and corrected amounts', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  const [op] = await dispatch('line.collect', { amount: 64 });
  await dispatch('undo', { opId: op.id });
  await dispatch('line.setHave', { have: 1000, mode: 'total' });
  await dispatch('line.setHave', { have: 10, mode: 'total' });
  expect(await fetchQueryValue(observeContributions(store, worldId, 0))).toEqual([
    { memberId: 'local', gathered: 10, crafted: 0, taskCount: 0 },
  ]);
});
