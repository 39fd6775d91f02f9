import { expect, test } from 'vitest';
import { createTestStore } from '../test-support/test-store.ts';
import { observeActivityFeed } from './activity.ts';
import { observeContributions } from './contributions.ts';
import { fetchQueryValue } from './live-query.ts';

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
    observeActivityFeed(store, { worldId, type: ['completed', 'taskDone'] }, 10),
  );
  expect(groups.map(({ event }) => event.type)).toEqual(['completed']);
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
