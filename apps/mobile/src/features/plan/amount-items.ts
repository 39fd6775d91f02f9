import type { TableSort } from '../../ui/index.ts';
import type { PlanRow } from './plan-rows.ts';

export interface RowSection {
  key: string;
  /** Omitted: the section has no heading. */
  title?: string;
  rows: readonly PlanRow[];
}

/** One element of the virtualized list of Gather or Items. */
export type AmountItem =
  | { type: 'heading'; key: string; title: string; rows: readonly PlanRow[] }
  | { type: 'row'; key: string; row: PlanRow; index: number; rowCount: number };

export function sortRows(
  rows: readonly PlanRow[],
  direction: TableSort['direction'],
  getValue: (resourceId: string) => number | string,
): PlanRow[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const collator = new Intl.Collator();
  return rows
    .map((row) => ({ row, value: getValue(row.resourceId) }))
    .sort(({ value: left }, { value: right }) =>
      typeof left === 'number' && typeof right === 'number'
        ? sign * (left - right)
        : sign * collator.compare(String(left), String(right)),
    )
    .map(({ row }) => row);
}

export function createAmountItems(sections: readonly RowSection[]): AmountItem[] {
  return sections.flatMap(({ key, title, rows }): AmountItem[] => {
    const items = rows.map((row, index): AmountItem => ({
      type: 'row',
      key: row.key,
      row,
      index,
      rowCount: rows.length,
    }));
    return title && rows.length > 0 ? [{ type: 'heading', key, title, rows }, ...items] : items;
  });
}
