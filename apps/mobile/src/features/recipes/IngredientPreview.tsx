import { isItemId, type IngredientTotals, type InputTotal } from '@village-planner/catalog/recipes';
import { type World } from '@village-planner/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLines } from '../../data/store/queries/lines.ts';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { RowGroup, Text } from '../../ui/index.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { AlternativesSheet } from './AlternativesSheet.tsx';
import type { RecipeView } from './recipe-view.ts';
import { ResourceRow } from './ResourceRow.tsx';

interface IngredientPreviewProps {
  view: RecipeView;
  totals: IngredientTotals;
  world: World | undefined;
  /** Undefined: a new list. */
  listId: string | undefined;
  onChoose: (ingredientKey: string, memberId: string) => void;
}

export function IngredientPreview({
  view,
  totals,
  world,
  listId,
  onChoose,
}: IngredientPreviewProps) {
  const { t } = useTranslation('itemDetail');
  const { formatStacks } = useFormatters();
  const lines = useQuery(observeMaterialLines, listId ?? '');
  const [editedTotal, setEditedTotal] = useState<InputTotal>();

  function describeMerge(itemId: string): string | undefined {
    const line = lines?.find((candidate) => candidate.itemId === itemId);
    if (!line) return undefined;
    const total = line.target + (totals.countByItemId.get(itemId) ?? 0);
    return t('add.merged', { current: line.target, total });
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
