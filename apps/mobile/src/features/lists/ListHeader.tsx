import { getPercent, type List } from '@village-planner/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { useListTotals } from '../../store/hooks.ts';
import { Header } from '../../ui/index.ts';

export function ListHeader({ list, actions }: { list: List; actions: ReactNode }) {
  const { t } = useTranslation('lists');
  const { formatPercent } = useFormatters();
  // After a tap, the changed row is painted first.
  const totals = useDeferredValue(useListTotals(list.id));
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
