import { expect, test } from 'vitest';
import { fetchQueryValue } from './queries/live-query.ts';
import { observeWorldPercent } from './queries/worlds.ts';
import { readWorldSnapshot, stageLocalCopy, stageWorldPurge } from './snapshots.ts';
import { createTestStore } from './test-support/test-store.ts';

test('a local copy has the progress of its source', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 36 });
  const copyId = await store.write(async (transaction) =>
    stageLocalCopy(store, transaction, await readWorldSnapshot(transaction, worldId), 'local'),
  );
  expect(await fetchQueryValue(observeWorldPercent(store, copyId))).toBe(50);
});

test('a purge leaves no row of the world', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 36 });
  await store.write((transaction) => stageWorldPurge(transaction, worldId));
  const rows = await Promise.all(Object.values(store.tables).map((table) => table.queryRows()));
  expect(rows.flat()).toEqual([]);
});
