import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { createItemSearch } from '@village-planner/catalog/search';
import { expect, test } from 'vitest';
import { readDraft } from '../../features/import/import-draft.ts';
import { reviewStorageDraft } from './review-storage-draft.ts';

const catalog = loadItemCatalog();
const CONTEXT = { catalog, itemSearch: createItemSearch(catalog.items), scope: {} };

async function readAmounts(text) {
  const { lines } = reviewStorageDraft(await readDraft({ text }, CONTEXT), catalog);
  return lines.map(({ target }) => target);
}

test('takes what is held from a list that also says what is needed', async () => {
  expect(await readAmounts('Item,Need,Have\nsand,64,10')).toEqual([10]);
});

test('does not read a blank cell as an amount of 0', async () => {
  expect(await readAmounts('Item,Need,Have\nsand,64,10\ntuff,5,')).toEqual([10]);
});

test('accepts a written amount of 0', async () => {
  expect(await readAmounts('0 sand')).toEqual([0]);
});

test('sums an item that is in several chests', async () => {
  expect(await readAmounts('64 sand\n0 sand\n5 sand')).toEqual([69]);
});
