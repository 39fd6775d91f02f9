import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Chip } from '../../ui/index.ts';
import { useMemberIds } from '../members/use-current-members.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { UNCLAIMED_FILTER, type JobFilter } from './job-filter.ts';

interface JobFilterChipsProps {
  worldId: string;
  value: JobFilter;
  onChange: (value: JobFilter) => void;
}

/** Mine, Unclaimed and a chip for each other member, as children of a `ChipRow`. */
export function JobFilterChips({ worldId, value, onChange }: JobFilterChipsProps) {
  const { t } = useTranslation('group');
  const selfMemberId = useSelfMemberId(worldId);
  const memberIds = useMemberIds(worldId);
  const getMemberName = useMemberNames(worldId);
  if (!useIsGroup(worldId)) return null;

  function getLabel(jobFilter: string): string {
    if (jobFilter === UNCLAIMED_FILTER) return t('jobs.unclaimed');
    return jobFilter === selfMemberId ? t('jobs.mine') : getMemberName(jobFilter);
  }

  // `value` can be a member who has left. The chip stays, so that the filter can be turned off.
  const jobFilters = new Set([selfMemberId, UNCLAIMED_FILTER, ...memberIds, value ?? selfMemberId]);
  return [...jobFilters].map((jobFilter) => (
    <Chip
      key={jobFilter}
      role="checkbox"
      label={getLabel(jobFilter)}
      isSelected={jobFilter === value}
      onPress={() => onChange(jobFilter === value ? null : jobFilter)}
    />
  ));
}
