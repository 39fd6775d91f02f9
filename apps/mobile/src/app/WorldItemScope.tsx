import type { ReactNode } from 'react';
import { ItemPacksContext } from '../data/catalog/item-packs.ts';
import { useQuery } from '../data/store/hooks/use-query.ts';
import { observeItemPackIds } from '../data/store/queries/item-packs.ts';
import { getRouteWorldId, type RouteName } from '../features/navigation/index.ts';
import { addScreenContext } from '../ui/index.ts';

addScreenContext(ItemPacksContext);

/** These screens of a world also show items of the packs that it lacks. */
const WHOLE_CATALOG_ROUTE_NAMES: readonly RouteName[] = ['ImportList', 'ItemDetail'];

function ItemPacksProvider({ worldId, children }: { worldId: string; children: ReactNode }) {
  const packIds = useQuery(observeItemPackIds, worldId);
  return <ItemPacksContext value={packIds}>{children}</ItemPacksContext>;
}

interface WorldItemScopeProps {
  route: { name: RouteName; params?: object };
  children: ReactNode;
}

/** Makes a world's screens load only the items of its own packs. */
export function WorldItemScope({ route, children }: WorldItemScopeProps) {
  const worldId = getRouteWorldId(route);
  if (worldId === undefined || WHOLE_CATALOG_ROUTE_NAMES.includes(route.name)) return children;
  return <ItemPacksProvider worldId={worldId}>{children}</ItemPacksProvider>;
}
