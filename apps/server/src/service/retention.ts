import { loadWorld } from './access.ts';
import type { ServiceContext } from './context.ts';
import { DAY_MS } from './durations.ts';

/** How long members' devices can still learn that a world was deleted, not merely unknown. */
const DELETED_WORLD_RETENTION_MS = 30 * DAY_MS;

/** Safe to run on several instances at once. */
export async function deleteExpiredData(context: ServiceContext): Promise<void> {
  const now = context.getTime();
  const worldIds = await context.store.runTransaction('write', async ({ temporary }) => {
    await temporary.deleteExpiredRecords(now);
    return temporary.listWorldIdsDeletedBefore(now - DELETED_WORLD_RETENTION_MS);
  });
  for (const worldId of worldIds) {
    await context.store.runTransaction('write', async (transaction) => {
      const loadedWorld = await loadWorld(transaction, worldId);
      if (loadedWorld?.world.deleted) await loadedWorld.repository.deleteAllRows();
    });
  }
}
