import {
  findLoadedRecipeBook,
  loadRecipeBook,
  type RecipeBook,
  type RecipeScope,
} from '@village-planner/catalog/recipes';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { runInBackground } from '../../platform/run-in-background.ts';
import { timeCatalogLoad } from './load-timing.ts';

const listeners = new Set<() => void>();

function subscribeToLoads(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function loadTimedRecipeBook(scope: RecipeScope): Promise<void> {
  await timeCatalogLoad('recipes', () => loadRecipeBook(scope));
  for (const listener of listeners) listener();
}

/**
 * The recipes of `scope`, which may be a `World`. Undefined while they load or `scope` is
 * undefined. A failed load goes to the nearest error boundary.
 */
export function useRecipeBook(scope: RecipeScope | undefined): RecipeBook | undefined {
  const book = useSyncExternalStore(subscribeToLoads, () => scope && findLoadedRecipeBook(scope));
  const [loadError, setLoadError] = useState<Error>();
  useEffect(() => {
    if (!scope || book) return;
    loadTimedRecipeBook(scope).catch(setLoadError);
  }, [scope, book]);
  if (loadError) throw loadError;
  return book;
}

/** Loads the recipes of `scope` in the background. `useRecipeBook` retries and reports a failure. */
export function usePrefetchedRecipes({ gameVersion, enabledPacks }: Partial<RecipeScope>): void {
  useEffect(() => {
    if (gameVersion === undefined) return undefined;
    return runInBackground([() => loadTimedRecipeBook({ gameVersion, enabledPacks })]);
  }, [gameVersion, enabledPacks]);
}
