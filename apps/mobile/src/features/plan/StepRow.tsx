import {
  describeStep,
  findStep,
  getLoggedRunCount,
  getStepKey,
  getStepRunCount,
  getStepYield,
  listChanceOutputs,
  type PlanStep,
} from '@village-planner/catalog/planner';
import type { LogEntry } from '@village-planner/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Badge, Button, IconButton, sizes, spacing, Text } from '../../ui/index.ts';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { PlanCard } from './PlanCard.tsx';
import { StepResources } from './StepResources.tsx';
import { useLogRuns } from './use-log-runs.ts';

interface StepProps {
  step: PlanStep;
  readyRunCount: number;
}

function ReadinessBadge({ runCount, readyRunCount }: { runCount: number; readyRunCount: number }) {
  const { t } = useTranslation('plan');
  if (readyRunCount === runCount) return <Badge tone="accent" label={t('step.ready')} />;
  if (readyRunCount === 0) return <Badge label={t('step.waiting')} />;
  return <Badge tone="warning" label={t('step.partlyReady', { count: readyRunCount })} />;
}

function StepAmount({ step, readyRunCount }: StepProps) {
  const { t } = useTranslation('plan');
  const { labels, openSheet } = usePlanScreen();
  const amount = labels.formatAmount(step.productId, step.productAmount);
  if (step.isImplied)
    return (
      <Text isTabular variant="headline">
        {amount}
      </Text>
    );
  const runCount = readyRunCount || getLoggedRunCount(step);
  return (
    <Button
      variant="outline"
      size="compact"
      label={amount}
      aria-label={t('runs.enter', { amount, item: labels.getResourceName(step.productId) })}
      onPress={() => openSheet({ kind: 'runs', stepKey: getStepKey(step), runCount })}
      style={styles.amount}
    />
  );
}

function StepControls({ step, readyRunCount }: StepProps) {
  const { t } = useTranslation('plan');
  const { labels, openSheet } = usePlanScreen();
  const saveRuns = useLogRuns(step);
  const item = labels.getResourceName(step.productId);

  function logRuns(runCount: number): void {
    if (listChanceOutputs(step, runCount).length === 0) void saveRuns(runCount);
    else openSheet({ kind: 'runs', stepKey: getStepKey(step), runCount });
  }

  const logEntry = (entry: LogEntry) =>
    logRuns(entry.mode === 'done' ? getLoggedRunCount(step) : getStepRunCount(step, entry.amount));
  const label = t('step.logReady', { amount: getStepYield(step, readyRunCount) });
  return (
    <View style={styles.controls}>
      <View style={styles.readiness}>
        <View style={styles.fill}>
          <ReadinessBadge runCount={getLoggedRunCount(step)} readyRunCount={readyRunCount} />
        </View>
        {readyRunCount > 0 && (
          <Button
            size="compact"
            label={label}
            aria-label={`${label}, ${item}`}
            onPress={() => logRuns(readyRunCount)}
          />
        )}
      </View>
      <View style={styles.buttons}>
        <QuickButtons size="stretched" itemName={item} isComplete={false} onLog={logEntry}>
          <IconButton
            icon={ArrowLeftRight}
            color="muted"
            label={t('howToGet', { item })}
            onPress={() => openSheet({ kind: 'choice', resourceId: step.productId })}
          />
        </QuickButtons>
      </View>
    </View>
  );
}

export function StepRow({ stepKey, productId }: { stepKey: string; productId: string }) {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();
  const plan = usePlan();
  const step = findStep(plan, stepKey);
  if (!step) {
    const badge = <Badge tone="accent" label={t('step.done')} />;
    return (
      <PlanCard
        key={stepKey}
        isFinished
        testID="plan-step"
        resourceId={productId}
        caption={t('step.runs', { count: 0 })}
        amount={badge}
      />
    );
  }

  const details = describeStep(plan, step);
  const { readyRunCount, awaitedStationId } = details;
  const note = joinDetails(
    ...step.recipe.requirements.map(labels.translateName),
    awaitedStationId && t('step.awaits', { station: labels.getResourceName(awaitedStationId) }),
    step.refillCount > 0 && t('step.refills'),
    step.isImplied && t('step.substance'),
  );

  return (
    <PlanCard
      key={stepKey}
      testID="plan-step"
      resourceId={step.productId}
      caption={t(details.hasChanceYield ? 'step.aboutRuns' : 'step.runs', { count: step.runCount })}
      amount={<StepAmount step={step} readyRunCount={readyRunCount} />}
    >
      <StepResources details={details} />
      {note !== '' && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      {step.isImplied ? (
        <ReadinessBadge runCount={step.runCount} readyRunCount={readyRunCount} />
      ) : (
        <StepControls step={step} readyRunCount={readyRunCount} />
      )}
    </PlanCard>
  );
}

const styles = StyleSheet.create({
  // Wide enough for "×9,999", so that logging does not change how the name beside it wraps.
  amount: { minWidth: 80 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: spacing.xs },
  readiness: {
    flexGrow: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  buttons: { flexGrow: 1, flexBasis: 260 },
  fill: { flex: 1 },
});
