import {
  findLoadedRecipeBook,
  loadRecipeBook,
  type RecipeBook,
  type RecipeScope,
} from '@village-planner/catalog/recipes';
import { useEffect } from 'react';
import { runInBackground } from '../../platform/run-in-background.ts';
import { timeCatalogLoad } from './load-timing.ts';
import { loadScopedResource, useScopedResource } from './scoped-resource.ts';

const recipeBooks = {
  load: (scope: RecipeScope) => timeCatalogLoad('recipes', () => loadRecipeBook(scope)),
  findLoadedValue: findLoadedRecipeBook,
};

/**
 * The recipes of `scope`, which may be a `World`. Undefined while they load or `scope` is
 * undefined. A failed load goes to the nearest error boundary.
 */
export function useRecipeBook(scope: RecipeScope | undefined): RecipeBook | undefined {
  return useScopedResource(recipeBooks, scope);
}

/** Loads the recipes of `scope` in the background. `useRecipeBook` retries and reports a failure. */
export function usePrefetchedRecipes({ gameVersion, enabledPacks }: Partial<RecipeScope>): void {
  useEffect(() => {
    if (gameVersion === undefined) return undefined;
    return runInBackground([() => loadScopedResource(recipeBooks, { gameVersion, enabledPacks })]);
  }, [gameVersion, enabledPacks]);
}
