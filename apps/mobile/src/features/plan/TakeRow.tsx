import { listTakeOps } from '@village-planner/catalog/planner';
import { useTranslation } from '../../i18n/index.ts';
import { Badge, Button } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { PlanCard } from './PlanCard.tsx';
import { useListNames } from './use-list-names.ts';

/** Spare items that a line lacks. */
export function TakeRow({ itemId }: { itemId: string }) {
  const { t } = useTranslation(['plan', 'logging']);
  const { world, labels } = usePlanScreen();
  const saveChange = useSaveChange(world.id);
  const { formatShares } = useListNames(world.id);
  const ops = listTakeOps(usePlan()).filter(({ args }) => args.itemId === itemId);
  const amount = ops.reduce((sum, { args }) => sum + args.amount, 0);
  const item = labels.getResourceName(itemId);
  const label = t('take.button', { amount });
  const description = t('take.done', { amount, item });
  const button = (
    <Button
      variant="tinted"
      size="compact"
      label={label}
      aria-label={`${label}, ${item}`}
      onPress={() => void saveChange({ ops, description }, { changeKind: 'take' })}
    />
  );
  return (
    <PlanCard
      testID="plan-take"
      resourceId={itemId}
      caption={amount > 0 ? formatShares(ops.map(({ args }) => args)) : t('logging:complete')}
      amount={amount > 0 ? button : <Badge tone="accent" label={t('step.done')} />}
    />
  );
}
