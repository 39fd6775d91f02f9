import { BASIC_STATION_IDS, listStations, type Station } from '@village-planner/catalog/planner';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  ActionMenu,
  Checkbox,
  ItemSlot,
  Row,
  RowGroup,
  Sheet,
  sizes,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useChoices } from '../habits/use-choices.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { useListNames } from './use-list-names.ts';

function StationRow({ station, onAdd }: { station: Station; onAdd: () => void }) {
  const { t } = useTranslation('plan');
  const { world, labels } = usePlanScreen();
  const { choices, saveStation } = useChoices(world.id);
  const { itemId, count, status, missingCount } = station;
  const name = labels.getResourceName(itemId);
  const isHeld = status === 'owned' && !choices.ownedStationIds.has(itemId);
  const addLabel = t('stations.add', { amount: missingCount });
  const addButton = (
    <Touchable aria-label={`${addLabel}, ${name}`} onPress={onAdd} style={styles.addButton}>
      <Text variant="label" color="accent">
        {addLabel}
      </Text>
    </Touchable>
  );
  return (
    <Row
      testID="plan-station"
      title={name}
      subtitle={
        status === 'missing'
          ? addButton
          : joinDetails(count > 1 && labels.formatAmount(itemId, count), t(`stations.${status}`))
      }
      leading={<ItemSlot itemId={itemId} />}
      action={
        <Checkbox
          label={t('stations.have', { item: name })}
          isChecked={status === 'owned'}
          disabled={isHeld}
          onChange={(isOwned) => void saveStation(itemId, name, isOwned)}
        />
      }
    />
  );
}

/** The stations that the plan needs: tick one that the world has, or add a missing one to a list. */
export function StationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('plan');
  const { scope, labels } = usePlanScreen();
  const saveChange = useSaveChange(scope.worldId);
  const { getListName } = useListNames(scope.worldId);
  const stations = listStations(usePlan()).filter(
    ({ itemId }) => !BASIC_STATION_IDS.includes(itemId),
  );
  const [pendingStation, setPendingStation] = useState<Station | null>(null);
  const onlyListId = scope.listIds.length === 1 ? scope.listIds[0] : undefined;

  function addStation({ itemId, missingCount: amount }: Station, listId: string): void {
    const description = t('stations.added', {
      amount,
      item: labels.getResourceName(itemId),
      list: getListName(listId),
    });
    void saveChange(
      { ops: [{ kind: 'line.add', args: { listId, itemId, amount } }], description },
      { changeKind: 'request' },
    );
  }

  return (
    <Sheet title={t('stations.title')} subtitle={t('stations.hint')} onClose={onClose}>
      {stations.length === 0 && <Text color="muted">{t('stations.none')}</Text>}
      <RowGroup>
        {stations.map((station) => (
          <StationRow
            key={station.itemId}
            station={station}
            onAdd={() =>
              onlyListId ? addStation(station, onlyListId) : setPendingStation(station)
            }
          />
        ))}
      </RowGroup>
      {pendingStation && (
        <ActionMenu
          title={t('stations.addTo', { item: labels.getResourceName(pendingStation.itemId) })}
          actions={scope.listIds.map((listId) => ({
            label: getListName(listId),
            icon: ListPlus,
            onPress: () => addStation(pendingStation, listId),
          }))}
          onClose={() => setPendingStation(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As high as the caption that replaces it, so that a tick moves no row.
  addButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -13,
    paddingVertical: 12,
  },
});
