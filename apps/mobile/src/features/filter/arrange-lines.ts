import type { ItemCatalog, Language } from '@village-planner/catalog/items';
import { createRowFilter, splitContentWords } from '@village-planner/catalog/search';
import {
  getRemaining,
  isSelf,
  type Job,
  type MaterialLine,
  type TaskLine,
} from '@village-planner/domain';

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

export interface ArrangerOptions {
  filters: LineFilters;
  selfMemberId: string;
  catalog: ItemCatalog;
  language: Language;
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
export function createLineArranger({ filters, selfMemberId, catalog, language }: ArrangerOptions) {
  const matchesText = createRowFilter(filters.text);
  let rowsById = new Map<string, LineRow>();
  let ownLineIds = new Set<string>();
  let sortedRows: LineRow[] = [];

  const getTitle = (line: Line) =>
    isTask(line) ? line.title : catalog.getName(line.itemId, language);

  function matchesLineText(line: Line): boolean {
    const item = isTask(line) ? undefined : catalog.findItem(line.itemId);
    return matchesText(item, item ? line.note : `${getTitle(line)} ${line.note}`);
  }

  const matchesFilters = (line: Line) =>
    !(filters.isCompleteHidden && getLineRemaining(line) === 0) &&
    !(filters.isMineOnly && !ownLineIds.has(line.id)) &&
    matchesLineText(line);

  function getSortKey(line: Line): string | number {
    if (filters.sortOrder === 'name') return splitContentWords(getTitle(line)).join(' ');
    return filters.sortOrder === 'remaining' ? -getLineRemaining(line) : line.order;
  }

  function getNextRow(line: Line): LineRow | undefined {
    const row = rowsById.get(line.id);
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

  return function arrangeLines(lines: readonly Line[], jobs: readonly Job[]): LineRow[] {
    const ownJobs = jobs.filter(({ memberId }) => isSelf(memberId, selfMemberId));
    ownLineIds = new Set(ownJobs.map(({ subjectId }) => subjectId));
    const rows = lines.map(getNextRow).filter((row) => row !== undefined);
    if (rows.length !== rowsById.size || rows.some((row) => row !== rowsById.get(row.id))) {
      rowsById = new Map(rows.map((row) => [row.id, row]));
      sortedRows = rows.sort(compareRows);
    }
    return sortedRows;
  };
}
