import type { World } from '@village-planner/domain';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { SearchField, Sheet } from '../../ui/index.ts';
import { ItemChoiceList } from '../items/ItemChoiceList.tsx';
import { useItemChoices } from '../items/use-item-choices.ts';

interface HaulPickerSheetProps {
  world: World;
  /** Listed first until the player searches. */
  neededIds: readonly string[];
  onPick: (itemId: string) => void;
  onClose: () => void;
}

export function HaulPickerSheet({ world, neededIds, onPick, onClose }: HaulPickerSheetProps) {
  const { t } = useTranslation('storage');
  const [query, setQuery] = useState('');
  const choices = useItemChoices(query, world);
  return (
    <Sheet variant="tall" title={t('haul.pickerTitle')} onClose={onClose}>
      <SearchField label={t('haul.search')} value={query} onChangeText={setQuery} />
      <ItemChoiceList
        itemIds={query.trim() === '' ? [...new Set([...neededIds, ...(choices ?? [])])] : choices}
        onPick={(itemId) => {
          onClose();
          onPick(itemId);
        }}
      />
    </Sheet>
  );
}
