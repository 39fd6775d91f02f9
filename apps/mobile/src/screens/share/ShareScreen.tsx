import { LIMITS, type World } from '@village-planner/domain';
import Users from 'lucide-react-native/icons/users';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { AccountGate } from '../../features/account/AccountGate.tsx';
import { ActionError } from '../../features/account/ActionError.tsx';
import { PromptCard } from '../../features/account/PromptCard.tsx';
import { useSyncEngine } from '../../features/account/sharing-context.ts';
import { useServerAction } from '../../features/account/use-server-action.ts';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { InviteSection } from '../../features/share/InviteSection.tsx';
import { JoinForm } from '../../features/share/JoinForm.tsx';
import { MemberSection } from '../../features/share/MemberSection.tsx';
import { UploadStatus } from '../../features/share/UploadStatus.tsx';
import { SyncFailureNotice } from '../../features/sync-status/SyncFailureNotice.tsx';
import { useSyncProblem, useSyncStatusText } from '../../features/sync-status/SyncStatusText.tsx';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Header,
  Screen,
  ScreenScrollView,
  SectionLabel,
  Text,
} from '../../ui/index.ts';

function WorldSharing({ world }: { world: World }) {
  const { t } = useTranslation('sharing');
  const { worlds } = useSyncEngine();
  const { runAction, isPending, errorMessage } = useServerAction();
  const selfId = useSelfMemberId(world.id);
  const problem = useSyncProblem(world.id);

  async function shareAndInvite() {
    await worlds.shareWorld(world.id);
    await worlds.createInvite(world.id);
  }

  // The server names the owner, so a world has none until its upload is complete.
  if (world.ownerId === null || isPending) {
    return (
      <PromptCard
        icon={Users}
        title={t('share.promptTitle')}
        message={t('share.promptMessage', { max: LIMITS.membersPerWorld })}
      >
        {world.shared ? (
          <UploadStatus worldId={world.id} />
        ) : (
          <>
            <Button
              label={t('share.start')}
              isLoading={isPending}
              onPress={() => runAction(shareAndInvite)}
            />
            <ActionError message={errorMessage} />
          </>
        )}
      </PromptCard>
    );
  }
  return (
    <>
      {problem !== null && problem !== 'offline' && (
        <SyncFailureNotice title={t('share.syncFailed')} failure={problem} worldId={world.id} />
      )}
      <SectionLabel>{t('invite.title')}</SectionLabel>
      {world.ownerId === selfId ? (
        <InviteSection world={world} />
      ) : (
        <Card>
          <Text color="muted">{t('invite.ownerOnly')}</Text>
        </Card>
      )}
      <MemberSection world={world} />
    </>
  );
}

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { t } = useTranslation('sharing');
  const { worldId } = route.params;
  const statusText = useSyncStatusText(worldId);
  return (
    <WorldGate worldId={worldId}>
      {(world) => (
        <Screen>
          <Header title={t('share.title')} subtitle={joinDetails(world.name, statusText)} />
          <ScreenScrollView>
            <AccountGate
              signInTitle={t('share.signInTitle')}
              signInMessage={t('share.signInMessage')}
            >
              <WorldSharing world={world} />
              <SectionLabel>{t('join.title')}</SectionLabel>
              <Card>
                <JoinForm />
              </Card>
            </AccountGate>
          </ScreenScrollView>
        </Screen>
      )}
    </WorldGate>
  );
}
