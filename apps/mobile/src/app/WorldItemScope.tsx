import { findPackOfItem } from '@village-planner/catalog/items';
import { use, type ReactNode } from 'react';
import { ItemPacksContext } from '../data/catalog/item-packs.ts';
import { useQuery } from '../data/store/hooks/use-query.ts';
import { observeItemPackIds } from '../data/store/queries/item-packs.ts';
import { getRouteWorldId, type RouteName } from '../features/navigation/index.ts';
import { addScreenContext } from '../ui/index.ts';

addScreenContext(ItemPacksContext);

interface WorldItemScopeProps {
  route: { name: RouteName; params?: object };
  children: ReactNode;
}

/** Whether the route is the page of an item whose pack is not among `packIds`. */
function showsOtherPack({ params }: WorldItemScopeProps['route'], packIds: readonly string[]) {
  const itemId = params && 'itemId' in params ? params.itemId : undefined;
  const pack = typeof itemId === 'string' ? findPackOfItem(itemId) : undefined;
  return pack !== undefined && !packIds.includes(pack.id);
}

function ItemPacksProvider({
  worldId,
  route,
  children,
}: WorldItemScopeProps & { worldId: string }) {
  const allPackIds = use(ItemPacksContext);
  const packIds = useQuery(observeItemPackIds, worldId);
  const shownPackIds = packIds && showsOtherPack(route, packIds) ? allPackIds : packIds;
  return <ItemPacksContext value={shownPackIds}>{children}</ItemPacksContext>;
}

/** Makes a world's screens load only the items of its own packs. An import can name any pack's. */
export function WorldItemScope(props: WorldItemScopeProps) {
  const worldId = getRouteWorldId(props.route);
  if (worldId === undefined || props.route.name === 'ImportList') return props.children;
  return <ItemPacksProvider {...props} worldId={worldId} />;
}
