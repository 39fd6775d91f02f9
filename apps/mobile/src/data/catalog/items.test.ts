import { expect, test, vi } from 'vitest';
import { loadItemCatalog } from './items.ts';

// It imports React Native, and only the hooks use it.
vi.mock('../../i18n/index.ts', () => ({}));

test('loads the items of the given packs only, in pack order', async () => {
  const { items } = await loadItemCatalog(['create', 'minecraft']);
  expect([...new Set(items.map(({ packId }) => packId))]).toEqual(['minecraft', 'create']);
});
