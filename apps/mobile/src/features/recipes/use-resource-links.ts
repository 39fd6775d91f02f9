import { useAppNavigation } from '../navigation/index.ts';

/** The navigation actions of a resource's page. */
export function useResourceLinks(
  resourceId: string,
  worldId: string | undefined,
  gameVersion: string,
) {
  const navigation = useAppNavigation();
  const getParams = (itemId: string) => (worldId ? { itemId, worldId } : { itemId, gameVersion });

  return {
    openResource: (itemId: string, recipeId?: string) =>
      navigation.push('ItemDetail', { ...getParams(itemId), ...(recipeId && { recipeId }) }),
    openWithAllPacks: (version: string) =>
      navigation.push('ItemDetail', { itemId: resourceId, gameVersion: version }),
    selectGameVersion: (version: string) => navigation.setParams({ gameVersion: version }),
  };
}

export type ResourceLinks = ReturnType<typeof useResourceLinks>;
