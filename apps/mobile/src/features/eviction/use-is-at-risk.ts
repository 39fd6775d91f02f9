import type { World } from '@village-planner/domain';
import { useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeListSummaries } from '../../data/store/queries/lists.ts';
import { useObservableValue } from '../../platform/observable-value.ts';
import { evictionRisk } from '../../platform/persistent-storage';

const BACKUP_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Whether the browser may erase the only copy of a world that has a line or a task. */
export function useIsAtRisk(world: World): boolean {
  const risk = useObservableValue(evictionRisk);
  const [mountTime] = useState(Date.now);
  const hasContent = useQuery(observeListSummaries, world.id)?.some(
    ({ totals }) => totals.materialCount + totals.taskCount > 0,
  );
  // The server names the owner, so a world has none until its upload is complete.
  if (!risk || !hasContent || world.ownerId !== null) return false;
  return mountTime - (risk.backupTimesByWorldId[world.id] ?? 0) > BACKUP_MAX_AGE_MS;
}
