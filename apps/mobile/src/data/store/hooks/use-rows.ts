import { LOCAL_MEMBER_ID, type List, type World } from '@village-planner/domain';
import { observeIsFavorite } from '../queries/favorites.ts';
import { observeList } from '../queries/lists.ts';
import { DEFAULT_SETTINGS, observeSettings, type DeviceSettings } from '../queries/settings.ts';
import { observeSelfMemberId, observeWorld } from '../queries/worlds.ts';
import { useQuery } from './use-query.ts';

/** Undefined while loading. Null when the world is missing, deleted or another account's. */
export function useWorld(worldId: string | undefined): World | null | undefined {
  return useQuery(observeWorld, worldId ?? null);
}

/** Undefined while loading. Null when the list is missing or deleted. */
export function useList(listId: string): List | null | undefined {
  const list = useQuery(observeList, listId);
  return list?.deleted ? null : list;
}

export function useSelfMemberId(worldId: string): string {
  return useQuery(observeSelfMemberId, worldId) ?? LOCAL_MEMBER_ID;
}

export function useIsFavorite(itemId: string): boolean {
  return useQuery(observeIsFavorite, itemId) ?? false;
}

/** The app loads the settings before its first render. */
export function useSettings(): DeviceSettings {
  return useQuery(observeSettings) ?? DEFAULT_SETTINGS;
}
