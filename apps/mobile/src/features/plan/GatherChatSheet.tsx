import type { ChatRow } from '@village-planner/catalog/material-lists';
import { findAnyKind } from '@village-planner/catalog/planner';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { CopyForChatSheet } from '../export/CopyForChatSheet.tsx';
import { UNCLAIMED_FILTER, type JobFilter } from '../jobs/job-filter.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';
import type { RowSection } from './amount-items.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';

interface GatherChatSheetProps {
  title: string;
  sections: readonly RowSection[];
  jobFilter: JobFilter;
  filterText: string;
  onClose: () => void;
}

export function GatherChatSheet({
  title,
  sections,
  jobFilter,
  filterText,
  onClose,
}: GatherChatSheetProps) {
  const { t } = useTranslation(['plan', 'group']);
  const plan = usePlan();
  const getAvatar = useMemberAvatars(usePlanScreen().world.id);
  const amountById = new Map(plan.materials.map(({ resourceId, amount }) => [resourceId, amount]));

  const chatRows = sections.flatMap(({ title: heading, rows }): ChatRow[] => {
    const itemRows = rows.flatMap(({ resourceId: itemId }) => {
      const amount = amountById.get(itemId) ?? 0;
      const anyKind = findAnyKind(plan, itemId);
      return amount > 0 ? { itemId, amount, label: anyKind && t(`any.${anyKind}`) } : [];
    });
    return heading && itemRows.length > 0 ? [{ heading }, ...itemRows] : itemRows;
  });
  const filterName =
    jobFilter === UNCLAIMED_FILTER
      ? t('group:jobs.unclaimed')
      : jobFilter && getAvatar(jobFilter).name;
  const details = joinDetails(t('village.views.gather'), filterName, filterText.trim());
  return <CopyForChatSheet title={title} details={details} rows={chatRows} onClose={onClose} />;
}
