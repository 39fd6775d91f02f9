import { createItemEntryOps, getItemAmounts, getItemCraft } from '@village-planner/catalog/planner';
import { createUndoOps, getRemaining, type LogEntry, type Op } from '@village-planner/domain';
import { loadPlan } from '../../data/commands/load-plan.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';
import { useInputsText } from '../log/use-inputs-text.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { usePlanScreen } from './plan-context.ts';
import { describeEntry } from './use-log-material.ts';

/** Returns a function that saves an entry on a row of Items, and resolves with whether it was saved. */
export function useLogItem(itemId: string): (entry: LogEntry) => Promise<boolean> {
  const { t } = useTranslation('logging');
  const store = useStore();
  const { scope, labels } = usePlanScreen();
  const saveChange = useSaveChange(scope.worldId);
  const formatInputs = useInputsText();
  return (entry) => {
    playHaptic('tap');
    return saveChange(async () => {
      const plan = await loadPlan(store, scope);
      const craft = getItemCraft(plan, itemId, entry);
      const ops = createItemEntryOps(plan, itemId, entry, craft);
      const remaining = getRemaining(getItemAmounts(plan, itemId));
      const description = describeEntry(labels.getResourceName(itemId), entry, remaining);
      const inputs = formatInputs(craft);
      if (inputs === '') return { ops, description };

      const keepInputs = (savedOps: readonly Op[]) =>
        void saveChange({
          ops: [...createUndoOps(savedOps), ...createItemEntryOps(plan, itemId, entry)],
          description: joinDetails(description, t('inputs.kept')),
        });
      return {
        ops,
        description: joinDetails(description, t('inputs.used', { inputs })),
        action: { label: t('inputs.keep'), onPress: keepInputs },
      };
    });
  };
}
