import { expect, test, vi } from 'vitest';
import { loadPlan } from '../commands/load-plan.ts';
import { createTestStore, QUARTZ } from '../store/test-support/test-store.ts';
import { EntryJournal } from './entry-journal.ts';
import { replayJournal } from './replay-journal.ts';

/** A store, and a version 1 journal with one entry of +16. Never edit this format. */
async function createInterruptedStore({ kind = 'line', itemId = QUARTZ } = {}) {
  const testStore = await createTestStore();
  const { store, worldId, listId } = testStore;
  const text = `{"version":1,"entries":[{"opId":"${store.createId()}","time":${Date.now()},
    "worldId":"${worldId}","listId":"${listId}","kind":"${kind}","itemId":"${itemId}","amount":16}]}`;
  const openJournal = () => new EntryJournal({ readText: () => text, writeText: () => {} });
  return { ...testStore, openJournal };
}

test('an uncommitted entry on a line is applied', async () => {
  const { store, openJournal, fetchLine } = await createInterruptedStore();
  await replayJournal(store, openJournal());
  expect((await fetchLine()).have).toBe(16);
});

test('an uncommitted entry on a raw material is applied', async () => {
  const itemId = 'minecraft:cobblestone';
  const { store, worldId, listId, dispatch, openJournal } = await createInterruptedStore({
    kind: 'material',
    itemId,
  });
  await dispatch('line.add', { itemId: 'minecraft:stone_bricks', amount: 100 });
  await replayJournal(store, openJournal());
  const { materials } = await loadPlan(store, { worldId, listIds: [listId] });
  expect(materials).toContainEqual(expect.objectContaining({ resourceId: itemId, amount: 84 }));
});

test('an entry that is already committed is not applied again', async () => {
  const { store, openJournal, fetchLine } = await createInterruptedStore();
  await replayJournal(store, openJournal());
  await replayJournal(store, openJournal());
  expect((await fetchLine()).have).toBe(16);
});

test.each([
  ['an applied', QUARTZ],
  ['a refused', 'minecraft:dirt'],
])('%s entry leaves the journal', async (_, itemId) => {
  const { store, openJournal } = await createInterruptedStore({ itemId });
  const journal = openJournal();
  await replayJournal(store, journal);
  expect(journal.listEntries()).toEqual([]);
});

test('an entry whose write fails stays in the journal', async () => {
  const { store, connection, openJournal } = await createInterruptedStore();
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(connection, 'executeScript').mockRejectedValueOnce(new Error('I/O error'));
  const journal = openJournal();
  await replayJournal(store, journal);
  expect(journal.listEntries()).toHaveLength(1);
});
