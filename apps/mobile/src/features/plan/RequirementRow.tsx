import { getGatherAmounts } from '@village-planner/catalog/planner';
import { getRemaining } from '@village-planner/domain';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatters } from '../../i18n/index.ts';
import { ProgressBar, spacing, Text } from '../../ui/index.ts';
import { ControlsLayout } from '../log/ControlsLayout.tsx';
import { useAmountTexts } from '../log/use-amount-texts.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import type { RequirementKind } from './plan-rows.ts';
import { AmountPill, PlanCard } from './PlanCard.tsx';
import { PlanQuickButtons } from './PlanQuickButtons.tsx';
import { usePurposeText } from './use-purpose-text.ts';

interface RequirementRowProps {
  kind: RequirementKind;
  itemId: string;
}

interface RequirementCardProps extends RequirementRowProps {
  have: number;
  target: number;
  purpose: string;
}

function RequirementCard({ kind, itemId, have, target, purpose }: RequirementCardProps) {
  const { formatStacks } = useFormatters();
  const { formatStatus } = useAmountTexts();
  const { catalog, labels, isCompact, logAmount, openAmountSheet } = usePlanScreen();
  const name = labels.getResourceName(itemId);
  const remaining = getRemaining({ have, target });
  const stacks = formatStacks(remaining, catalog.getStackSize(itemId));
  return (
    <PlanCard
      testID={`plan-${kind}`}
      resourceId={itemId}
      caption={isCompact ? joinDetails(stacks, purpose) : purpose}
      amount={
        <AmountPill amount={remaining} itemName={name} onPress={() => openAmountSheet(itemId)} />
      }
    >
      {!isCompact && (
        <ControlsLayout
          progress={
            <View style={styles.progress}>
              <Text variant="label" color={remaining > 0 ? 'text' : 'accent'}>
                {stacks ?? formatStatus({ have, target })}
              </Text>
              <ProgressBar fraction={remaining > 0 ? have / target : 1} />
            </View>
          }
          buttons={
            <PlanQuickButtons
              itemId={itemId}
              isComplete={remaining === 0}
              onLog={(entry) => void logAmount(itemId, entry)}
            />
          }
        />
      )}
    </PlanCard>
  );
}

/** Reduces the plan to primitive props, so that an entry renders only the cards that it changes. */
export function RequirementRow({ kind, itemId }: RequirementRowProps) {
  const plan = usePlan();
  const purpose = usePurposeText(itemId);
  const { have, target } = getGatherAmounts(plan, itemId);
  return (
    <RequirementCard kind={kind} itemId={itemId} have={have} target={target} purpose={purpose} />
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
