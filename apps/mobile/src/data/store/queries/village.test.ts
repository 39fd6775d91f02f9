import { expect, test } from 'vitest';
import { openStore } from '../../open-store.ts';
import { createTestStore, QUARTZ } from '../test-support/test-store.ts';
import { observeJobs } from './jobs.ts';
import { observeWorldLines } from './lines.ts';
import { fetchQueryValue } from './live-query.ts';
import { observeSpareAmounts } from './storage.ts';
import { defineWorldSetting } from './world-settings.ts';

test("a world's lines follow the order of its lists", async () => {
  const { store, worldId, dispatch } = await createTestStore();
  const listId = store.createId();
  await fetchQueryValue(observeWorldLines(store, worldId));
  await dispatch('list.create', { listId, kind: 'materials', name: 'Barn' });
  await dispatch('line.add', { listId, amount: 5 });
  await dispatch('list.update', { order: 9 });
  expect(await fetchQueryValue(observeWorldLines(store, worldId))).toMatchObject([
    { target: 5 },
    { target: 72 },
  ]);
});

test('what is spare is Storage plus surplus', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await fetchQueryValue(observeSpareAmounts(store, worldId));
  await dispatch('line.collect', { amount: 80 });
  await dispatch('storage.collect', { amount: 2 });
  expect(await fetchQueryValue(observeSpareAmounts(store, worldId))).toEqual(
    new Map([[QUARTZ, 10]]),
  );
});

test.each(['line.remove', 'list.delete', 'job.release'])('%s hides a job', async (kind) => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('job.assign', { taskId: null, memberId: 'local', amount: null });
  const jobsBefore = await fetchQueryValue(observeJobs(store, worldId));
  await dispatch(kind, { taskId: null });
  expect([jobsBefore.length, await fetchQueryValue(observeJobs(store, worldId))]).toEqual([1, []]);
});

test("a list's setting survives a restart, and is not the world's", async () => {
  const { store, connection, worldId, listId } = await createTestStore();
  const sortOrder = defineWorldSetting('sortOrder', 'order');
  await sortOrder.saveValue(store, { worldId, listId }, 'name');
  const restartedStore = await openStore(connection);
  const scopes = [{ worldId, listId }, { worldId }];
  const values = scopes.map((scope) =>
    fetchQueryValue(sortOrder.observeValue(restartedStore, scope)),
  );
  expect(await Promise.all(values)).toEqual(['name', 'order']);
});
