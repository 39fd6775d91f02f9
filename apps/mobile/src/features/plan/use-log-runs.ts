import { getStepKey, getStepYield, type PlanStep } from '@village-planner/catalog/planner';
import { loadRunOps } from '../../data/commands/entry-ops.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { playHaptic, showToast } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { usePlanScreen } from './plan-context.ts';

/** Returns a function that saves runs of `step`, and resolves with false after a failure. */
export function useLogRuns(step: PlanStep) {
  const { t } = useTranslation('plan');
  const store = useStore();
  const { scope, labels } = usePlanScreen();
  const saveChange = useSaveChange(scope.worldId);
  return (runCount: number, outputAmounts?: Record<string, number>): Promise<boolean> => {
    const item = labels.getResourceName(step.productId);
    const amount = outputAmounts?.[step.productId] ?? getStepYield(step, runCount);
    playHaptic('tap');
    return saveChange(
      async () => {
        const ops = await loadRunOps(store, scope, {
          stepKey: getStepKey(step),
          runCount,
          outputAmounts,
        });
        if (ops.length === 0) showToast({ message: t('step.alreadyDone', { item }) });
        return { ops, description: t('step.logged', { amount, item }) };
      },
      { changeKind: 'craft' },
    );
  };
}
