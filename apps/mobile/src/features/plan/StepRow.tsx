import { describeStep, findStep } from '@village-planner/catalog/planner';
import { isItemId, type Recipe } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Badge, Button, sizes, Text, useSubmit } from '../../ui/index.ts';
import { ControlsLayout } from '../log/ControlsLayout.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { AmountPill, PlanCard } from './PlanCard.tsx';
import { PlanQuickButtons } from './PlanQuickButtons.tsx';
import { StepResources } from './StepResources.tsx';

function ReadinessBadge({ runCount, readyRunCount }: { runCount: number; readyRunCount: number }) {
  const { t } = useTranslation('plan');
  if (runCount === 0) return <Badge tone="accent" label={t('step.done')} />;
  if (readyRunCount === runCount) return <Badge tone="accent" label={t('step.ready')} />;
  if (readyRunCount === 0) return <Badge label={t('step.waiting')} />;
  return <Badge tone="warning" label={t('step.partlyReady', { count: readyRunCount })} />;
}

function LogReadyButton({ itemId, amount }: { itemId: string; amount: number }) {
  const { t } = useTranslation('plan');
  const { labels, logAmount } = usePlanScreen();
  // The first tap uses the stock up, so the second tap of a double tap must not log it again.
  const { submit } = useSubmit(
    () => logAmount({ kind: 'step', itemId }, { mode: 'collected', amount }),
    () => undefined,
  );
  const label = t('step.logReady', { amount });
  return (
    <Button
      variant="plain"
      size="compact"
      label={label}
      aria-label={`${label}, ${labels.getResourceName(itemId)}`}
      onPress={submit}
    />
  );
}

interface StepControlsProps {
  itemId: string;
  runCount: number;
  readyRunCount: number;
  readyAmount: number;
}

function StepControls({ itemId, runCount, readyRunCount, readyAmount }: StepControlsProps) {
  const { isCompact } = usePlanScreen();
  return (
    <View>
      <ControlsLayout
        progress={
          <View style={styles.readiness}>
            <View style={styles.fill}>
              <ReadinessBadge runCount={runCount} readyRunCount={readyRunCount} />
            </View>
            {readyAmount > 0 && <LogReadyButton itemId={itemId} amount={readyAmount} />}
          </View>
        }
        buttons={
          !isCompact && <PlanQuickButtons kind="step" itemId={itemId} isComplete={runCount === 0} />
        }
      />
    </View>
  );
}

export function StepRow({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation('plan');
  const { labels, openAmountSheet } = usePlanScreen();
  const plan = usePlan();
  const step = findStep(plan, recipe);
  // After a choice, the list renders a row once more before it receives the new rows.
  if (!step) return null;

  const { productId, productAmount, runCount } = step;
  const details = describeStep(plan, step);
  const { readyRunCount, readyAmount } = details;
  const isItem = isItemId(productId);
  const note = joinDetails(
    ...recipe.requirements.map(labels.translateName),
    details.refillsContainers && t('step.refills'),
    !isItem && t('step.substance'),
  );
  const amount = isItem ? (
    <AmountPill
      amount={productAmount}
      meaning="toCraft"
      itemName={labels.getResourceName(productId)}
      onPress={() => openAmountSheet({ kind: 'step', itemId: productId })}
    />
  ) : (
    <Text isTabular variant="headline">
      {labels.formatAmount(productId, productAmount)}
    </Text>
  );

  return (
    <PlanCard
      testID="plan-step"
      resourceId={productId}
      caption={t(details.hasChanceYield && runCount > 0 ? 'step.aboutRuns' : 'step.runs', {
        count: runCount,
      })}
      amount={amount}
    >
      <StepResources details={details} />
      {note !== '' && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      {isItem ? (
        <StepControls
          itemId={productId}
          runCount={runCount}
          readyRunCount={readyRunCount}
          readyAmount={readyAmount}
        />
      ) : (
        <ReadinessBadge runCount={runCount} readyRunCount={readyRunCount} />
      )}
    </PlanCard>
  );
}

const styles = StyleSheet.create({
  readiness: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  fill: { flex: 1 },
});
