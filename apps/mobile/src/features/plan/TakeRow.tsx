import { listTakeOps } from '@village-planner/catalog/planner';
import { useTranslation } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { useUndoableDispatch } from '../undo/use-undoable-dispatch.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { PlanCard } from './PlanCard.tsx';

/** Spare items that a line lacks. */
export function TakeRow({ itemId }: { itemId: string }) {
  const { t } = useTranslation('plan');
  const { worldId, listId, labels } = usePlanScreen();
  const { dispatchUndoable } = useUndoableDispatch(worldId, listId);
  const ops = listTakeOps(usePlan()).filter(({ args }) => args.itemId === itemId);
  const amount = ops.reduce((sum, { args }) => sum + args.amount, 0);
  const item = labels.getResourceName(itemId);
  const label = t('take.button', { amount });
  return (
    <PlanCard
      testID="plan-take"
      resourceId={itemId}
      caption={t('purpose.goal')}
      amount={
        <Button
          variant="plain"
          size="compact"
          label={label}
          aria-label={`${label}, ${item}`}
          onPress={() => void dispatchUndoable(ops, t('take.done', { amount, item }))}
        />
      }
    />
  );
}
