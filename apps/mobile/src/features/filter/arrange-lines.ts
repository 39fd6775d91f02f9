import type { ItemCatalog, Language } from '@village-planner/catalog/items';
import { createRowFilter, splitContentWords } from '@village-planner/catalog/search';
import { getRemaining, type Job, type MaterialLine, type TaskLine } from '@village-planner/domain';
import { createJobMatcher } from '../jobs/job-filter.ts';
import { getLineSubject } from '../jobs/job-subjects.ts';
import type { LineFilters, LineSortKey } from './line-filters.ts';
import { getLineGroup, type LineGroup } from './line-groups.ts';

export type Line = MaterialLine | TaskLine;

/** A line's position and size on screen. */
export interface LineRow {
  type: 'material' | 'task';
  id: string;
  /** The line has been complete for as long as this row has been shown. */
  isCollapsed: boolean;
  /** The search text is the line's whole name. */
  isExactMatch: boolean;
  /** Null for a task, and in a list that is not grouped. */
  group: LineGroup | null;
  sortValue: string | number;
  order: number;
}

export interface ArrangerOptions {
  filters: LineFilters;
  searchText: string;
  catalog: ItemCatalog;
  language: Language;
  getMemberName: (memberId: string) => string;
}

export function isTask(line: Line): line is TaskLine {
  return 'done' in line;
}

export function getLineRemaining(line: Line): number {
  return isTask(line) ? Number(!line.done) : getRemaining(line);
}

export function getLineName(line: Line, catalog: ItemCatalog, language: Language): string {
  return isTask(line) ? line.title : catalog.getName(line.itemId, language);
}

function normalizeName(name: string): string {
  return splitContentWords(name).join(' ');
}

/**
 * Returns a function that filters and sorts lines. A row that it has returned once keeps its
 * position and size whatever is logged afterwards, and an unchanged result keeps its identity.
 */
export function createLineArranger(options: ArrangerOptions) {
  const { filters, searchText, catalog, language, getMemberName } = options;
  const matchesText = createRowFilter(searchText);
  const searchedName = normalizeName(searchText);
  const sortSign = filters.sort?.direction === 'descending' ? -1 : 1;
  let rowsById = new Map<string, LineRow>();
  let assigneeIdsByLineId = new Map<string, string[]>();
  let matchesJobs = createJobMatcher([], filters.jobFilter);
  let sortedRows: LineRow[] = [];

  const getTitle = (line: Line) => getLineName(line, catalog, language);
  const getAssigneeIds = (line: Line) => assigneeIdsByLineId.get(line.id) ?? [];
  const getAssigneeNames = (line: Line) => getAssigneeIds(line).map(getMemberName).join(' ');

  function matchesLineText(line: Line): boolean {
    const item = isTask(line) ? undefined : catalog.findItem(line.itemId);
    return matchesText(
      item,
      `${item ? '' : getTitle(line)} ${line.note} ${getAssigneeNames(line)}`,
    );
  }

  const matchesFilters = (line: Line) =>
    !(filters.isCompleteHidden && getLineRemaining(line) === 0) &&
    matchesJobs(getLineSubject(line), getLineRemaining(line)) &&
    matchesLineText(line);

  const sortValueGetters: Record<LineSortKey, (line: MaterialLine) => string | number> = {
    item: (line) => normalizeName(getTitle(line)),
    need: ({ target }) => target,
    have: ({ have, target }) => Math.min(have, target),
    left: getRemaining,
    stacks: (line) => getRemaining(line) / catalog.getStackSize(line.itemId),
    progress: ({ have, target }) => Math.min(have / target, 1),
    who: (line) => normalizeName(getAssigneeNames(line)),
    note: ({ note }) => normalizeName(note),
  };

  function compareRows(left: LineRow, right: LineRow): number {
    if (left.isExactMatch !== right.isExactMatch) return left.isExactMatch ? -1 : 1;
    if (left.sortValue === right.sortValue) return left.order - right.order;
    // Empty cells come last in both directions.
    if (left.sortValue === '' || right.sortValue === '') return left.sortValue === '' ? 1 : -1;
    return left.sortValue < right.sortValue ? -sortSign : sortSign;
  }

  function createRow(line: Line): LineRow {
    const { sort } = filters;
    // Search results are not grouped, so that the best match comes first.
    const isGrouped = filters.isGrouped && searchedName === '';
    return {
      type: isTask(line) ? 'task' : 'material',
      id: line.id,
      isCollapsed: getLineRemaining(line) === 0,
      isExactMatch: searchedName !== '' && normalizeName(getTitle(line)) === searchedName,
      group: isGrouped && !isTask(line) ? getLineGroup(line.itemId) : null,
      sortValue: sort && !isTask(line) ? sortValueGetters[sort.key](line) : 0,
      order: line.order,
    };
  }

  function getNextRow(line: Line): LineRow | undefined {
    const row = rowsById.get(line.id);
    if (!row) return matchesFilters(line) ? createRow(line) : undefined;
    const isCollapsed = row.isCollapsed && getLineRemaining(line) === 0;
    const isUnchanged = isCollapsed === row.isCollapsed && line.order === row.order;
    return isUnchanged ? row : { ...row, isCollapsed, order: line.order };
  }

  return function arrangeLines(lines: readonly Line[], jobs: readonly Job[]): LineRow[] {
    matchesJobs = createJobMatcher(jobs, filters.jobFilter);
    assigneeIdsByLineId = new Map();
    for (const { subjectId, memberId } of jobs) {
      assigneeIdsByLineId.set(subjectId, [...(assigneeIdsByLineId.get(subjectId) ?? []), memberId]);
    }
    const rows = lines.map(getNextRow).filter((row) => row !== undefined);
    if (rows.length !== rowsById.size || rows.some((row) => row !== rowsById.get(row.id))) {
      rowsById = new Map(rows.map((row) => [row.id, row]));
      sortedRows = rows.sort(compareRows);
    }
    return sortedRows;
  };
}
