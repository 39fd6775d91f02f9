import type { LegendListRef } from '@legendapp/list/react-native';
import { getDisplayName } from '@village-planner/catalog/items';
import { findSubstanceEntry } from '@village-planner/catalog/search';
import type { World } from '@village-planner/domain';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { findInGameName } from '../../data/catalog/in-game-name.ts';
import { useItemCatalog, useItemName } from '../../data/catalog/items.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  getRowPosition,
  Row,
  ScreenList,
  spacing,
  useColumnCount,
  type RowPosition,
} from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { describePackAndGame } from './describe-pack.ts';
import { FavoriteButton } from './FavoriteButton.tsx';

const ESTIMATED_ROW_HEIGHT = 61;
const GRID_GAPS = { gap: spacing.sm };

interface ItemContextProps {
  /** Limits Item Detail to the world's packs and game version. */
  world?: World;
  onUnstarred?: (itemId: string) => void;
}

function ItemRow({
  itemId,
  position,
  world,
  onUnstarred,
}: ItemContextProps & { itemId: string; position: RowPosition }) {
  const { t } = useTranslation('catalog');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const item = useItemCatalog()?.findItem(itemId);
  const itemName = useItemName(itemId);
  const substance = item ? undefined : findSubstanceEntry(itemId);
  const resource = item ?? substance;
  const gameVersion = world?.gameVersion ?? resource?.gameVersions.at(-1) ?? '';
  const source = resource
    ? describePackAndGame(resource.packId, gameVersion, language)
    : t('unknownItem');
  const gameName = findInGameName(resource, language);
  const params = { itemId, ...(world && { worldId: world.id }) };

  return (
    <Row
      testID="item-row"
      position={position}
      style={styles.row}
      leading={<ResourceSlot resourceId={itemId} />}
      title={substance ? getDisplayName(substance, language) : itemName}
      subtitle={gameName ? `${gameName}\n${source}` : source}
      onPress={() => navigation.navigate('ItemDetail', params)}
      action={!substance && <FavoriteButton itemId={itemId} onUnstarred={onUnstarred} />}
    />
  );
}

interface ItemListProps extends ItemContextProps {
  items: readonly { id: string }[];
  ref?: Ref<LegendListRef>;
}

/** Items that can be opened and starred: one group in a narrow window, a grid in a wide one. */
export function ItemList({ items, ref, world, onUnstarred }: ItemListProps) {
  const columnCount = useColumnCount();
  const isGrid = columnCount > 1;

  function renderItem({ item, index }: { item: { id: string }; index: number }) {
    const position = isGrid ? 'only' : getRowPosition(index, items.length);
    return <ItemRow itemId={item.id} position={position} world={world} onUnstarred={onUnstarred} />;
  }

  return (
    <ScreenList
      key={columnCount}
      ref={ref}
      recycleItems
      data={items}
      keyExtractor={({ id }) => id}
      extraData={renderItem}
      numColumns={columnCount}
      columnWrapperStyle={isGrid ? GRID_GAPS : undefined}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 } });
