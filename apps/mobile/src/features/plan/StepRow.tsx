import {
  describeStep,
  findStep,
  getLoggedRunCount,
  getStepKey,
  getStepRunCount,
  getStepYield,
  type PlanStep,
} from '@village-planner/catalog/planner';
import type { LogEntry } from '@village-planner/domain';
import { StyleSheet, View } from 'react-native';
import { loadRunOps } from '../../data/commands/entry-ops.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Badge, Button, sizes, Text, useSubmit } from '../../ui/index.ts';
import { ControlsLayout } from '../log/ControlsLayout.tsx';
import { useUndoableDispatch } from '../undo/use-undoable-dispatch.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { PlanCard } from './PlanCard.tsx';
import { PlanQuickButtons } from './PlanQuickButtons.tsx';
import { StepResources } from './StepResources.tsx';

function ReadinessBadge({ runCount, readyRunCount }: { runCount: number; readyRunCount: number }) {
  const { t } = useTranslation('plan');
  if (readyRunCount === runCount) return <Badge tone="accent" label={t('step.ready')} />;
  if (readyRunCount === 0) return <Badge label={t('step.waiting')} />;
  return <Badge tone="warning" label={t('step.partlyReady', { count: readyRunCount })} />;
}

function StepControls({ step, readyRunCount }: { step: PlanStep; readyRunCount: number }) {
  const { t } = useTranslation('plan');
  const store = useStore();
  const { worldId, listId, labels, isCompact } = usePlanScreen();
  const { dispatchUndoable } = useUndoableDispatch(worldId, listId);
  const item = labels.getResourceName(step.productId);

  const logRuns = (runCount: number) =>
    dispatchUndoable(
      () =>
        loadRunOps(store, { worldId, listIds: [listId] }, { stepKey: getStepKey(step), runCount }),
      t('step.logged', { amount: getStepYield(step, runCount), item }),
    );
  const logEntry = (entry: LogEntry) =>
    void logRuns(
      entry.mode === 'done' ? getLoggedRunCount(step) : getStepRunCount(step, entry.amount),
    );
  // The first tap uses the inputs up, so the second tap of a double tap must not log them again.
  const { submit } = useSubmit(
    () => logRuns(readyRunCount),
    () => undefined,
  );

  const label = t('step.logReady', { amount: getStepYield(step, readyRunCount) });
  return (
    <View>
      <ControlsLayout
        progress={
          <View style={styles.readiness}>
            <View style={styles.fill}>
              <ReadinessBadge runCount={getLoggedRunCount(step)} readyRunCount={readyRunCount} />
            </View>
            {readyRunCount > 0 && (
              <Button
                variant="plain"
                size="compact"
                label={label}
                aria-label={`${label}, ${item}`}
                onPress={submit}
              />
            )}
          </View>
        }
        buttons={
          !isCompact && (
            <PlanQuickButtons itemId={step.productId} isComplete={false} onLog={logEntry} />
          )
        }
      />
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
      testID="plan-step"
      resourceId={step.productId}
      caption={t(details.hasChanceYield ? 'step.aboutRuns' : 'step.runs', { count: step.runCount })}
      amount={
        <Text isTabular variant="headline">
          {labels.formatAmount(step.productId, step.productAmount)}
        </Text>
      }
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
  readiness: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  fill: { flex: 1 },
});
