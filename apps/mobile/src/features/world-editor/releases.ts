import { BASE_PACK_ID, findModVersion, GAME_RELEASES, PACKS } from '@village-planner/catalog/items';

/** `1.21` for 1.21.8. From 26.1, releases are numbered by year: `26`. */
export function getSeries(release: string): string {
  return release.split('.', release.startsWith('1.') ? 2 : 1).join('.');
}

/** Newest first. */
export const RELEASE_SERIES = [...new Set(GAME_RELEASES.map(getSeries))].reverse();

/** Newest first. */
export function listSeriesReleases(series: string): string[] {
  return GAME_RELEASES.filter((release) => getSeries(release) === series).reverse();
}

/** Such as "Create 6.0.10". */
export function listModLabels(release: string): string[] {
  return PACKS.filter((pack) => pack.id !== BASE_PACK_ID).flatMap((pack) => {
    const modVersion = findModVersion(pack, release);
    return modVersion === undefined ? [] : `${pack.nameEn} ${modVersion}`;
  });
}

/** Newest first. */
export function listModdedReleases(): string[] {
  return GAME_RELEASES.filter((release) => listModLabels(release).length > 0).reverse();
}
