import type { World } from '@village-planner/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_UNSTREAMED_MEGABYTES, type BackupRefusal } from '../../data/backup/backup-format.ts';
import { readBackup, type Backup } from '../../data/backup/read-backup.ts';
import { getBackupFileName, writeBackup } from '../../data/backup/write-backup.ts';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { observeFavorites } from '../../data/store/queries/favorites.ts';
import { observeWorlds } from '../../data/store/queries/worlds.ts';
import { RestoreSheet } from '../../features/backup/RestoreSheet.tsx';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import type { PickedFile } from '../../platform/file-types.ts';
import { exportFile, pickFile } from '../../platform/files';
import { recordBackup } from '../../platform/persistent-storage';
import { useFileDrop } from '../../platform/use-file-drop';
import {
  Button,
  Card,
  createStyles,
  Header,
  Heading,
  ItemSlot,
  LoadingState,
  Notice,
  Screen,
  ScreenScrollView,
  spacing,
  Text,
} from '../../ui/index.ts';

interface TaskCardProps {
  iconItemId: string;
  title: string;
  caption: string;
  children: ReactNode;
}

function TaskCard({ iconItemId, title, caption, children }: TaskCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <ItemSlot itemId={iconItemId} />
        <View style={styles.cardTitles}>
          <Heading>{title}</Heading>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function SaveCard({ worlds, favoriteCount }: { worlds: readonly World[]; favoriteCount: number }) {
  const { t } = useTranslation('transfer');
  const store = useStore();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const isEmpty = worlds.length === 0 && favoriteCount === 0;

  function saveBackup(): void {
    setStatus('saving');
    exportFile({
      name: getBackupFileName(store.getTime()),
      mimeType: 'application/json',
      text: (appendText) => writeBackup(store, appendText),
    })
      .then(() => recordBackup(worlds.map(({ id }) => id)))
      .then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      );
  }

  return (
    <TaskCard
      iconItemId="minecraft:ender_chest"
      title={t('backup.title')}
      caption={joinDetails(
        t('backup.worldCount', { count: worlds.length }),
        t('backup.favoriteCount', { count: favoriteCount }),
      )}
    >
      <Text color="muted">{t(isEmpty ? 'backup.empty' : 'backup.description')}</Text>
      {status === 'failed' && (
        <Notice tone="danger" icon={TriangleAlert} message={t('backup.failed')} />
      )}
      {!isEmpty && (
        <Button
          icon={Download}
          label={t('backup.save')}
          isLoading={status === 'saving'}
          onPress={saveBackup}
        />
      )}
    </TaskCard>
  );
}

function RestoreCard({ worlds }: { worlds: readonly World[] }) {
  const { t } = useTranslation('transfer');
  const [opened, setOpened] = useState<{ backup: Backup; deviceWorlds: readonly World[] }>();
  const [refusal, setRefusal] = useState<BackupRefusal | 'unreadable'>();

  async function openBackup(file: PickedFile | null): Promise<void> {
    if (!file) return;
    setOpened(undefined);
    const result = await readBackup(file);
    setRefusal(result.ok ? undefined : result.reason);
    if (result.ok) setOpened({ backup: result.value, deviceWorlds: worlds });
  }

  const reportUnreadableFile = () => setRefusal('unreadable');
  const isDragging = useFileDrop((file) => void openBackup(file).catch(reportUnreadableFile));

  return (
    <TaskCard
      iconItemId="minecraft:totem_of_undying"
      title={t('restore.title')}
      caption={t('restore.caption')}
    >
      <Text color="muted">{t('restore.description')}</Text>
      {refusal && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t(`restore.refusals.${refusal}`, { maxMegabytes: MAX_UNSTREAMED_MEGABYTES })}
        />
      )}
      <Button
        variant={isDragging ? 'primary' : 'tinted'}
        icon={ArchiveRestore}
        label={t(isDragging ? 'source.dropFile' : 'restore.chooseFile')}
        onPress={() => void pickFile().then(openBackup).catch(reportUnreadableFile)}
      />
      {opened && <RestoreSheet {...opened} onClose={() => setOpened(undefined)} />}
    </TaskCard>
  );
}

export function BackupScreen() {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const worlds = useQuery(observeWorlds);
  const favorites = useQuery(observeFavorites);
  return (
    <Screen>
      <Header title={t('backupTitle')} />
      {worlds && favorites ? (
        <ScreenScrollView contentContainerStyle={styles.content}>
          <SaveCard worlds={worlds} favoriteCount={favorites.length} />
          <RestoreCard worlds={worlds} />
        </ScreenScrollView>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  content: { gap: spacing.md },
  card: { gap: spacing.md, padding: spacing.lg },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cardTitles: { flex: 1 },
}));
