import { expect, test } from 'vitest';
import { purgeAbandonedWorlds } from '../../store/local-copy.ts';
import { createTestStore } from '../../store/test-support/test-store.ts';
import { attachLocalWorld } from './lifecycle.ts';
import { writeUploadChunks } from './upload-chunks.ts';

test('the chunks of a first share that failed before its replica was stored are purged', async () => {
  const { store, worldId } = await createTestStore();
  await store.write((transaction) => writeUploadChunks(store, transaction, worldId));
  await purgeAbandonedWorlds(store);
  expect(await store.tables.uploadChunks.fetchCount({ worldId })).toBe(0);
});

test('a purge keeps the chunks of an upload in progress', async () => {
  const { store, worldId } = await createTestStore();
  await attachLocalWorld(store, worldId, store.createId());
  await purgeAbandonedWorlds(store);
  expect(await store.tables.uploadChunks.fetchCount({ worldId })).toBe(1);
});
