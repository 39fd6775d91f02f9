import { getGatherAmounts } from '@village-planner/catalog/planner';
import { getRemaining, type LogEntry } from '@village-planner/domain';
import { loadGatherOps } from '../../data/commands/entry-ops.ts';
import { loadPlan } from '../../data/commands/load-plan.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import type { PlanScope } from '../../data/store/queries/plans.ts';
import { i18n } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

export function describeEntry(item: string, entry: LogEntry, remainingAmount: number): string {
  return entry.mode === 'done'
    ? i18n.t('logged.doneWithAmount', { ns: 'logging', item, amount: remainingAmount })
    : i18n.t(`logged.${entry.mode}`, { ns: 'logging', item, amount: entry.amount });
}

/** Returns a function that saves an entry on a Gather row, and resolves with whether it was saved. */
export function useLogMaterial(scope: PlanScope) {
  const store = useStore();
  const saveChange = useSaveChange(scope.worldId);
  return (itemId: string, itemName: string, entry: LogEntry): Promise<boolean> => {
    playHaptic('tap');
    return saveChange(async () => {
      const amounts = getGatherAmounts(await loadPlan(store, scope), itemId);
      return {
        ops: await loadGatherOps(store, scope, itemId, entry),
        description: describeEntry(itemName, entry, getRemaining(amounts)),
      };
    });
  };
}
