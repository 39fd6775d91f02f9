import type { World, WorldSnapshot } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import type { Backup } from '../../data/backup/backup-file.ts';
import { restoreBackup } from '../../data/backup/backup-store.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  CheckboxRow,
  ItemSlot,
  RowGroup,
  Sheet,
  showToast,
  Text,
  useSubmit,
} from '../../ui/index.ts';
import { reportWriteFailure } from '../save/use-dispatch.ts';

interface RestoreSheetProps {
  backup: Backup;
  /** The worlds that were on the device when the backup was opened. */
  deviceWorlds: readonly World[];
  onClose: () => void;
}

export function RestoreSheet({ backup, deviceWorlds, onClose }: RestoreSheetProps) {
  const { t } = useTranslation('transfer');
  const { formatDate } = useFormatters();
  const store = useStore();
  const [isRestoring, setIsRestoring] = useState(false);

  // A restored world has a fresh id but keeps its creation time.
  const isOnDevice = ({ world }: WorldSnapshot) =>
    deviceWorlds.some(({ id, createdAt }) => id === world.id || createdAt === world.createdAt);
  const [selection, setSelection] = useState(() =>
    backup.worlds.map(({ snapshot }) => !isOnDevice(snapshot)),
  );

  function renameIfTaken(snapshot: WorldSnapshot): WorldSnapshot {
    const { world } = snapshot;
    const copyName = parseText('name', t('restore.copyName', { name: world.name }));
    const isTaken = deviceWorlds.some(({ name }) => name === world.name);
    return isTaken && copyName.ok
      ? { ...snapshot, world: { ...world, name: copyName.value } }
      : snapshot;
  }

  const selectedWorlds = backup.worlds
    .filter((_, index) => selection[index])
    .map((entry) => ({ ...entry, snapshot: renameIfTaken(entry.snapshot) }));

  function restoreSelection(): Promise<boolean> {
    setIsRestoring(true);
    return restoreBackup(store, { ...backup, worlds: selectedWorlds }).then(
      () => true,
      (error: unknown) => {
        setIsRestoring(false);
        reportWriteFailure(error);
        return false;
      },
    );
  }

  const { submit } = useSubmit(restoreSelection, () => {
    const count = selectedWorlds.length;
    showToast({
      message: count > 0 ? t('restore.restoredWorlds', { count }) : t('restore.restoredFavorites'),
    });
    onClose();
  });

  return (
    <Sheet
      title={t('restore.sheetTitle', { date: formatDate(backup.createdAt) })}
      subtitle={joinDetails(
        t('backup.worldCount', { count: backup.worlds.length }),
        t('backup.favoriteCount', { count: backup.favorites.length }),
      )}
      onClose={onClose}
      footer={
        <Button
          label={t('restore.confirm')}
          disabled={selectedWorlds.length === 0 && backup.favorites.length === 0}
          isLoading={isRestoring}
          onPress={submit}
        />
      }
    >
      <RowGroup>
        {backup.worlds.map(({ snapshot }, index) => (
          <CheckboxRow
            key={index}
            leading={<ItemSlot itemId={snapshot.world.icon} />}
            title={snapshot.world.name}
            subtitle={joinDetails(
              t('restore.listCount', {
                count: snapshot.lists.filter((list) => !list.deleted).length,
              }),
              isOnDevice(snapshot) && t('restore.alreadyHere'),
            )}
            isChecked={selection[index] ?? false}
            onChange={(isChecked) =>
              setSelection(
                selection.map((value, position) => (position === index ? isChecked : value)),
              )
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {t('restore.explanation')}
      </Text>
    </Sheet>
  );
}
