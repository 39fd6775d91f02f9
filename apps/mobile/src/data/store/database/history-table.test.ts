import { expect, test, vi } from 'vitest';
import { createTestStore } from '../test-support/test-store.ts';

async function createStoreWithEvent() {
  const { store, connection, dispatch } = await createTestStore();
  const [op] = await dispatch('line.collect', { amount: 16 });
  const event = await store.write((transaction) => transaction.loadRow('activityEvents', op.id));
  const listener = vi.fn();
  store.tables.activityEvents.observeChanges(listener);
  const putEvent = (row) => store.write((transaction) => transaction.putRow('activityEvents', row));
  return { store, connection, event, listener, putEvent };
}

test('a row leaves memory when its write ends', async () => {
  const { store, event } = await createStoreWithEvent();
  expect(store.tables.activityEvents.getLoadedRow(event.id)).toBeUndefined();
});

test('a write that changes only history is stored', async () => {
  const { store, event, putEvent } = await createStoreWithEvent();
  await putEvent({ ...event, undone: true });
  expect(await store.tables.activityEvents.queryRows()).toContainEqual({ ...event, undone: true });
});

test('listeners receive a deletion as null', async () => {
  const { store, event, listener } = await createStoreWithEvent();
  await store.write((transaction) => transaction.deleteRow('activityEvents', event.id));
  expect(listener.mock.calls).toEqual([[new Map([[event.id, null]])]]);
});

test('listeners are not called for an unchanged row', async () => {
  const { event, listener, putEvent } = await createStoreWithEvent();
  await putEvent({ ...event });
  expect(listener).not.toHaveBeenCalled();
});

test('listeners are not called for a failed batch', async () => {
  const { connection, event, listener, putEvent } = await createStoreWithEvent();
  vi.spyOn(connection, 'executeScript').mockRejectedValueOnce(new Error('disk full'));
  await expect(putEvent({ ...event, undone: true })).rejects.toThrow('disk full');
  expect(listener).not.toHaveBeenCalled();
});
