import { BASE_PACK_ID, PACKS } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { describe, expect, it } from 'vitest';
import { isDisguisedItem } from '../catalog/icons/mark-duplicates.ts';
import { BLOCK_RULES, ITEM_RULES } from '../catalog/icons/shape-rules/index.ts';
import { importPackModules } from '../catalog/pack-registry.ts';
import { readIconFile } from './icon-file.ts';
import { loadPackIcons } from './pack-icons.ts';
import { isGenericShape, SHAPE_NAMES, SHAPES } from './shapes/index.ts';

const PACK_IDS = PACKS.map((pack) => pack.id);
const MOD_PACK_IDS = PACK_IDS.filter((packId) => packId !== BASE_PACK_ID);

describe('pack icons', () => {
  it.each(PACK_IDS)('%s has an icon for every item', async (packId) => {
    const items = loadItemCatalog().listItems({ enabledPacks: [packId] });
    const iconIds = new Set((await loadPackIcons(packId)).map((icon) => icon.itemId));
    const hasOwnIcon = ({ variant }) => !variant || variant.color !== undefined;
    expect(items.filter((item) => hasOwnIcon(item) && !iconIds.has(item.id))).toEqual([]);
  });

  it.each(MOD_PACK_IDS)('%s has no two items with one icon', async (packId) => {
    const icons = (await loadPackIcons(packId)).filter(
      ({ itemId }) => !isDisguisedItem(itemId) && !loadItemCatalog().findItem(itemId).variant,
    );
    const groups = Map.groupBy(icons, ({ pixels }) => Buffer.from(pixels).toString('latin1'));
    const duplicates = [...groups.values()].filter((group) => group.length > 1).flat();
    expect(duplicates.map(({ itemId }) => itemId)).toEqual([]);
  });

  it.each(MOD_PACK_IDS)('%s uses a generic shape for under 5 percent of its items', (packId) => {
    const entries = readIconFile(packId);
    const genericEntries = entries.filter((entry) => isGenericShape(entry.shape));
    expect(genericEntries.length / entries.length).toBeLessThan(0.05);
  });
});

describe('shape library', () => {
  it('has at least 120 shapes', () => {
    expect(SHAPE_NAMES.length).toBeGreaterThanOrEqual(120);
  });

  it('has no two identical shapes', () => {
    const distinctShapes = new Set(Object.values(SHAPES).map((shape) => JSON.stringify(shape)));
    expect(distinctShapes.size).toBe(SHAPE_NAMES.length);
  });

  it('has no specific shape without a rule', async () => {
    const modules = await importPackModules('icons.ts');
    const packRules = [...modules.values()].map(({ iconRules }) => iconRules.shapes);
    const usedNames = new Set([BLOCK_RULES, ITEM_RULES, ...packRules].flatMap(Object.keys));
    expect(SHAPE_NAMES.filter((name) => !usedNames.has(name) && !isGenericShape(name))).toEqual([]);
  });
});
