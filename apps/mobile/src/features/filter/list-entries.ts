import type { LineRow } from './arrange-lines.ts';
import type { LineGroup } from './line-groups.ts';

export interface HeadingEntry {
  type: 'heading';
  id: 'tasks' | 'materials' | LineGroup;
  lineCount: number;
}

export interface LineEntry extends Pick<LineRow, 'type' | 'id' | 'isCollapsed'> {
  indexInSection: number;
  sectionLength: number;
}

export type ListEntry = HeadingEntry | LineEntry;

function createSection(id: HeadingEntry['id'] | null, rows: readonly LineRow[]): ListEntry[] {
  const lineEntries = rows.map((row, indexInSection) => ({
    type: row.type,
    id: row.id,
    isCollapsed: row.isCollapsed,
    indexInSection,
    sectionLength: rows.length,
  }));
  if (id === null || rows.length === 0) return lineEntries;
  return [{ type: 'heading', id, lineCount: rows.length }, ...lineEntries];
}

/** Tasks, then materials. Groups follow the order of their first rows, with `other` last. */
export function createListEntries(
  taskRows: readonly LineRow[],
  materialRows: readonly LineRow[],
): ListEntry[] {
  const hasBothTypes = taskRows.length > 0 && materialRows.length > 0;
  const groups = [...new Set(materialRows.map(({ group }) => group))];
  const sortedGroups = [...groups.filter((group) => group !== 'other'), 'other' as const];
  return [
    ...createSection(hasBothTypes ? 'tasks' : null, taskRows),
    ...sortedGroups.flatMap((group) =>
      createSection(
        group ?? (hasBothTypes ? 'materials' : null),
        materialRows.filter((row) => row.group === group),
      ),
    ),
  ];
}
