import { getItemPath, PACKS } from '@village-planner/catalog/items';
import { useState } from 'react';
import { ItemPacksContext } from '../../data/catalog/item-packs.ts';
import { useItemSearch } from '../../data/catalog/search.ts';
import { createIconOp } from '../../data/store/queries/custom-items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { SearchField, Sheet } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { ItemChoiceList } from './ItemChoiceList.tsx';

const ALL_PACK_IDS = PACKS.map(({ id }) => id);

function IconSearch({ onPick }: { onPick: (iconItemId: string) => void }) {
  const { t } = useTranslation('worlds');
  const [query, setQuery] = useState('');
  const items = useItemSearch(query);
  return (
    <>
      <SearchField autoFocus label={t('customIcon.search')} value={query} onChangeText={setQuery} />
      <ItemChoiceList itemIds={items?.map(({ id }) => id)} onPick={onPick} />
    </>
  );
}

interface IconSheetProps {
  /** A custom item. */
  itemId: string;
  onClose: () => void;
}

/** Searches every pack for an item whose icon a custom item can take. */
export function IconPickerSheet({
  itemId,
  onPick,
  onClose,
}: IconSheetProps & { onPick: (iconItemId: string) => void }) {
  const { t } = useTranslation('worlds');
  return (
    <Sheet
      variant="tall"
      title={t('customIcon.title')}
      subtitle={getItemPath(itemId)}
      onClose={onClose}
    >
      <ItemPacksContext value={ALL_PACK_IDS}>
        <IconSearch onPick={onPick} />
      </ItemPacksContext>
    </Sheet>
  );
}

/** Changes the icon of a custom item throughout its world. */
export function CustomIconSheet({
  worldId,
  itemId,
  onClose,
}: IconSheetProps & { worldId: string }) {
  const { t } = useTranslation('worlds');
  const saveChange = useSaveChange(worldId);

  async function saveIcon(iconItemId: string) {
    const description = t('customIcon.changed', { item: getItemPath(itemId) });
    if (await saveChange({ ops: [createIconOp(itemId, iconItemId)], description })) onClose();
  }

  return <IconPickerSheet itemId={itemId} onPick={(id) => void saveIcon(id)} onClose={onClose} />;
}
