import type { LegendListRef } from '@legendapp/list/react-native';
import { isCustomItemId } from '@village-planner/catalog/items';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { LoadingState, SectionLabel, SheetList } from '../../ui/index.ts';
import { ITEM_CHOICE_ROW_HEIGHT, ItemChoiceRow } from './ItemChoiceRow.tsx';

interface ItemChoiceListProps {
  /** Undefined while the catalog loads. */
  itemIds: string[] | undefined;
  onPick: (itemId: string) => void;
  /** Shown above the choices. */
  children?: ReactNode;
}

function scrollToTop(list: LegendListRef | null): void {
  if (list?.getState().scroll) void list.scrollToOffset({ offset: 0, animated: false });
}

export function ItemChoiceList({ itemIds, onPick, children }: ItemChoiceListProps) {
  const { t } = useTranslation('lists');
  const listRef = useRef<LegendListRef>(null);
  useEffect(() => scrollToTop(listRef.current), [itemIds]);
  if (!itemIds) return <LoadingState />;

  const pickItem = (itemId: string) => {
    scrollToTop(listRef.current);
    onPick(itemId);
  };
  return (
    <SheetList
      ref={listRef}
      recycleItems
      maintainVisibleContentPosition={false}
      data={itemIds}
      keyExtractor={(itemId) => itemId}
      estimatedItemSize={ITEM_CHOICE_ROW_HEIGHT}
      ListHeaderComponent={
        <View>
          {children}
          {itemIds.every(isCustomItemId) && <SectionLabel>{t('request.noMatch')}</SectionLabel>}
        </View>
      }
      renderItem={({ item: itemId }) => <ItemChoiceRow itemId={itemId} onPick={pickItem} />}
    />
  );
}
