import type { RecipeScope } from '@village-planner/catalog/recipes';
import { useEffect, useState, useSyncExternalStore } from 'react';

/** Catalog data that depends on a game version and a set of packs. */
export interface ScopedResource<Value> {
  readonly load: (scope: RecipeScope) => Promise<unknown>;
  readonly findLoadedValue: (scope: RecipeScope) => Value | undefined;
}

const listeners = new Set<() => void>();

function subscribeToLoads(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function loadScopedResource(
  resource: ScopedResource<unknown>,
  scope: RecipeScope,
): Promise<void> {
  await resource.load(scope);
  for (const listener of listeners) listener();
}

/** Undefined while it loads or `scope` is undefined. A failure goes to the nearest error boundary. */
export function useScopedResource<Value>(
  resource: ScopedResource<Value>,
  scope: RecipeScope | undefined,
): Value | undefined {
  const value = useSyncExternalStore(
    subscribeToLoads,
    () => scope && resource.findLoadedValue(scope),
  );
  const [loadError, setLoadError] = useState<Error>();
  useEffect(() => {
    if (scope && !value) loadScopedResource(resource, scope).catch(setLoadError);
  }, [resource, scope, value]);
  if (loadError) throw loadError;
  return value;
}
