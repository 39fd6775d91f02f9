import { findPackOfItem, GAME_VERSIONS, type CatalogItem } from '@village-planner/catalog/items';

/** Oldest first. A substance, which is no item, exists in every version of its pack. */
export function listResourceVersions(
  resourceId: string,
  item: CatalogItem | undefined,
): readonly string[] {
  const pack = findPackOfItem(resourceId.slice(resourceId.indexOf('/') + 1));
  return (
    item?.gameVersions ?? pack?.versions.map((version) => version.gameVersion) ?? GAME_VERSIONS
  );
}
