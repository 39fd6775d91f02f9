import type { World } from '@village-planner/domain';
import { useState } from 'react';
import type { Backup } from '../../data/backup/read-backup.ts';
import { restoreBackup } from '../../data/backup/restore-backup.ts';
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
import { createCopyName } from './copy-name.ts';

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
  const isOnDevice = (world: World) =>
    deviceWorlds.some(({ id, createdAt }) => id === world.id || createdAt === world.createdAt);
  const [selection, setSelection] = useState(() =>
    backup.worlds.map((world) => !isOnDevice(world)),
  );

  function getFreeName({ name }: World): string {
    const isTaken = deviceWorlds.some((world) => world.name === name);
    return isTaken ? createCopyName(name, (text) => t('restore.copyName', { name: text })) : name;
  }

  const selectedWorlds = backup.worlds.filter((_, index) => selection[index]);

  function restoreSelection(): Promise<boolean> {
    setIsRestoring(true);
    const names = backup.worlds.map((world, index) =>
      selection[index] ? getFreeName(world) : null,
    );
    return restoreBackup(store, backup, names).then(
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
        {backup.worlds.map((world, index) => (
          <CheckboxRow
            key={index}
            leading={<ItemSlot itemId={world.icon} />}
            title={world.name}
            subtitle={joinDetails(
              t('restore.listCount', { count: world.listCount }),
              isOnDevice(world) && t('restore.alreadyHere'),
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
