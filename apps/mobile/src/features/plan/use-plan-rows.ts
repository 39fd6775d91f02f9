import { findAnyKind } from '@village-planner/catalog/planner';
import { createRowFilter } from '@village-planner/catalog/search';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { createRowArranger, type PlanRow, type RowSource } from './plan-rows.ts';

/** Returns a function from a Gather row's resource to its name, which may be "Any log". */
export function useMaterialNames(): (resourceId: string) => string {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();
  const plan = usePlan();
  return (resourceId) => {
    const anyKind = findAnyKind(plan, resourceId);
    return anyKind ? t(`any.${anyKind}`) : labels.getResourceName(resourceId);
  };
}

/** The rows of `source`, which must not change while the caller is mounted. */
export function usePlanRows(source: RowSource, filterText: string): readonly PlanRow[] {
  const { book, catalog } = usePlanScreen();
  const getMaterialName = useMaterialNames();
  const [arrangeRows] = useState(() => createRowArranger(source));
  const rows = arrangeRows(usePlan());
  if (filterText === '') return rows;
  const matchesFilter = createRowFilter(filterText);
  return rows.filter(({ resourceId }) =>
    matchesFilter(
      book.getSubstance(resourceId) ?? catalog.findItem(resourceId),
      getMaterialName(resourceId),
    ),
  );
}
