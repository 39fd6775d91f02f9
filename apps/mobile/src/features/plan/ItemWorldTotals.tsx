import { createPurposes, type Plan } from '@village-planner/catalog/planner';
import { getSurplus } from '@village-planner/domain';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeItemLines } from '../../data/store/queries/lines.ts';
import { observeStorageItems } from '../../data/store/queries/storage.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup, Text } from '../../ui/index.ts';
import { useAmountTexts } from '../log/use-amount-texts.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useListNames } from './use-list-names.ts';
import { useVillagePlan } from './use-plan-progress.ts';

interface Need {
  kind: 'toGather' | 'toCraft';
  amount: number;
}

/** What the village still has to gather or make of the item, for its lines and for recipes. */
function getNeed({ materials, steps }: Plan, itemId: string): Need {
  const material = materials.find(({ resourceId }) => resourceId === itemId);
  if (material && material.amount > 0) return { kind: 'toGather', amount: material.amount };
  const itemSteps = steps.filter(({ productId }) => productId === itemId);
  return { kind: 'toCraft', amount: itemSteps.reduce((sum, step) => sum + step.productAmount, 0) };
}

function NeededAmount({ kind, amount }: Need) {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  if (amount === 0)
    return (
      <Text variant="label" color="accent">
        {t('totals.enough')}
      </Text>
    );
  return (
    <View>
      <Text variant="number" align="right" maxFontSizeMultiplier={1.4}>
        {formatNumber(amount)}
      </Text>
      <Text variant="caption" color="muted" align="right" maxFontSizeMultiplier={1.4}>
        {t(`totals.${kind}`)}
      </Text>
    </View>
  );
}

/** What a world holds and still needs of one item. Empty when it neither holds nor needs any. */
export function ItemWorldTotals({ worldId, itemId }: { worldId: string; itemId: string }) {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const { formatFraction, formatStatus } = useAmountTexts();
  const navigation = useAppNavigation();
  const plan = useVillagePlan(worldId);
  const { listIds, getListName } = useListNames(worldId);
  const lines = useQuery(observeItemLines, worldId, itemId) ?? [];
  const storedAmount =
    useQuery(observeStorageItems, worldId)?.find((item) => item.itemId === itemId)?.have ?? 0;

  // What an archived list was given is part of its building.
  const heldAmount = lines.reduce(
    (sum, line) => sum + (listIds.includes(line.listId) ? line.have : getSurplus(line)),
    storedAmount,
  );
  const need = plan && getNeed(plan, itemId);
  const shares = plan ? createPurposes(plan).splitByList(itemId, listIds) : [];
  const listRows = listIds.flatMap((listId) => {
    const line = lines.find((candidate) => candidate.listId === listId);
    const amount = shares.find((share) => share.listId === listId)?.amount ?? 0;
    const subtitle = joinDetails(
      line && formatFraction(line),
      line && formatStatus(line),
      amount > 0 && t('progress.left', { load: formatNumber(amount) }),
    );
    return subtitle === ''
      ? []
      : { listId, subtitle, view: line ? ('list' as const) : ('gather' as const) };
  });
  if (heldAmount === 0 && listRows.length === 0 && !need?.amount) return null;

  return (
    <RowGroup testID="item-world-totals">
      <Row
        title={t('totals.title')}
        subtitle={t('totals.held', { amount: heldAmount })}
        trailing={need && <NeededAmount {...need} />}
      />
      {storedAmount > 0 && (
        <Row
          hasChevron
          title={t('totals.storage')}
          subtitle={formatNumber(storedAmount)}
          onPress={() => navigation.push('Storage', { worldId })}
        />
      )}
      {listRows.map(({ listId, subtitle, view }) => (
        <Row
          key={listId}
          hasChevron
          title={getListName(listId)}
          subtitle={subtitle}
          onPress={() => navigation.push('ListDetail', { worldId, listId, view })}
        />
      ))}
    </RowGroup>
  );
}
