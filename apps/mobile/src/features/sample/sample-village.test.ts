import { importItemCatalog } from '@village-planner/catalog/item-loader';
import { expect, test } from 'vitest';
import { createTestStore } from '../../data/store/test-support/test-store.ts';
import { worlds as english } from '../../i18n/en/worlds.ts';
import { worlds as spanish } from '../../i18n/es/worlds.ts';
import { createSampleVillage } from './sample-village.ts';

async function createSample({ sample }) {
  const { store } = await createTestStore();
  const worldId = await createSampleVillage(store, (key) => sample.texts[key]);
  return { tables: store.tables, worldId, world: await store.tables.worlds.fetchRow(worldId) };
}

test.each([
  ['Spruce Hollow', english],
  ['Valle de los Abetos', spanish],
])('%s is a local world with five lists', async (name, translations) => {
  const { world } = await createSample(translations);

  expect(world).toMatchObject({ name, shared: false, listCount: 5 });
});

test("every item of the sample exists in the sample's game version", async () => {
  const { tables, worldId, world } = await createSample(english);
  const catalog = await importItemCatalog();
  const rows = [
    ...(await tables.materialLines.fetchRows({ worldId })),
    ...(await tables.storageItems.fetchRows({ worldId })),
  ];

  expect(new Set(rows.map(({ itemId }) => catalog.getAvailability(itemId, world)))).toEqual(
    new Set(['available']),
  );
});
