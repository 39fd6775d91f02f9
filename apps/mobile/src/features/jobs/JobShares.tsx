import type { JobSubject } from '@village-planner/domain';
import type { StyleProp, TextStyle } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Text } from '../../ui/index.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import {
  getMemberShare,
  getUnclaimedAmount,
  isWholeJob,
  listJobMemberIds,
  type OpenJob,
} from './job-shares.ts';
import { useSubjectJobs } from './use-subject-jobs.ts';
import { useShortAmountText } from './use-short-amount-text.ts';

interface SharesProps {
  worldId: string;
  neededAmount: number;
  stackSize: number;
  style?: StyleProp<TextStyle>;
}

function SharesText({
  worldId,
  jobs,
  neededAmount,
  stackSize,
  style,
}: SharesProps & { jobs: OpenJob[] }) {
  const { t } = useTranslation('group');
  const formatAmount = useShortAmountText();
  const getMemberName = useMemberNames(worldId);
  const unclaimedAmount = getUnclaimedAmount(jobs, neededAmount);
  return (
    <Text variant="caption" color="muted" style={style}>
      {joinDetails(
        ...listJobMemberIds(jobs).map((memberId) =>
          t('jobs.memberShare', {
            name: getMemberName(memberId),
            amount: formatAmount(getMemberShare(memberId, jobs, neededAmount), stackSize),
          }),
        ),
        unclaimedAmount > 0 &&
          t('jobs.unclaimedAmount', { amount: formatAmount(unclaimedAmount, stackSize) }),
      )}
    </Text>
  );
}

/** Each member's share of `subject` and what is unclaimed, if any job is for a part of it. */
export function JobShares({ subject, ...props }: SharesProps & { subject: JobSubject }) {
  const jobs = useSubjectJobs(props.worldId, [subject]);
  return props.neededAmount > 0 && !jobs.every(isWholeJob) && <SharesText {...props} jobs={jobs} />;
}
