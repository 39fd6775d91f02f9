import { PACKS } from '@village-planner/catalog/items';
import { createContext } from 'react';
import { createLazyResource, type LazyResource } from './lazy-resource.ts';

/** The packs whose items a screen loads. Undefined until they are known. */
export const ItemPacksContext = createContext<readonly string[] | undefined>(
  PACKS.map(({ id }) => id),
);

/** Returns a getter of one lazy resource for each set of packs. */
export function createPackResources<Value>(
  loadValue: (packIds: readonly string[]) => Promise<Value>,
): (packIds: readonly string[]) => LazyResource<Value> {
  const resources = new Map<string, LazyResource<Value>>();
  return (packIds) => {
    const key = packIds.join();
    const resource = resources.get(key) ?? createLazyResource(() => loadValue(packIds));
    resources.set(key, resource);
    return resource;
  };
}
