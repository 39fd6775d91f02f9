import { createUndoOps } from '@village-planner/domain';
import { expect, test } from 'vitest';
import { dispatchOps } from '../store/dispatch.ts';
import { createTestStore, QUARTZ } from '../store/test-support/test-store.ts';
import { loadArchiveOps } from './archive-list.ts';

async function archiveListWithSurplus() {
  const context = await createTestStore();
  const { store, worldId, listId, dispatch } = context;
  await dispatch('line.collect', { amount: 100 });
  const ops = await dispatchOps(store, worldId, () => loadArchiveOps(store, listId));
  return { ...context, ops };
}

test("archiving moves a line's surplus to Storage", async () => {
  const { store, worldId, listId, fetchLine } = await archiveListWithSurplus();

  expect(await store.tables.lists.fetchRow(listId)).toMatchObject({ archived: true });
  expect(await fetchLine()).toMatchObject({ have: 72 });
  expect(await store.tables.storageItems.fetchRows({ worldId })).toMatchObject([
    { itemId: QUARTZ, have: 28 },
  ]);
});

test('undoing an archive returns the list and its surplus', async () => {
  const { store, worldId, listId, ops, fetchLine } = await archiveListWithSurplus();
  await dispatchOps(store, worldId, createUndoOps(ops));

  expect(await store.tables.lists.fetchRow(listId)).toMatchObject({ archived: false });
  expect(await fetchLine()).toMatchObject({ have: 100 });
});
