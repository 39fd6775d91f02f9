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

const BASE_VERSIONS = findPack(BASE_PACK_ID)?.versions ?? [];

/** The game versions that have data of their own, oldest first. */
export const GAME_VERSIONS: readonly string[] = BASE_VERSIONS.map((version) => version.gameVersion);

/** Every release that a world can have, oldest first. */
export const GAME_RELEASES: readonly string[] = BASE_VERSIONS.flatMap(
  (version) => version.releases,
);

const VERSION_BY_RELEASE = new Map(
  BASE_VERSIONS.flatMap(({ gameVersion, releases }) =>
    releases.map((release) => [release, gameVersion]),
  ),
);

/** The member of `GAME_VERSIONS` whose data serves `release`. An unknown release is unchanged. */
export function getCatalogVersion(release: string): string {
  return VERSION_BY_RELEASE.get(release) ?? release;
}

/** Undefined when `pack` has no version for `release`. */
export function findModVersion(pack: Pack, release: string): string | undefined {
  return pack.versions.find((version) => version.releases.includes(release))?.modVersion;
}

/** The releases that have all of `packIds`, oldest first. Unknown pack ids are ignored. */
export function listGameVersions(packIds: readonly string[]): string[] {
  const requiredPacks = PACKS.filter((pack) => packIds.includes(pack.id));
  return GAME_RELEASES.filter((release) =>
    requiredPacks.every((pack) => findModVersion(pack, release) !== undefined),
  );
}

export function findNewestGameVersion(packIds: readonly string[]): string | undefined {
  return listGameVersions(packIds).at(-1);
}
