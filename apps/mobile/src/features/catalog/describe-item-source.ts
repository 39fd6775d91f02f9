import {
  BASE_PACK_ID,
  findPack,
  getDisplayName,
  type CatalogItem,
  type Language,
} from '@village-planner/catalog/items';
import { joinDetails } from '../../i18n/formatters.ts';

/** "Base game · 26.2" or "Create 6.0.0 · 1.21.1". `gameVersion` defaults to the item's newest. */
export function describeItemSource(
  item: CatalogItem,
  language: Language,
  gameVersion = item.gameVersions.at(-1),
): string {
  const pack = findPack(item.packId);
  const packName = pack ? getDisplayName(pack, language) : item.packId;
  const modVersion = pack?.versions.find(
    (version) => version.gameVersion === gameVersion,
  )?.modVersion;
  const hasOwnVersion = modVersion && item.packId !== BASE_PACK_ID;
  return joinDetails(hasOwnVersion ? `${packName} ${modVersion}` : packName, gameVersion);
}
