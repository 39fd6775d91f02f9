import { isItemId, type IngredientTotals, type InputTotal } from '@village-planner/catalog/recipes';
import { LIMITS, type World } from '@village-planner/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { RowGroup, Text } from '../../ui/index.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { AlternativesSheet } from './AlternativesSheet.tsx';
import type { IngredientRequest } from './ingredient-requests.ts';
import type { RecipeView } from './recipe-view.ts';
import { ResourceRow } from './ResourceRow.tsx';

interface IngredientPreviewProps {
  view: RecipeView;
  totals: IngredientTotals;
  world: World | undefined;
  requests: readonly IngredientRequest[];
  onChoose: (ingredientKey: string, memberId: string) => void;
}

export function IngredientPreview({
  view,
  totals,
  world,
  requests,
  onChoose,
}: IngredientPreviewProps) {
  const { t } = useTranslation('itemDetail');
  const { formatStacks } = useFormatters();
  const [editedTotal, setEditedTotal] = useState<InputTotal>();

  function describeMerge(itemId: string): string | undefined {
    const request = requests.find((candidate) => candidate.itemId === itemId);
    if (!request || request.currentTarget === 0) return undefined;
    const current = request.currentTarget;
    const total = current + request.amount;
    return total === current || total > LIMITS.amount
      ? t('add.listed', { current })
      : t('add.merged', { current, total });
  }

  function renderItem(total: InputTotal, index: number) {
    const { input, resourceId, amount } = total;
    const alternativeCount = input.ingredient.members.length - 1;
    return (
      <ResourceRow
        key={index}
        view={view}
        resourceId={resourceId}
        amount={amount}
        details={[
          input.variant && view.labels.translateName(input.variant),
          input.isKept
            ? t('recipe.kept')
            : formatStacks(amount, view.items.getStackSize(resourceId)),
          describeMerge(resourceId),
        ]}
        alternativesHint={alternativeCount > 0 && t('add.change', { count: alternativeCount })}
        badge={
          world && (
            <AvailabilityBadge availability={view.items.getAvailability(resourceId, world)} />
          )
        }
        onPress={alternativeCount > 0 ? () => setEditedTotal(total) : undefined}
      />
    );
  }

  const renderSubstance = ({ input, resourceId, amount }: InputTotal, index: number) => (
    <ResourceRow
      key={index}
      view={view}
      resourceId={resourceId}
      amount={amount}
      details={[input.variant && view.labels.translateName(input.variant)]}
    />
  );

  const isItem = (total: InputTotal) => isItemId(total.resourceId);
  const sections = [
    { title: t('add.items'), rows: totals.inputTotals.filter(isItem).map(renderItem) },
    {
      title: t('add.substances'),
      rows: totals.inputTotals.filter((total) => !isItem(total)).map(renderSubstance),
    },
  ];

  return (
    <>
      {sections
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, rows }) => (
          <View key={title} role="group" aria-label={title}>
            <Text variant="label" color="muted">
              {title}
            </Text>
            <RowGroup>{rows}</RowGroup>
          </View>
        ))}
      {editedTotal && (
        <AlternativesSheet
          view={view}
          memberIds={editedTotal.input.ingredient.members}
          selectedId={editedTotal.resourceId}
          onSelect={(memberId) => onChoose(editedTotal.input.ingredient.key, memberId)}
          onClose={() => setEditedTotal(undefined)}
        />
      )}
    </>
  );
}
