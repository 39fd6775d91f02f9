import { isSelf } from '@village-planner/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Icon, ItemSlot, Row, RowGroup, Text, useWindowMetrics } from '../../ui/index.ts';
import { ShortAmount } from '../log/ShortAmount.tsx';
import { useMemberNames } from '../members/use-member-names.ts';
import { JobControls } from './JobControls.tsx';
import type { MemberJob } from './use-member-jobs.ts';

/** In text-scaled points. */
const MIN_FULL_ROW_WIDTH = 360;

interface JobRowProps {
  memberJob: MemberJob;
  isExpanded: boolean;
  /** Leaves the name more room: the amount in stacks stands under it. */
  isNarrow: boolean;
  onToggle: () => void;
}

function JobRow({ memberJob, isExpanded, isNarrow, onToggle }: JobRowProps) {
  const { t } = useTranslation('group');
  const { formatNumber } = useFormatters();
  const { job, name, note, list, shareAmount, stackSize } = memberJob;
  const selfMemberId = useSelfMemberId(job.worldId);
  const getMemberName = useMemberNames(job.worldId);
  const askedByText = isSelf(job.assignedBy, selfMemberId)
    ? t('jobs.askedBySelf')
    : t('jobs.askedBy', { name: getMemberName(job.assignedBy) });
  return (
    <View testID="job-row">
      <Row
        aria-expanded={isExpanded}
        leading={
          <ItemSlot itemId={job.itemId} size={isNarrow ? 28 : 38}>
            <Icon icon={ListChecks} size={20} />
          </ItemSlot>
        }
        title={name}
        subtitle={
          <>
            <Text variant="caption" color="muted">
              {joinDetails(
                job.assignedBy !== job.memberId && askedByText,
                list?.name ?? t('jobs.village'),
                isExpanded && note,
              )}
            </Text>
            {isNarrow && <ShortAmount amount={shareAmount} stackSize={stackSize} />}
          </>
        }
        trailing={
          job.itemId !== null && (
            <View style={styles.amounts}>
              <Text isTabular variant={isNarrow ? 'headline' : 'number'}>
                {formatNumber(shareAmount)}
              </Text>
              {!isNarrow && (
                <ShortAmount amount={shareAmount} stackSize={stackSize} align="right" />
              )}
            </View>
          )
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <JobControls
          memberJob={memberJob}
          isOwnJob={isSelf(job.memberId, selfMemberId)}
          onReleased={onToggle}
        />
      )}
    </View>
  );
}

interface JobListProps {
  memberJobs: readonly MemberJob[];
  /** Shown above the card while it has a row. */
  header?: ReactNode;
  emptyState?: ReactNode;
  isInPane?: boolean;
}

/** A card of jobs. A row expands to its controls. */
export function JobList({ memberJobs, header, emptyState, isInPane = false }: JobListProps) {
  const { width, fontScale } = useWindowMetrics();
  const isNarrow = isInPane || width / fontScale < MIN_FULL_ROW_WIDTH;
  const [expansion, setExpansion] = useState<{ jobId: string; rows: readonly MemberJob[] }>();
  const jobsById = new Map(memberJobs.map((memberJob) => [memberJob.job.id, memberJob]));
  // While a row is expanded, finished jobs stay and new ones come last, so that no button moves.
  const keptRows = (expansion?.rows ?? []).map(
    (row) => jobsById.get(row.job.id) ?? { ...row, shareAmount: 0 },
  );
  const rows = [...new Set([...keptRows, ...memberJobs])];
  if (rows.length === 0) return emptyState;
  return (
    <View>
      {header}
      <RowGroup>
        {rows.map((row) => {
          const jobId = row.job.id;
          const isExpanded = jobId === expansion?.jobId;
          return (
            <JobRow
              key={jobId}
              memberJob={row}
              isExpanded={isExpanded}
              isNarrow={isNarrow}
              onToggle={() => setExpansion(isExpanded ? undefined : { jobId, rows })}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end', maxWidth: '40%' } });
