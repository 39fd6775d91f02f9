import { BASE_PACK_ID, PACKS } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { loadSourceBook } from '@village-planner/catalog/sources';
import { expect, it } from 'vitest';
import { measureCoverage } from './coverage.ts';

const PACK_VERSIONS = PACKS.flatMap((pack) =>
  pack.versions.map(({ gameVersion }) => [pack.id, gameVersion]),
);

async function measurePack(packId, gameVersion) {
  const sourceBook = await loadSourceBook({ gameVersion, enabledPacks: [packId] });
  return measureCoverage(loadItemCatalog(), sourceBook, packId, gameVersion);
}

it.each(PACK_VERSIONS.filter(([packId]) => packId === BASE_PACK_ID))(
  'has a source for every raw material of %s %s',
  async (packId, gameVersion) => {
    expect((await measurePack(packId, gameVersion)).missingItemIds).toEqual([]);
  },
);

it.each(PACK_VERSIONS.filter(([packId]) => packId !== BASE_PACK_ID))(
  'has a source for nine in ten raw materials of %s %s',
  async (packId, gameVersion) => {
    const { missingItemIds, rawMaterialCount } = await measurePack(packId, gameVersion);
    expect(missingItemIds.length / rawMaterialCount).toBeLessThanOrEqual(0.1);
  },
);
