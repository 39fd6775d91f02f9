import type { LogEntry } from '@village-planner/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from '../../i18n/index.ts';
import { IconButton } from '../../ui/index.ts';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { usePlanScreen } from './plan-context.ts';

interface PlanQuickButtonsProps {
  itemId: string;
  isComplete: boolean;
  onLog: (entry: LogEntry) => void;
}

/** A row's quick buttons, followed by the button that opens its choices. */
export function PlanQuickButtons({ itemId, isComplete, onLog }: PlanQuickButtonsProps) {
  const { t } = useTranslation('plan');
  const { labels, openChoiceSheet } = usePlanScreen();
  const name = labels.getResourceName(itemId);
  return (
    <QuickButtons itemName={name} isComplete={isComplete} onLog={onLog}>
      <IconButton
        icon={ArrowLeftRight}
        color="muted"
        label={t('howToGet', { item: name })}
        onPress={() => openChoiceSheet(itemId)}
      />
    </QuickButtons>
  );
}
