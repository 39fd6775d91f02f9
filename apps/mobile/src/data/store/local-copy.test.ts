import { expect, test } from 'vitest';
import { LocalCopyWriter, purgeAbandonedWorlds } from './local-copy.ts';
import { stageWorldPurge } from './purge.ts';
import { observeWorldPercent } from './queries/lists.ts';
import { fetchQueryValue } from './queries/live-query.ts';
import { createTestStore, readAllRows } from './test-support/test-store.ts';
import { visitWorldPages } from './world-pages.ts';

async function writeCopyChunks(store, transaction, worldId) {
  const writer = new LocalCopyWriter(store, transaction, 'local');
  await visitWorldPages(store, worldId, ({ table, rows }) => writer.writeChunk({ [table]: rows }));
  return writer;
}

test('a local copy has the progress of its source', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 36 });
  const copy = await store.write(async (transaction) =>
    (await writeCopyChunks(store, transaction, worldId)).stageWorld(),
  );
  expect(await fetchQueryValue(observeWorldPercent(store, copy.id))).toBe(50);
});

test('the rows of an interrupted copy are purged', async () => {
  const { store, worldId } = await createTestStore();
  const rowsBefore = await readAllRows(store);
  await store.write((transaction) => writeCopyChunks(store, transaction, worldId));
  await purgeAbandonedWorlds(store);
  expect(await readAllRows(store)).toEqual(rowsBefore);
});

test('a deleted local world whose purge was interrupted is purged', async () => {
  const { store, dispatch } = await createTestStore();
  await dispatch('world.delete');
  await purgeAbandonedWorlds(store);
  expect(await readAllRows(store)).toEqual([]);
});

test('a purge leaves no row of the world', async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 36 });
  await store.write((transaction) => stageWorldPurge(transaction, worldId));
  expect(await readAllRows(store)).toEqual([]);
});
