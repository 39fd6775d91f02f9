import { expect, test, vi } from 'vitest';
import { createLazyResource } from './lazy-resource.ts';

test('loads once for any number of callers', async () => {
  const loadValue = vi.fn().mockResolvedValue('items');
  const { load } = createLazyResource(loadValue);
  await Promise.all([load(), load()]);
  await load();
  expect(loadValue).toHaveBeenCalledTimes(1);
});

test('tries again after a failure', async () => {
  const loadValue = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('items');
  const { load } = createLazyResource(loadValue);
  await expect(load()).rejects.toThrow('offline');
  expect(await load()).toBe('items');
});
