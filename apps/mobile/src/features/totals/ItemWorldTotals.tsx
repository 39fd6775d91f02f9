import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeItemLines } from '../../data/store/queries/lines.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { useTranslation, joinDetails } from '../../i18n/index.ts';
import { Row, RowGroup } from '../../ui/index.ts';
import { useAmountTexts } from '../log/use-amount-texts.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { sumLinesByItem } from './item-totals.ts';
import { RemainingAmount } from './RemainingAmount.tsx';

/** What a world has and still needs of one item. Empty when no list asks for the item. */
export function ItemWorldTotals({ worldId, itemId }: { worldId: string; itemId: string }) {
  const { t } = useTranslation('totals');
  const { formatFraction, formatStatus } = useAmountTexts();
  const navigation = useAppNavigation();
  const lists = useQuery(observeLists, worldId);
  const lines = useQuery(observeItemLines, worldId, itemId) ?? [];
  const [total] = sumLinesByItem(lines);
  if (!total) return null;
  return (
    <RowGroup testID="item-world-totals">
      <Row
        title={t('inThisWorld')}
        subtitle={t('held', { have: total.have, target: total.target })}
        trailing={<RemainingAmount remaining={total.remaining} />}
      />
      {lines.map((line) => (
        <Row
          key={line.id}
          hasChevron
          title={lists?.find(({ id }) => id === line.listId)?.name ?? ''}
          subtitle={joinDetails(formatFraction(line), formatStatus(line))}
          onPress={() => navigation.push('ListDetail', { worldId, listId: line.listId })}
        />
      ))}
    </RowGroup>
  );
}
