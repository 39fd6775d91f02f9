import type { Store } from '../../data/store/store.ts';
import { createScreenContext } from '../../ui/index.ts';
import { observeMaterialJobs } from './material-jobs.ts';
import { observeOpenJobs } from './open-jobs.ts';

/** The lists of the plan on screen, whose subjects are raw materials. Null where they are lines. */
export const PlannedListsContext = createScreenContext<readonly string[] | null>(null);

export function observeScopedJobs(
  store: Store,
  worldId: string,
  listIds: readonly string[] | null,
) {
  return listIds ? observeMaterialJobs(store, worldId, listIds) : observeOpenJobs(store, worldId);
}
