import { splitContentWords } from '@village-planner/catalog/search';
import { getRemaining, isSelf, type MaterialLine, type TaskLine } from '@village-planner/domain';
import { listChangedIds, type RowsById } from '../../data/store/queries/rows-by-id.ts';

export type Line = MaterialLine | TaskLine;
export type SortOrder = 'order' | 'name' | 'remaining';

export interface LineFilters {
  text: string;
  isCompleteHidden: boolean;
  isMineOnly: boolean;
  sortOrder: SortOrder;
}

export const NO_FILTERS: LineFilters = {
  text: '',
  isCompleteHidden: false,
  isMineOnly: false,
  sortOrder: 'order',
};

/** A line's position and size on screen. */
export interface LineRow {
  type: 'material' | 'task';
  id: string;
  /** The line has been complete for as long as this row has been shown. */
  isCollapsed: boolean;
  sortKey: string | number;
  order: number;
}

interface ArrangerOptions {
  filters: LineFilters;
  selfMemberId: string;
  /** The line's title and note in lowercase without accents, the title first. */
  getSearchText: (line: Line) => string;
}

export function isTask(line: Line): line is TaskLine {
  return 'done' in line;
}

function getLineRemaining(line: Line): number {
  return isTask(line) ? Number(!line.done) : getRemaining(line);
}

function compareRows(left: LineRow, right: LineRow): number {
  if (left.sortKey === right.sortKey) return left.order - right.order;
  return left.sortKey < right.sortKey ? -1 : 1;
}

/**
 * Returns a function that filters and sorts lines. A row that it has returned once keeps its
 * position and size whatever is logged afterwards, and an unchanged result keeps its identity.
 */
export function createLineArranger({ filters, selfMemberId, getSearchText }: ArrangerOptions) {
  const filterWords = splitContentWords(filters.text);
  const rowsById = new Map<string, LineRow>();
  let arrangedLines: RowsById<Line> = new Map();
  let sortedRows: LineRow[] = [];

  const matchesFilters = (line: Line) =>
    !(filters.isCompleteHidden && getLineRemaining(line) === 0) &&
    !(filters.isMineOnly && !isSelf(line.claimedBy, selfMemberId)) &&
    filterWords.every((word) => getSearchText(line).includes(word));

  function getSortKey(line: Line): string | number {
    if (filters.sortOrder === 'name') return getSearchText(line);
    return filters.sortOrder === 'remaining' ? -getLineRemaining(line) : line.order;
  }

  function getNextRow(line: Line | undefined, row: LineRow | undefined): LineRow | undefined {
    if (!line || line.removed) return undefined;
    const isComplete = getLineRemaining(line) === 0;
    if (row) return row.isCollapsed && !isComplete ? { ...row, isCollapsed: false } : row;
    if (!matchesFilters(line)) return undefined;
    return {
      type: isTask(line) ? 'task' : 'material',
      id: line.id,
      isCollapsed: isComplete,
      sortKey: getSortKey(line),
      order: line.order,
    };
  }

  return function arrangeLines(lines: RowsById<Line>): LineRow[] {
    let hasChanged = false;
    for (const id of listChangedIds(arrangedLines, lines)) {
      const row = rowsById.get(id);
      const nextRow = getNextRow(lines.get(id), row);
      if (nextRow) rowsById.set(id, nextRow);
      else rowsById.delete(id);
      hasChanged ||= nextRow !== row;
    }
    arrangedLines = lines;
    if (hasChanged) sortedRows = [...rowsById.values()].sort(compareRows);
    return sortedRows;
  };
}
