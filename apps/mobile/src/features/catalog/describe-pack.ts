import {
  BASE_PACK_ID,
  findModVersion,
  findPack,
  getDisplayName,
  type Language,
} from '@village-planner/catalog/items';
import { joinDetails } from '../../i18n/formatters.ts';

/** "Base game · 26.4" or "Create 6.0.10". */
export function describePack(packId: string, gameVersion: string, language: Language): string {
  const pack = findPack(packId);
  if (!pack) return packId;
  const packName = getDisplayName(pack, language);
  if (packId === BASE_PACK_ID) return joinDetails(packName, gameVersion);
  const modVersion = findModVersion(pack, gameVersion);
  return modVersion === undefined ? packName : `${packName} ${modVersion}`;
}

/** "Base game · 26.4" or "Create 6.0.10 · 1.21.1". */
export function describePackAndGame(
  packId: string,
  gameVersion: string,
  language: Language,
): string {
  return joinDetails(
    describePack(packId, gameVersion, language),
    packId !== BASE_PACK_ID && gameVersion,
  );
}
