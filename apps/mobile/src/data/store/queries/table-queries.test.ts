import { expect, test, vi } from 'vitest';
import { createTestStore } from '../test-support/test-store.ts';

test('a row that a batch does not change keeps its identity', async () => {
  const { dispatch, fetchLine } = await createTestStore();
  const lineBefore = await fetchLine();
  await dispatch('line.add', { itemId: 'minecraft:stone', amount: 1 });
  expect(await fetchLine()).toBe(lineBefore);
});

test('a write during the first load is not missed', async () => {
  const { dispatch, fetchLine } = await createTestStore();
  await Promise.all([fetchLine(), dispatch('line.collect', { amount: 5 })]);
  expect((await fetchLine()).have).toBe(5);
});

test('the next subscriber retries a failed load', async () => {
  const { connection, fetchLine } = await createTestStore();
  vi.spyOn(connection, 'selectRows').mockRejectedValueOnce(new Error('I/O error'));
  await expect(fetchLine()).rejects.toThrow('I/O error');
  expect((await fetchLine()).target).toBe(72);
});
