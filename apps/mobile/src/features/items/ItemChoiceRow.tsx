import { findPackOfItem, getDisplayName, isCustomItemId } from '@village-planner/catalog/items';
import { findInGameName } from '../../data/catalog/in-game-name.ts';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import { ItemSlot, Row } from '../../ui/index.ts';

export const ITEM_CHOICE_ROW_HEIGHT = 61;

interface ItemChoiceRowProps {
  itemId: string;
  /** Whether picking the row creates a custom item. */
  isNew?: boolean;
  onPick: (itemId: string) => void;
}

export function ItemChoiceRow({ itemId, isNew = false, onPick }: ItemChoiceRowProps) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const catalog = useItemCatalog();
  const name = catalog?.getName(itemId, language) ?? '';
  const pack = findPackOfItem(itemId);
  const isCustom = isCustomItemId(itemId);
  return (
    <Row
      testID="item-choice"
      title={isNew ? t('request.custom', { name }) : name}
      subtitle={
        isCustom
          ? t(isNew ? 'request.customHint' : 'availability.custom')
          : joinDetails(
              findInGameName(catalog?.findItem(itemId), language),
              pack && getDisplayName(pack, language),
            )
      }
      leading={<ItemSlot itemId={itemId} />}
      onPress={() => onPick(itemId)}
    />
  );
}
