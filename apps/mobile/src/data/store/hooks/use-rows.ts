import { LOCAL_MEMBER_ID, type List, type World } from '@village-planner/domain';
import { observeFavorites } from '../queries/device.ts';
import { observeAllLists, observeSelfMemberId, observeWorlds } from '../queries/worlds.ts';
import { useQuery, useQuerySelector, useStore } from './use-query.ts';

/** Undefined while loading. Null when the world is missing, deleted or another account's. */
export function useWorld(worldId: string | undefined): World | null | undefined {
  return useQuerySelector(
    observeWorlds(useStore()),
    (worlds) => worlds.find(({ id }) => id === worldId) ?? null,
  );
}

/** Undefined while loading. Null when the list is missing or deleted. */
export function useList(listId: string): List | null | undefined {
  return useQuerySelector(observeAllLists(useStore()), (lists) => {
    const list = lists.get(listId);
    return list && !list.deleted ? list : null;
  });
}

export function useSelfMemberId(worldId: string): string {
  return useQuery(observeSelfMemberId(useStore(), worldId)) ?? LOCAL_MEMBER_ID;
}

export function useIsFavorite(itemId: string): boolean {
  return (
    useQuerySelector(observeFavorites(useStore()), (favorites) => favorites.has(itemId)) ?? false
  );
}
