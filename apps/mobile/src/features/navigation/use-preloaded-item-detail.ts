import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { runInBackground } from '../../platform/run-in-background.ts';
import type { StackParamList } from './routes.ts';
import { useAppNavigation } from './use-app-navigation.ts';

/** Exists in every game version and fills a crafting grid, so most recipes can reuse its views. */
const PLACEHOLDER_ITEM_ID = 'minecraft:bookshelf';

type ScopeParams = Omit<StackParamList['ItemDetail'], 'itemId'>;

/**
 * Keeps a hidden Item Detail mounted while this screen is focused. The next item that is pressed or
 * opened updates it, which is quicker than mounting a screen.
 */
export function usePreloadedItemDetail({ worldId, gameVersion }: ScopeParams): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      function preloadIfMissing() {
        const { preloadedRoutes } = navigation.getState();
        if (preloadedRoutes.some((route) => route.name === 'ItemDetail')) return;
        navigation.preload('ItemDetail', { itemId: PLACEHOLDER_ITEM_ID, worldId, gameVersion });
      }
      return runInBackground([preloadIfMissing]);
    }, [navigation, worldId, gameVersion]),
  );
}
