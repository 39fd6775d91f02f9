import { BASE_PACK_ID } from '@village-planner/domain';
import packs from '../../data/items/packs.json' with { type: 'json' };
import type { Pack } from './types.ts';

/** In display order: the base game first. */
export const PACKS: readonly Pack[] = packs;

export function findPack(packId: string): Pack | undefined {
  return PACKS.find((pack) => pack.id === packId);
}

/** Goes by the id's namespace, so it needs no item data. */
export function findPackOfItem(itemId: string): Pack | undefined {
  return PACKS.find((pack) =>
    pack.namespaces.some((namespace) => itemId.startsWith(`${namespace}:`)),
  );
}

/** Oldest first. */
export const GAME_VERSIONS: readonly string[] =
  findPack(BASE_PACK_ID)?.versions.map((version) => version.gameVersion) ?? [];

/** The game versions that have all of `packIds`, oldest first. Unknown pack ids are ignored. */
export function listGameVersions(packIds: readonly string[]): string[] {
  const requiredPacks = PACKS.filter((pack) => packIds.includes(pack.id));
  return GAME_VERSIONS.filter((gameVersion) =>
    requiredPacks.every((pack) =>
      pack.versions.some((version) => version.gameVersion === gameVersion),
    ),
  );
}

export function findNewestGameVersion(packIds: readonly string[]): string | undefined {
  return listGameVersions(packIds).at(-1);
}
