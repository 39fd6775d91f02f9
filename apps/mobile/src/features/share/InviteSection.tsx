import { LIMITS, type World } from '@village-planner/domain';
import type { Invite } from '@village-planner/domain/wire';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { bindToastToTab, Button, Card, ConfirmDialog, LoadingState, Text } from '../../ui/index.ts';
import { ActionError } from '../account/ActionError.tsx';
import { useIsOnline, useSyncEngine, useSyncState } from '../account/sharing-context.ts';
import { useServerAction } from '../account/use-server-action.ts';
import { useCurrentMembers } from '../members/use-current-members.ts';
import { formatInviteCode } from './invite-text.ts';
import { InviteCard } from './InviteCard.tsx';

/** The owner's live invite codes. They are fetched for each visit, and never stored on the device. */
export function InviteSection({ world }: { world: World }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { worlds } = useSyncEngine();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [invites, setInvites] = useState<Invite[] | 'loading' | 'failed'>('loading');
  const [revokingCode, setRevokingCode] = useState<string>();
  const memberCount = useCurrentMembers(world.id).length;
  const isOnline = useIsOnline();
  const syncResult = useSyncState()?.worldResults[world.id];

  // Fetches again when the connection returns, and when a removal may have revoked the codes.
  useEffect(() => {
    let isCurrent = true;
    worlds.listInvites(world.id).then(
      (liveInvites) => isCurrent && setInvites(liveInvites),
      () => isCurrent && setInvites((previous) => (previous === 'loading' ? 'failed' : previous)),
    );
    return () => {
      isCurrent = false;
    };
  }, [worlds, world.id, isOnline, syncResult, memberCount]);

  async function reloadInvites() {
    setInvites(await worlds.listInvites(world.id));
  }

  async function createInvite() {
    setInvites([await worlds.createInvite(world.id)]);
  }

  async function revokeInvite(code: string) {
    const showToast = bindToastToTab();
    await worlds.revokeInvite(world.id, code);
    setInvites((previous) =>
      Array.isArray(previous) ? previous.filter((invite) => invite.code !== code) : previous,
    );
    showToast({ message: t('invite.revoked') });
  }

  if (invites === 'loading') {
    return (
      <Card>
        <LoadingState />
      </Card>
    );
  }
  if (invites === 'failed') {
    return (
      <Card>
        <Text color="muted">{t('invite.loadFailed')}</Text>
        <Button
          variant="tinted"
          label={t('common:retry')}
          isLoading={isPending}
          onPress={() => runAction(reloadInvites)}
        />
      </Card>
    );
  }

  const isFull = memberCount >= LIMITS.membersPerWorld;
  return (
    <>
      {invites.map((invite) => (
        <InviteCard
          key={invite.code}
          invite={invite}
          worldName={world.name}
          onRevoke={() => setRevokingCode(invite.code)}
        />
      ))}
      {isFull && (
        <Card>
          <Text color="muted">{t('errors.worldFull', { max: LIMITS.membersPerWorld })}</Text>
        </Card>
      )}
      {invites.length === 0 && !isFull && (
        <Card>
          <Text color="muted">{t('invite.none')}</Text>
          <Button
            icon={UserPlus}
            label={t('invite.create')}
            isLoading={isPending}
            onPress={() => runAction(createInvite)}
          />
        </Card>
      )}
      <ActionError message={errorMessage} />
      {revokingCode !== undefined && (
        <ConfirmDialog
          isDestructive
          title={t('invite.revokeTitle', { code: formatInviteCode(revokingCode) })}
          message={t('invite.revokeMessage')}
          confirmLabel={t('invite.revoke')}
          onConfirm={() => runAction(() => revokeInvite(revokingCode))}
          onClose={() => setRevokingCode(undefined)}
        />
      )}
    </>
  );
}
