import { map } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorld } from '../../data/store/queries/worlds.ts';
import type { Store } from '../../data/store/store.ts';

export function observeIsGroup(store: Store, worldId: string) {
  return observeWorld(store, worldId).pipe(map((world) => world?.shared ?? false));
}

/** Whether the world is shared, and so shows jobs, members and news. */
export function useIsGroup(worldId: string): boolean {
  return useQuery(observeIsGroup, worldId) ?? false;
}
