import { LIMITS, type Member, type World } from '@village-planner/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  bindToastToTab,
  ConfirmDialog,
  IconButton,
  MemberAvatar,
  Row,
  RowGroup,
  SectionLabel,
  spacing,
  Text,
} from '../../ui/index.ts';
import { ActionError } from '../account/ActionError.tsx';
import { useSyncEngine } from '../account/sharing-context.ts';
import { useServerAction } from '../account/use-server-action.ts';
import { ReportRow } from '../legal/ReportRow.tsx';
import { useCurrentMembers } from '../members/use-current-members.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';

function LeaveRow({ world, otherMembers }: { world: World; otherMembers: Member[] }) {
  const { t } = useTranslation('sharing');
  const { worlds } = useSyncEngine();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwner = world.ownerId === useSelfMemberId(world.id);
  const [successor] = otherMembers;
  const action = successor ? 'leave' : 'stopSharing';
  const message =
    isOwner && successor
      ? t('leave.ownerMessage', { name: successor.displayName })
      : t(`${action}.message`);

  return (
    <>
      <RowGroup style={styles.leaveGroup}>
        <ReportRow worldId={world.id} />
        <Row
          isDestructive
          icon={DoorOpen}
          title={t(`${action}.action`)}
          subtitle={isPending ? t('account.sendingChanges') : undefined}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ActionError message={errorMessage} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t(`${action}.title`, { name: world.name })}
          message={message}
          confirmLabel={t(`${action}.action`)}
          onConfirm={() => runAction(() => worlds.leaveWorld(world.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function MemberSection({ world }: { world: World }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { worlds } = useSyncEngine();
  const { runAction, errorMessage } = useServerAction();
  const [removingMember, setRemovingMember] = useState<Member>();
  const members = useCurrentMembers(world.id);
  const getAvatar = useMemberAvatars(world.id);
  const selfId = useSelfMemberId(world.id);

  async function removeMember({ userId, displayName }: Member) {
    const showToast = bindToastToTab();
    await worlds.removeMember(world.id, userId);
    showToast({ message: t('members.removed', { name: displayName }) });
  }

  return (
    <>
      <SectionLabel
        trailing={
          <Text variant="caption" color="muted">
            {t('members.capacity', { current: members.length, max: LIMITS.membersPerWorld })}
          </Text>
        }
      >
        {t('members.title')}
      </SectionLabel>
      <RowGroup>
        {members.map((member) => (
          <Row
            key={member.id}
            testID="member-row"
            title={member.displayName}
            subtitle={joinDetails(
              t(`members.roles.${member.role}`),
              member.userId === selfId ? t('common:you') : null,
            )}
            leading={
              <View aria-hidden>
                <MemberAvatar {...getAvatar(member.userId)} />
              </View>
            }
            action={
              world.ownerId === selfId &&
              member.userId !== selfId && (
                <IconButton
                  icon={UserMinus}
                  color="muted"
                  label={t('members.removeLabel', { name: member.displayName })}
                  onPress={() => setRemovingMember(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <ActionError message={errorMessage} />
      <LeaveRow world={world} otherMembers={members.filter(({ userId }) => userId !== selfId)} />
      {removingMember && (
        <ConfirmDialog
          isDestructive
          title={t('members.removeTitle', { name: removingMember.displayName })}
          message={t('members.removeMessage')}
          confirmLabel={t('members.remove')}
          onConfirm={() => runAction(() => removeMember(removingMember))}
          onClose={() => setRemovingMember(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ leaveGroup: { marginTop: spacing.sm } });
