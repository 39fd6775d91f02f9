import type { Plan } from '@village-planner/catalog/planner';
import { getRemaining, type LineAmounts } from '@village-planner/domain';
import { useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { TableSort } from '../../ui/index.ts';
import { observeMaterialJobs } from '../jobs/material-jobs.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { sortRows, type RowSection } from './amount-items.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import type { ColumnKey } from './use-amount-columns.ts';
import { useItemNotes } from './use-item-notes.ts';
import { useMaterialNames } from './use-plan-rows.ts';

interface Sorting {
  sort: TableSort<ColumnKey>;
  /** Returns the values from when the header was pressed, so that logging moves no row. */
  getValue: (itemId: string) => number | string;
}

export function useRowSorting(getAmounts: (plan: Plan, itemId: string) => LineAmounts) {
  const { scope, catalog } = usePlanScreen();
  const plan = usePlan();
  const getName = useMaterialNames();
  const getNote = useItemNotes();
  const getMemberName = useMemberNames(scope.worldId);
  const jobs = useQuery(observeMaterialJobs, scope.worldId, scope.listIds);
  const [sorting, setSorting] = useState<Sorting | null>(null);

  function getCellValue(key: ColumnKey, itemId: string): number | string {
    switch (key) {
      case 'item':
        return getName(itemId);
      case 'need':
        return getAmounts(plan, itemId).target;
      case 'have':
        return getAmounts(plan, itemId).have;
      case 'stacks':
        return getRemaining(getAmounts(plan, itemId)) / catalog.getStackSize(itemId);
      case 'who': {
        const job = jobs?.find((candidate) => candidate.itemId === itemId);
        return job ? getMemberName(job.memberId) : '';
      }
      case 'note':
        return getNote(itemId);
      default:
        return getRemaining(getAmounts(plan, itemId));
    }
  }

  return {
    sort: sorting?.sort ?? null,
    setSort: (sort: TableSort<ColumnKey> | null) =>
      setSorting(sort && { sort, getValue: (itemId) => getCellValue(sort.key, itemId) }),
    sortSection: (section: RowSection): RowSection =>
      sorting
        ? { ...section, rows: sortRows(section.rows, sorting.sort.direction, sorting.getValue) }
        : section,
  };
}
