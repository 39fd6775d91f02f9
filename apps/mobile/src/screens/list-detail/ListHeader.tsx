import { getPercent, type List } from '@village-planner/domain';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeListTotals } from '../../data/store/queries/lists.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Header } from '../../ui/index.ts';

interface ListHeaderProps {
  list: List;
  actions: ReactNode;
  viewSwitch?: ReactNode;
  searchField?: ReactNode;
}

export function ListHeader({ list, ...headerProps }: ListHeaderProps) {
  const { t } = useTranslation('lists');
  const { formatPercent } = useFormatters();
  const totals = useQuery(observeListTotals, list.id);
  const subtitle =
    totals &&
    joinDetails(
      formatPercent(getPercent(totals)),
      totals.target > 0 &&
        t(list.kind === 'tasks' ? 'tasksDone' : 'linesDone', {
          done: totals.completeMaterialCount + totals.doneTaskCount,
          count: totals.materialCount + totals.taskCount,
        }),
    );
  return <Header title={list.name} subtitle={subtitle} {...headerProps} />;
}
