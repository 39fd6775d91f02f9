import { createContext } from 'react';
import type { ViewStyle } from 'react-native';

export interface TableColumn<Key extends string = string> {
  key: Key;
  label: string;
  /** In points at the default font size. With `flex`, the minimum width. */
  width: number;
  /** The column's share of the remaining width. */
  flex?: number;
  align?: 'right';
  /** The direction of the first press on the header. Omitted: the column is not sortable. */
  firstSortDirection?: TableSort['direction'];
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Omitted from a table that is too narrow for all its columns, the last such column first. */
  isOptional?: boolean;
  /** Has a header of its own, but in each row the previous column's cell spans it. */
  isSpanned?: boolean;
}

export interface TableSort<Key extends string = string> {
  key: Key;
  direction: 'ascending' | 'descending';
}

interface CellColumn extends TableColumn {
  columnSpan?: number;
}

export interface SizedColumn extends CellColumn {
  style: ViewStyle;
}

export const ColumnsContext = createContext<readonly SizedColumn[]>([]);

/** Removes optional columns, from the right, until the rest fit in `availableWidth`. */
export function fitColumns(
  columns: readonly TableColumn[],
  availableWidth: number,
): readonly TableColumn[] {
  const requiredWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const lastOptionalColumn = columns.findLast(({ isOptional }) => isOptional);
  if (requiredWidth <= availableWidth || !lastOptionalColumn) return columns;
  return fitColumns(
    columns.filter((column) => column !== lastOptionalColumn),
    availableWidth,
  );
}

/** One column for each cell of a row. */
export function mergeSpannedColumns(columns: readonly TableColumn[]): CellColumn[] {
  return columns.flatMap((column, index) => {
    if (column.isSpanned) return [];
    const next = columns[index + 1];
    return next?.isSpanned
      ? { ...column, width: column.width + next.width, columnSpan: 2 }
      : column;
  });
}

/** A header's presses cycle through its first direction, the opposite one and no sorting. */
export function getNextSort(column: TableColumn, sort: TableSort | null): TableSort | null {
  const { key, firstSortDirection = 'ascending' } = column;
  if (sort?.key !== key) return { key, direction: firstSortDirection };
  if (sort.direction !== firstSortDirection) return null;
  return { key, direction: sort.direction === 'ascending' ? 'descending' : 'ascending' };
}
