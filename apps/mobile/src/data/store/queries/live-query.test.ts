import { getLineId } from '@village-planner/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestStore, QUARTZ } from '../test-support/test-store.ts';
import { observeMaterialLine, observeMaterialLines } from './lines.ts';
import { fetchQueryValue } from './live-query.ts';

const STONE = 'minecraft:stone';

async function recordValues(query) {
  const values = [];
  const subscription = query.subscribe((value) => values.push(value));
  onTestFinished(() => subscription.unsubscribe());
  await fetchQueryValue(query);
  return values;
}

test('a row that a batch does not change keeps its identity', async () => {
  const { store, listId, dispatch } = await createTestStore();
  const values = await recordValues(observeMaterialLines(store, listId));
  await dispatch('line.add', { itemId: STONE, amount: 1 });
  expect(values).toHaveLength(2);
  expect(values[1][0]).toBe(values[0][0]);
});

test('an entry does not read the observed list again', async () => {
  const { store, connection, listId, dispatch } = await createTestStore();
  const values = await recordValues(observeMaterialLines(store, listId));
  const selectRows = vi.spyOn(connection, 'selectRows');
  await dispatch('line.collect', { amount: 16 });
  expect(values.at(-1)).toMatchObject([{ have: 16 }]);
  expect(selectRows.mock.calls.join()).not.toContain(listId);
});

test("an entry does not notify another line's observer", async () => {
  const { store, listId, dispatch } = await createTestStore();
  await dispatch('line.add', { itemId: STONE, amount: 1 });
  const values = await recordValues(observeMaterialLine(store, getLineId(listId, STONE)));
  await dispatch('line.collect', { amount: 16 });
  expect(values).toHaveLength(1);
});

test('an observed row that is missing appears once it is created', async () => {
  const { store, listId, dispatch } = await createTestStore();
  const values = await recordValues(observeMaterialLine(store, getLineId(listId, STONE)));
  await dispatch('line.add', { itemId: STONE, amount: 1 });
  expect(values).toMatchObject([null, { target: 1 }]);
});

test('a failed batch is never observed', async () => {
  const { store, connection, listId, dispatch } = await createTestStore();
  const query = observeMaterialLine(store, getLineId(listId, QUARTZ));
  let lineDuringBatch;
  vi.spyOn(connection, 'executeScript').mockImplementationOnce(async () => {
    lineDuringBatch = await fetchQueryValue(query);
    throw new Error('disk full');
  });
  await expect(dispatch('line.collect', { amount: 16 })).rejects.toThrow('disk full');
  expect([lineDuringBatch, await fetchQueryValue(query)]).toMatchObject([{ have: 0 }, { have: 0 }]);
});

test('a write during the first load is not missed', async () => {
  const { dispatch, fetchLine } = await createTestStore();
  await Promise.all([fetchLine(), dispatch('line.collect', { amount: 5 })]);
  expect((await fetchLine()).have).toBe(5);
});

test('the next subscriber retries a failed load', async () => {
  const { connection, fetchLine } = await createTestStore();
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(connection, 'selectRows').mockRejectedValueOnce(new Error('I/O error'));
  await expect(fetchLine()).rejects.toThrow('I/O error');
  expect((await fetchLine()).target).toBe(72);
});

test('a query stops observing its table after its last subscriber has left', async () => {
  const { store, fetchLine } = await createTestStore();
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { changes } = store.tables.materialLines.collection;
  await fetchLine();
  const wasObserved = changes.observed;
  vi.runOnlyPendingTimers();
  expect([wasObserved, changes.observed]).toEqual([true, false]);
});
