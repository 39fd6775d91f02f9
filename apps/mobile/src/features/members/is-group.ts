import { map } from 'rxjs';
import { observeWorld } from '../../data/store/queries/worlds.ts';
import type { Store } from '../../data/store/store.ts';

export function observeIsGroup(store: Store, worldId: string) {
  return observeWorld(store, worldId).pipe(map((world) => world?.shared ?? false));
}
