import type {
  LocalizedName,
  RecipeInput,
  RecipeOutput,
  RecipeSequence,
} from '@village-planner/catalog/recipes';
import { useState } from 'react';
import { View } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, Heading, ItemIcon, radii, spacing, Text } from '../../ui/index.ts';
import type { RecipeView } from './recipe-view.ts';
import { ResourceRow } from './ResourceRow.tsx';
import { useChanceFormatter } from './use-chance-formatter.ts';

const MAX_EXPANDED_OUTPUT_COUNT = 4;

interface RecipeStepsProps {
  view: RecipeView;
  inputs: readonly RecipeInput[];
  sequence: RecipeSequence;
}

export function RecipeSteps({ view: { labels }, inputs, sequence }: RecipeStepsProps) {
  const { t } = useTranslation('itemDetail');
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Heading level={3} variant="label">
        {t('recipe.loops', { count: sequence.loopCount })}
      </Heading>
      {sequence.steps.map(({ process, input }, index) => {
        const resourceId = input && inputs[input.index]?.ingredient.members[0];
        return (
          <View key={index} style={styles.step}>
            <ItemIcon itemId={process.iconItemId} size={24} />
            <Text variant="caption" style={styles.stepText}>
              {joinDetails(
                t('recipe.step', { number: index + 1, process: labels.translateName(process) }),
                resourceId &&
                  `${labels.getResourceName(resourceId)} ${labels.formatAmount(resourceId, input.amount)}`,
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface RecipeRequirementsProps {
  view: RecipeView;
  requirements: readonly LocalizedName[];
}

export function RecipeRequirements({ view: { labels }, requirements }: RecipeRequirementsProps) {
  const { t } = useTranslation('itemDetail');
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Heading level={3} variant="label">
        {t('recipe.requirements')}
      </Heading>
      {requirements.map((requirement) => {
        const gameName = labels.findGameName(requirement);
        return (
          <View key={requirement.nameEn}>
            <Text variant="caption">{labels.translateName(requirement)}</Text>
            {gameName && (
              <Text variant="caption" color="muted">
                {gameName}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface RecipeOutputsProps {
  view: RecipeView;
  outputs: readonly RecipeOutput[];
}

export function RecipeOutputs({ view, outputs }: RecipeOutputsProps) {
  const { t } = useTranslation('itemDetail');
  const styles = useStyles();
  const formatChance = useChanceFormatter();
  const [hasRequestedAll, setHasRequestedAll] = useState(false);
  const isExpanded = hasRequestedAll || outputs.length <= MAX_EXPANDED_OUTPUT_COUNT;
  const visibleOutputs = outputs.filter(
    ({ resourceId }, index) => isExpanded || index === 0 || resourceId === view.pageResourceId,
  );
  return (
    <>
      <Heading level={3} variant="label" color="muted" style={styles.outputsTitle}>
        {t('recipe.outputs')}
      </Heading>
      {visibleOutputs.map(({ resourceId, amount, chance, variant }, index) => {
        const percent = formatChance(chance);
        return (
          <ResourceRow
            key={index}
            view={view}
            resourceId={resourceId}
            amount={amount}
            details={[
              variant && view.labels.translateName(variant),
              percent && t('recipe.chance', { percent }),
            ]}
            onPress={() => view.openResource(resourceId)}
          />
        );
      })}
      {!isExpanded && (
        <Button
          variant="plain"
          size="compact"
          label={t('recipe.showOutputs', { total: outputs.length })}
          onPress={() => setHasRequestedAll(true)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    margin: spacing.md,
    marginTop: 0,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepText: { flex: 1 },
  outputsTitle: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
