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

/** Groups follow the order of their first rows. A row that is alone in its group joins `other`, last. */
function createGroupSections(rows: readonly LineRow[]): ListEntry[] {
  const listGroupRows = (group: LineRow['group']) => rows.filter((row) => row.group === group);
  const namedGroups = [...new Set(rows.map(({ group }) => group))].filter(
    (group) => group !== 'other' && listGroupRows(group).length > 1,
  );
  const otherRows = rows.filter(({ group }) => !namedGroups.includes(group));
  return [
    ...namedGroups.flatMap((group) => createSection(group, listGroupRows(group))),
    ...createSection('other', otherRows),
  ];
}

/** Tasks, then materials. */
export function createListEntries(
  taskRows: readonly LineRow[],
  materialRows: readonly LineRow[],
): ListEntry[] {
  const hasBothTypes = taskRows.length > 0 && materialRows.length > 0;
  const materialEntries = materialRows[0]?.group
    ? createGroupSections(materialRows)
    : createSection(hasBothTypes ? 'materials' : null, materialRows);
  return [...createSection(hasBothTypes ? 'tasks' : null, taskRows), ...materialEntries];
}
