import {
  createPurposes,
  findAnyKind,
  getGatherAmounts,
  type Plan,
  type Suggestion,
} from '@village-planner/catalog/planner';
import { getRemaining } from '@village-planner/domain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { View } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, Row, spacing, Text } from '../../ui/index.ts';
import { getMaterialSubject } from '../jobs/job-subjects.ts';
import { JobShares } from '../jobs/JobShares.tsx';
import { useSaveChange } from '../undo/use-save-change.ts';
import { useCurrentPlan, usePlanScreen } from './plan-context.ts';
import { useItemNotes } from './use-item-notes.ts';
import { useListNames } from './use-list-names.ts';
import { useMaterialHints } from './use-material-hints.ts';

export function DetailText({ children }: { children: string }) {
  return (
    children !== '' && (
      <Text variant="caption" color="muted">
        {children}
      </Text>
    )
  );
}

/** "3,376 spare · For Glass and White Concrete". */
function PurposeText({ itemId }: { itemId: string }) {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();
  const { plan, getPurposes } = useCurrentPlan();
  const { isGoal, goalItemIds } = getPurposes().getPurpose(itemId);
  const spareAmount = plan.spare.get(itemId) ?? 0;

  function formatGoals(): string {
    const [first = '', second] = goalItemIds.slice(0, 2).map(labels.getResourceName);
    if (second === undefined) return first;
    return goalItemIds.length === 2
      ? t('purpose.twoGoals', { first, second })
      : t('purpose.manyGoals', { first, amount: goalItemIds.length - 1 });
  }

  return (
    <DetailText>
      {joinDetails(
        isGoal && t('purpose.goal'),
        goalItemIds.length > 0 && t('purpose.ingredient', { goals: formatGoals() }),
        spareAmount > 0 && t('spare', { amount: spareAmount }),
      )}
    </DetailText>
  );
}

function OtherListsText({ itemId, otherPlan }: { itemId: string; otherPlan: Plan }) {
  const { t } = useTranslation('plan');
  const { listIds, formatShares } = useListNames(usePlanScreen().world.id);
  // This plan already counts everything spare, so the others are shown without it.
  const shares = createPurposes(otherPlan)
    .splitByList(itemId, listIds)
    .map(({ listId, requiredAmount }) => ({ listId, amount: requiredAmount }));
  return <DetailText>{t('otherLists.shares', { shares: formatShares(shares) })}</DetailText>;
}

function SuggestionRow({ suggestion, maxAmount }: { suggestion: Suggestion; maxAmount: number }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const { world, labels } = usePlanScreen();
  const saveChange = useSaveChange(world.id);
  const { habit, itemId, savedAmount, op } = suggestion;
  const setting =
    habit.kind === 'farm'
      ? t('habits.farm', { item: labels.getResourceName(habit.itemId) })
      : t(habit.kind === 'silkTouch' ? 'habits.silkTouch' : 'stonecutter.title');
  return (
    <Row
      hasChevron
      position="only"
      icon={Lightbulb}
      title={setting}
      subtitle={t('habits.offer', {
        amount: Math.min(savedAmount, maxAmount),
        item: labels.getResourceName(itemId),
      })}
      onPress={() => void saveChange({ ops: [op], description: t('habits.turnedOn', { setting }) })}
      style={styles.suggestion}
    />
  );
}

/** What a raw material is for, which lists need it, who brings it, and how to need less. */
export function MaterialDetails({ itemId }: { itemId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const { world, scope, catalog, openSheet } = usePlanScreen();
  const getNote = useItemNotes();
  const { plan, getPurposes } = useCurrentPlan();
  const { formatShares } = useListNames(world.id);
  const { suggestion, otherPlan } = useMaterialHints(itemId);
  const remaining = getRemaining(getGatherAmounts(plan, itemId));
  return (
    <View style={styles.details}>
      <PurposeText itemId={itemId} />
      {scope.listIds.length > 1 && (
        <DetailText>{formatShares(getPurposes().splitByList(itemId, scope.listIds))}</DetailText>
      )}
      {otherPlan && <OtherListsText itemId={itemId} otherPlan={otherPlan} />}
      <DetailText>{getNote(itemId)}</DetailText>
      <JobShares
        worldId={world.id}
        subject={getMaterialSubject(itemId)}
        neededAmount={remaining}
        stackSize={catalog.getStackSize(itemId)}
      />
      {findAnyKind(plan, itemId) && (
        <Button
          variant="plain"
          size="compact"
          label={t('substitute.open')}
          onPress={() => openSheet({ kind: 'substitute', resourceId: itemId })}
        />
      )}
      {suggestion && remaining > 0 && (
        <SuggestionRow suggestion={suggestion} maxAmount={remaining} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  details: { gap: spacing.xxs },
  suggestion: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.warningTint,
  },
}));
