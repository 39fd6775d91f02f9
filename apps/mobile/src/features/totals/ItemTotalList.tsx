import Blocks from 'lucide-react-native/icons/blocks';
import { useItemCatalog, useItemName } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorldLines } from '../../data/store/queries/lines.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  EmptyState,
  getRowPosition,
  ItemSlot,
  LoadingState,
  Row,
  ScreenList,
  type RowPosition,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { sumLinesByItem, type ItemTotal } from './item-totals.ts';
import { RemainingAmount } from './RemainingAmount.tsx';

const ROW_HEIGHT = 61;

function ItemTotalRow({
  worldId,
  total,
  position,
}: {
  worldId: string;
  total: ItemTotal;
  position: RowPosition;
}) {
  const { t } = useTranslation('totals');
  const navigation = useAppNavigation();
  const { itemId, have, target, remaining, listCount } = total;
  const name = useItemName(itemId);
  const item = useItemCatalog()?.findItem(itemId);
  return (
    <Row
      testID="item-total"
      position={position}
      title={name}
      subtitle={joinDetails(
        t('held', { have, target }),
        listCount > 1 && t('listCount', { count: listCount }),
      )}
      leading={<ItemSlot itemId={itemId} />}
      trailing={<RemainingAmount remaining={remaining} />}
      onPress={item && (() => navigation.push('ItemDetail', { itemId, worldId }))}
    />
  );
}

export function ItemTotalList({ worldId }: { worldId: string }) {
  const { t } = useTranslation('totals');
  const catalog = useItemCatalog();
  const lines = useQuery(observeWorldLines, worldId);
  if (!lines || !catalog) return <LoadingState />;
  if (lines.length === 0)
    return <EmptyState icon={Blocks} title={t('noItems.title')} message={t('noItems.message')} />;
  const totals = sumLinesByItem(lines);
  return (
    <ScreenList
      recycleItems
      data={totals}
      keyExtractor={({ itemId }) => itemId}
      estimatedItemSize={ROW_HEIGHT}
      renderItem={({ item: total, index }) => (
        <ItemTotalRow
          worldId={worldId}
          total={total}
          position={getRowPosition(index, totals.length)}
        />
      )}
    />
  );
}
