import useLatestCallback from 'use-latest-callback';
import { useAppNavigation } from '../navigation/index.ts';

/**
 * The navigation actions of a resource's page. Their identity is stable: a preloaded screen gets a
 * new `navigation` when it opens, which must not render the page again.
 */
export function useResourceLinks(
  resourceId: string,
  worldId: string | undefined,
  gameVersion: string,
) {
  const navigation = useAppNavigation();
  const getParams = (itemId: string) => (worldId ? { itemId, worldId } : { itemId, gameVersion });

  const openResource = useLatestCallback((itemId: string) =>
    navigation.push('ItemDetail', getParams(itemId)),
  );
  const preloadResource = useLatestCallback((itemId: string) =>
    navigation.preload('ItemDetail', getParams(itemId)),
  );
  const openWithAllPacks = useLatestCallback(() =>
    navigation.push('ItemDetail', { itemId: resourceId, gameVersion }),
  );
  const selectGameVersion = useLatestCallback((version: string) =>
    navigation.setParams({ gameVersion: version }),
  );
  return { openResource, preloadResource, openWithAllPacks, selectGameVersion };
}

export type ResourceLinks = ReturnType<typeof useResourceLinks>;
