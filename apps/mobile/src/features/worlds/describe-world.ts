import {
  BASE_PACK_ID,
  findPack,
  getDisplayName,
  type Language,
} from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import { joinDetails } from '../../i18n/index.ts';

/** "1.21.1 · Create, Mekanism", or "26.2 · Base game" for a world without mods. */
export function describeWorld({ gameVersion, enabledPacks }: World, language: Language): string {
  const modIds = enabledPacks.filter((packId) => packId !== BASE_PACK_ID);
  const packNames = (modIds.length > 0 ? modIds : enabledPacks).map((packId) => {
    const pack = findPack(packId);
    return pack ? getDisplayName(pack, language) : packId;
  });
  return joinDetails(gameVersion, packNames.join(', '));
}
