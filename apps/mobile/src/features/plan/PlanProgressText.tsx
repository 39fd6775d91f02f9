import type { PlanProgress } from '@village-planner/catalog/planner';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Text } from '../../ui/index.ts';
import { LABELED_TEXT_ROLE } from '../log/ShortAmount.tsx';
import { useLoadText } from './use-load-text.ts';

interface PlanProgressTextProps {
  progress: PlanProgress;
  isBrief?: boolean;
}

/** "11 sb to gather · 54% gathered", or "Everything is gathered · 4 crafts left". */
export function PlanProgressText({ progress, isBrief = false }: PlanProgressTextProps) {
  const { t } = useTranslation('plan');
  const { formatPercent } = useFormatters();
  const formatLoad = useLoadText();
  const { missingAmount, gatheredFraction, stepCount } = progress;
  if (missingAmount === 0) {
    return (
      <Text variant="caption" color="muted">
        {joinDetails(
          (!isBrief || stepCount === 0) && t('progress.allGathered'),
          stepCount > 0 && t('progress.steps', { count: stepCount }),
        )}
      </Text>
    );
  }

  const percent = formatPercent(Math.floor(gatheredFraction * 100));
  const formatText = (load: string) =>
    joinDetails(t('progress.left', { load }), !isBrief && t('progress.gathered', { percent }));
  const { short, spoken } = formatLoad(progress);
  return (
    <Text variant="caption" color="muted" role={LABELED_TEXT_ROLE} aria-label={formatText(spoken)}>
      {formatText(short)}
    </Text>
  );
}
