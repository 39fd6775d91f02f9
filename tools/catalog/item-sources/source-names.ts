import { getItemPath } from '@village-planner/catalog/items';
import type { ItemSource, LocalizedText } from '@village-planner/catalog/source-file';
import { getNamespace } from '../recipes/draft-builders.ts';
import type { NameLookup } from '../recipes/names/name-lookup.ts';
import type { PackContext } from './context.ts';
import { findLootTableRule } from './loot-sources.ts';

function listLanguageKeys(kind: ItemSource['kind'], id: string): string[] {
  if (kind === 'ore' || kind === 'block' || kind === 'crop') return [`block.${id}`, `item.${id}`];
  return [
    `entity.${id}`,
    `entity.${getNamespace(id)}.villager.${getItemPath(id)}`,
    `entity.minecraft.villager.${id}`,
    `block.${id}`,
    `item.${id}`,
  ];
}

/** The names of the blocks, mobs, villagers, structures, biomes and dimensions of `sources`. */
export function collectNames(
  context: PackContext,
  lookup: NameLookup,
  sources: readonly ItemSource[],
): Map<string, LocalizedText> {
  function getGameName(...keys: string[]): LocalizedText {
    const { nameEn, nameEs } = lookup.getName(...keys);
    return { en: nameEn, es: nameEs };
  }

  const nameById = new Map<string, LocalizedText>();
  for (const { kind, from, otherBlocks = [], biomes = [] } of sources) {
    for (const id of biomes) nameById.set(id, getGameName(`biome.${id}`));
    for (const id of from === undefined ? [] : [from, ...otherBlocks]) {
      nameById.set(
        id,
        findLootTableRule(context, id)?.name ?? getGameName(...listLanguageKeys(kind, id)),
      );
    }
  }
  for (const { id, name } of context.dimensions) nameById.set(id, name);
  return nameById;
}
