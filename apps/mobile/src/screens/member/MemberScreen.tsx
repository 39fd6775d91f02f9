import type { ScreenProps } from '../../features/navigation/index.ts';
import { LiveActivity } from '../../features/activity/LiveActivity.tsx';
import { MemberContributions } from '../../features/contributions/MemberContributions.tsx';
import { MemberJobs } from '../../features/member-jobs/MemberJobs.tsx';
import { useMemberIds } from '../../features/members/use-current-members.ts';
import { useMemberAvatars } from '../../features/members/use-member-avatars.ts';
import { useMemberNames } from '../../features/members/use-member-names.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, Header, Screen, ScreenScrollView, Toolbar } from '../../ui/index.ts';

export function MemberScreen({ route, navigation }: ScreenProps<'Member'>) {
  const { t } = useTranslation('group');
  const { worldId, memberId } = route.params;
  const memberIds = useMemberIds(worldId);
  const getMemberName = useMemberNames(worldId);
  const { name } = useMemberAvatars(worldId)(memberId);
  return (
    <WorldGate worldId={worldId}>
      {(world) => (
        <Screen>
          <Header
            title={name}
            subtitle={joinDetails(world.name, !memberIds.includes(memberId) && t('member.hasLeft'))}
          />
          <Toolbar>
            <ChipRow label={t('member.members')}>
              {memberIds.map((id) => (
                <Chip
                  key={id}
                  label={getMemberName(id)}
                  isSelected={id === memberId}
                  onPress={() => navigation.setParams({ memberId: id })}
                />
              ))}
            </ChipRow>
          </Toolbar>
          <ScreenScrollView key={memberId}>
            <MemberJobs worldId={worldId} memberId={memberId} memberName={name} />
            <MemberContributions worldId={worldId} memberId={memberId} />
            <LiveActivity worldId={worldId} memberId={memberId} />
          </ScreenScrollView>
        </Screen>
      )}
    </WorldGate>
  );
}
