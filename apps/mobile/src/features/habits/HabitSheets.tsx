import { BASIC_STATION_IDS } from '@village-planner/catalog/planner';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import type { World } from '@village-planner/domain';
import { useState } from 'react';
import { useItemSearch } from '../../data/catalog/search.ts';
import { useTranslation } from '../../i18n/index.ts';
import { SearchField, Sheet, Text } from '../../ui/index.ts';
import { ItemChecklist } from './ItemChecklist.tsx';
import { useChoices } from './use-choices.ts';

interface HabitSheetProps {
  world: World;
  book: RecipeBook;
  onClose: () => void;
}

export function FarmSheet({ world, book, onClose }: HabitSheetProps) {
  const { t } = useTranslation('plan');
  const { choices, saveFarm } = useChoices(world.id);
  // The farms are read only when the text changes, so that a tick moves no row.
  const [search, setSearch] = useState({ text: '', farmedIds: choices.farmedItemIds });
  const matches = useItemSearch(search.text, world);
  const itemIds =
    search.text.trim() === ''
      ? [...new Set([...search.farmedIds, ...book.defaults.farmItemIds])]
      : (matches ?? []).map(({ id }) => id);
  return (
    <Sheet
      variant="tall"
      title={t('habits.farms')}
      subtitle={t('habits.farmsHint')}
      onClose={onClose}
    >
      <SearchField
        label={t('habits.findFarm')}
        value={search.text}
        onChangeText={(text) => setSearch({ text, farmedIds: choices.farmedItemIds })}
      />
      {matches?.length === 0 && <Text color="muted">{t('habits.noFarmMatch')}</Text>}
      <ItemChecklist
        key={search.text}
        itemIds={itemIds}
        checkedIds={choices.farmedItemIds}
        onChange={saveFarm}
      />
    </Sheet>
  );
}

export function OwnedStationSheet({ world, book, onClose }: HabitSheetProps) {
  const { t } = useTranslation('plan');
  const { choices, saveStation } = useChoices(world.id);
  const itemIds = book.listStationIds().filter((itemId) => !BASIC_STATION_IDS.includes(itemId));
  return (
    <Sheet
      variant="tall"
      title={t('stations.title')}
      subtitle={t('stations.hint')}
      onClose={onClose}
    >
      <ItemChecklist
        itemIds={itemIds}
        checkedIds={choices.ownedStationIds}
        onChange={saveStation}
      />
    </Sheet>
  );
}
