import { EMPTY_TOTALS, getPercent, type List } from '@village-planner/domain';
import type { ReactNode } from 'react';
import { useQuerySelector, useStore } from '../../data/store/hooks/use-query.ts';
import { observeAllListTotals } from '../../data/store/queries/worlds.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Header } from '../../ui/index.ts';

export function ListHeader({ list, actions }: { list: List; actions: ReactNode }) {
  const { t } = useTranslation('lists');
  const { formatPercent } = useFormatters();
  const totals = useQuerySelector(
    observeAllListTotals(useStore()),
    (totalsByListId) => totalsByListId.get(list.id) ?? EMPTY_TOTALS,
  );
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
  return <Header title={list.name} subtitle={subtitle} actions={actions} />;
}
