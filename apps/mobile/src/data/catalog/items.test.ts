import { PACKS } from '@village-planner/catalog/items';
import { expect, test, vi } from 'vitest';
import { loadItemCatalog } from './items.ts';

// It imports React Native, and only the hooks use it.
vi.mock('../../i18n/index.ts', () => ({}));

test('loads the items of every pack, in pack order', async () => {
  const { items } = await loadItemCatalog();
  expect([...new Set(items.map(({ packId }) => packId))]).toEqual(PACKS.map(({ id }) => id));
});
