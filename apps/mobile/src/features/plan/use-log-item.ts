import { createItemEntryOps, getItemAmounts } from '@village-planner/catalog/planner';
import { getRemaining, type LogEntry } from '@village-planner/domain';
import { loadPlan } from '../../data/commands/load-plan.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { playHaptic } from '../../ui/index.ts';
import { useEntryChange } from '../log/use-entry-change.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { usePlanScreen } from './plan-context.ts';
import { describeEntry } from './use-log-material.ts';

/** Returns a function that saves an entry on a row of Items, and resolves with whether it was saved. */
export function useLogItem(itemId: string): (entry: LogEntry) => Promise<boolean> {
  const store = useStore();
  const { scope, labels } = usePlanScreen();
  const saveChange = useSaveChange(scope.worldId);
  const createEntryChange = useEntryChange(scope.worldId);
  return (entry) => {
    playHaptic('tap');
    return saveChange(async () => {
      const plan = await loadPlan(store, scope);
      const remaining = getRemaining(getItemAmounts(plan, itemId));
      const description = describeEntry(labels.getResourceName(itemId), entry, remaining);
      return createEntryChange(createItemEntryOps(plan, itemId, entry), description);
    });
  };
}
