import { useItemCatalog } from '../../data/catalog/items.ts';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Button, ItemSlot, Row, RowGroup, Sheet, Text, useSubmit } from '../../ui/index.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { ListPicker } from './ListPicker.tsx';
import { listRequiredPackIds } from './required-packs.ts';
import { useListPicker, type ItemRequest } from './use-list-picker.ts';

interface AddItemsSheetProps {
  items: readonly ItemRequest[];
  /** Omitted: the player picks the world too. */
  worldId?: string;
  onClose: () => void;
  /** Called instead of `onClose` once the items are in the list. */
  onAdded?: () => void;
}

export function AddItemsSheet({ items, worldId, onClose, onAdded }: AddItemsSheetProps) {
  const { t } = useTranslation('lists');
  const { formatNumber } = useFormatters();
  const language = useLanguage();
  const catalog = useItemCatalog();
  const picker = useListPicker(worldId);
  const { world } = picker;
  const { submit } = useSubmit(() => picker.addItems(items, 'request'), onAdded ?? onClose);
  return (
    <Sheet
      title={t('picker.title')}
      footer={
        <Button
          label={t('request.submit', { count: items.length })}
          disabled={!world}
          onPress={submit}
        />
      }
      onClose={onClose}
    >
      <RowGroup>
        {items.map(({ itemId, amount, iconItemId }) => (
          <Row
            key={itemId}
            title={catalog?.getName(itemId, language) ?? ''}
            subtitle={
              catalog &&
              world && <AvailabilityBadge availability={catalog.getAvailability(itemId, world)} />
            }
            leading={<ItemSlot itemId={iconItemId ?? itemId} />}
            trailing={<Text variant="number">×{formatNumber(amount)}</Text>}
          />
        ))}
      </RowGroup>
      <ListPicker picker={picker} newWorldPresets={{ enabledPacks: listRequiredPackIds(items) }} />
    </Sheet>
  );
}
