import { findModVersion, getDisplayName, PACKS } from '@village-planner/catalog/items';
import { isWorldOwner, type World } from '@village-planner/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { stageWorldPurge } from '../../data/store/purge.ts';
import { useIsSharingAvailable } from '../../features/account/sharing-context.ts';
import { HowWePlay } from '../../features/habits/HowWePlay.tsx';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { reportWriteFailure, useDispatch } from '../../features/save/use-dispatch.ts';
import { WorldEditorSheet } from '../../features/world-editor/WorldEditorSheet.tsx';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  ConfirmDialog,
  Header,
  ItemSlot,
  resolveBiomeId,
  Row,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  Text,
} from '../../ui/index.ts';

function PackRows({ world }: { world: World }) {
  const language = useLanguage();
  return (
    <RowGroup>
      {PACKS.filter((pack) => world.enabledPacks.includes(pack.id)).map((pack) => (
        <Row
          key={pack.id}
          title={getDisplayName(pack, language)}
          trailing={<Text color="muted">{findModVersion(pack, world.gameVersion)}</Text>}
        />
      ))}
    </RowGroup>
  );
}

function DeleteWorldDialog({ world, onClose }: { world: World; onClose: () => void }) {
  const { t } = useTranslation('worlds');
  const navigation = useAppNavigation();
  const store = useStore();
  const dispatch = useDispatch();

  async function deleteWorld() {
    navigation.popToTop();
    const ops = await dispatch(world.id, [{ kind: 'world.delete', args: {} }]);
    // A shared world's rows stay until the server has accepted the deletion.
    if (ops && !world.shared) {
      await store.write((transaction) => stageWorldPurge(transaction, world.id));
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('confirmDeletion', { name: world.name })}
      message={world.shared ? t('settings.deleteSharedMessage') : t('settings.deleteMessage')}
      confirmLabel={t('settings.delete')}
      onConfirm={() => void deleteWorld().catch(reportWriteFailure)}
      onClose={onClose}
    />
  );
}

function WorldSettings({ world }: { world: World }) {
  const { t } = useTranslation(['worlds', 'plan']);
  const navigation = useAppNavigation();
  const isSharingAvailable = useIsSharingAvailable();
  const isOwner = isWorldOwner(world, useSelfMemberId(world.id));
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const closeDialog = () => setDialog(undefined);

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenScrollView>
        <RowGroup>
          <Row
            leading={<ItemSlot itemId={world.icon} />}
            title={world.name}
            subtitle={joinDetails(t(`themes.${resolveBiomeId(world.theme)}`), world.gameVersion)}
          />
          <Row
            hasChevron
            icon={Pencil}
            title={t('editWorld')}
            subtitle={t('settings.editHint')}
            onPress={() => setDialog('edit')}
          />
          {isSharingAvailable && (
            <Row
              hasChevron
              icon={Users}
              title={t('settings.members')}
              subtitle={world.shared ? t('shared') : t('settings.notShared')}
              onPress={() => navigation.navigate('Share', { worldId: world.id })}
            />
          )}
        </RowGroup>
        <SectionLabel>{t('plan:habits.title')}</SectionLabel>
        <HowWePlay world={world} />
        <SectionLabel>{t('editor.packs')}</SectionLabel>
        <PackRows world={world} />
        <SectionLabel>{t('settings.dangerZone')}</SectionLabel>
        <Row
          isDestructive
          position="only"
          icon={Trash}
          title={t('settings.delete')}
          subtitle={isOwner ? undefined : t('settings.ownerDeletes')}
          disabled={!isOwner}
          onPress={() => setDialog('delete')}
        />
      </ScreenScrollView>
      {dialog === 'edit' && (
        <WorldEditorSheet
          world={world}
          onClose={closeDialog}
          onSaved={(worldId) => navigation.popTo('WorldHome', { worldId })}
        />
      )}
      {dialog === 'delete' && <DeleteWorldDialog world={world} onClose={closeDialog} />}
    </Screen>
  );
}

export function WorldSettingsScreen({ route }: ScreenProps<'WorldSettings'>) {
  return (
    <WorldGate worldId={route.params.worldId}>
      {(world) => <WorldSettings world={world} />}
    </WorldGate>
  );
}
