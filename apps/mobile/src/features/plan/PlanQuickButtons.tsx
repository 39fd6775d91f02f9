import type { PlanLogTarget } from '@village-planner/catalog/planner';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from '../../i18n/index.ts';
import { IconButton } from '../../ui/index.ts';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { usePlanScreen } from './plan-context.ts';

interface PlanQuickButtonsProps extends PlanLogTarget {
  isComplete: boolean;
}

/** A row's quick buttons, followed by the button that opens its choices. */
export function PlanQuickButtons({ kind, itemId, isComplete }: PlanQuickButtonsProps) {
  const { t } = useTranslation('plan');
  const { labels, logAmount, openChoiceSheet } = usePlanScreen();
  const name = labels.getResourceName(itemId);
  return (
    <QuickButtons
      itemName={name}
      isComplete={isComplete}
      onLog={(entry) => void logAmount({ kind, itemId }, entry)}
    >
      <IconButton
        icon={ArrowLeftRight}
        color="muted"
        label={t('howToGet', { item: name })}
        onPress={() => openChoiceSheet(itemId)}
      />
    </QuickButtons>
  );
}
