import { BASIC_STATION_IDS, createSilkTouchChoice } from '@village-planner/catalog/planner';
import type { World } from '@village-planner/domain';
import { useState } from 'react';
import { useRecipeBook } from '../../data/catalog/recipes.ts';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { useTranslation } from '../../i18n/index.ts';
import { ItemSlot, Row, RowGroup, SwitchRow } from '../../ui/index.ts';
import { FarmSheet, OwnedStationSheet } from './HabitSheets.tsx';
import { createChoiceOp, useChoices } from './use-choices.ts';
import { WoodRow } from './WoodRow.tsx';

/** The synced settings that change every plan of a world. */
export function HowWePlay({ world }: { world: World }) {
  const { t } = useTranslation('plan');
  const book = useRecipeBook(world);
  const labels = useResourceLabels(book);
  const { choices, saveSwitch } = useChoices(world.id);
  const [sheet, setSheet] = useState<'farms' | 'stations' | null>(null);

  const closeSheet = () => setSheet(null);
  const joinNames = (itemIds: readonly string[]) => itemIds.map(labels.getResourceName).join(', ');
  const stationIds = [...choices.ownedStationIds].filter((id) => !BASIC_STATION_IDS.includes(id));
  const saveSilkTouch = (isOn: boolean) =>
    void saveSwitch(createChoiceOp(createSilkTouchChoice(isOn)), t('habits.silkTouch'), isOn);
  const saveStonecutter = (isOn: boolean) =>
    void saveSwitch(
      { kind: 'world.update', args: { preferStonecutter: isOn } },
      t('stonecutter.title'),
      isOn,
    );

  return (
    <RowGroup>
      <SwitchRow
        title={t('habits.silkTouch')}
        subtitle={t('habits.silkTouchHint')}
        leading={<ItemSlot itemId="minecraft:diamond_pickaxe" />}
        isChecked={choices.hasSilkTouch}
        onChange={saveSilkTouch}
      />
      <SwitchRow
        title={t('stonecutter.title')}
        subtitle={t('stonecutter.subtitle')}
        leading={<ItemSlot itemId="minecraft:stonecutter" />}
        isChecked={world.preferStonecutter}
        onChange={saveStonecutter}
      />
      <Row
        hasChevron
        title={t('habits.farms')}
        subtitle={joinNames([...choices.farmedItemIds]) || t('habits.farmsHint')}
        leading={<ItemSlot itemId="minecraft:hopper" />}
        onPress={() => setSheet('farms')}
      />
      <Row
        hasChevron
        title={t('stations.title')}
        subtitle={joinNames(stationIds) || t('stations.hint')}
        leading={<ItemSlot itemId="minecraft:blast_furnace" />}
        onPress={() => setSheet('stations')}
      />
      <WoodRow worldId={world.id} book={book} />
      {book && sheet === 'farms' && <FarmSheet world={world} book={book} onClose={closeSheet} />}
      {book && sheet === 'stations' && (
        <OwnedStationSheet world={world} book={book} onClose={closeSheet} />
      )}
    </RowGroup>
  );
}
