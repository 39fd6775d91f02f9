import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { countTarget, readMaterialList } from '@village-planner/catalog/material-lists';
import { createItemSearch } from '@village-planner/catalog/search';
import { beforeAll, expect, test } from 'vitest';
import { getFormatters } from '../../i18n/formatters.ts';
import { initializeI18n } from '../../i18n/instance.ts';

const catalog = loadItemCatalog();
const matchContext = { catalog, itemSearch: createItemSearch(catalog.items), scope: {} };

beforeAll(() => initializeI18n('en'));

// The text export holds these translations, so it reads back only while the reader knows them.
test.each([
  ['en', 1793],
  ['en', 999_999],
  ['es', 1793],
  ['es', 999_999],
])('the reader knows how the app writes stacks in %s: %i', async (language, amount) => {
  const text = `Stone: ${getFormatters(language).formatStacks(amount, 64)}`;
  const { list } = await readMaterialList(text, matchContext);
  expect(countTarget(list.rows[0], 64)).toBe(amount);
});
