import { EMPTY_TOTALS, getPercent, type List } from '@village-planner/domain';
import type { ReactNode } from 'react';
import { useQuerySelector, useStore } from '../../data/store/hooks/use-query.ts';
import { memoizeQuery } from '../../data/store/queries/live-query.ts';
import { observeAllListTotals } from '../../data/store/queries/worlds.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { runAfterPaint } from '../../platform/after-paint.ts';
import { Header } from '../../ui/index.ts';

/** Notifies one frame late, so that after a tap the changed row is painted first. */
const observeTotalsAfterPaint = memoizeQuery((store) => {
  const { getValue, subscribe } = observeAllListTotals(store);
  return { getValue, subscribe: (listener) => subscribe(() => runAfterPaint(listener)) };
});

export function ListHeader({ list, actions }: { list: List; actions: ReactNode }) {
  const { t } = useTranslation('lists');
  const { formatPercent } = useFormatters();
  const totals = useQuerySelector(
    observeTotalsAfterPaint(useStore()),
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
