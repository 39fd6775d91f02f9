import type { LegendListRef } from '@legendapp/list/react-native';
import { isCustomItemId } from '@village-planner/catalog/items';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { LoadingState, SectionLabel, SheetList } from '../../ui/index.ts';
import { ITEM_CHOICE_ROW_HEIGHT, ItemChoiceRow } from './ItemChoiceRow.tsx';

interface ItemChoiceListProps {
  /** Undefined while the catalog loads. A custom item in the last position is offered as new. */
  itemIds: string[] | undefined;
  /** The heading of each item that starts a section. */
  headingsByItemId?: ReadonlyMap<string, string>;
  onPick: (itemId: string) => void;
  /** Shown above the choices. */
  children?: ReactNode;
}

function scrollToTop(list: LegendListRef | null): void {
  if (list?.getState().scroll) void list.scrollToOffset({ offset: 0, animated: false });
}

export function ItemChoiceList({
  itemIds,
  headingsByItemId,
  onPick,
  children,
}: ItemChoiceListProps) {
  const { t } = useTranslation('lists');
  const listRef = useRef<LegendListRef>(null);
  useEffect(() => scrollToTop(listRef.current), [itemIds]);
  if (!itemIds) return <LoadingState />;

  const pickItem = (itemId: string) => {
    scrollToTop(listRef.current);
    onPick(itemId);
  };
  const isNewItem = (itemId: string) => isCustomItemId(itemId) && itemId === itemIds.at(-1);
  const renderChoice = ({ item: itemId }: { item: string }) => {
    const heading = headingsByItemId?.get(itemId);
    return (
      <>
        {heading ? <SectionLabel>{heading}</SectionLabel> : null}
        <ItemChoiceRow itemId={itemId} isNew={isNewItem(itemId)} onPick={pickItem} />
      </>
    );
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
          {itemIds.every(isNewItem) && <SectionLabel>{t('request.noMatch')}</SectionLabel>}
        </View>
      }
      extraData={renderChoice}
      renderItem={renderChoice}
    />
  );
}
