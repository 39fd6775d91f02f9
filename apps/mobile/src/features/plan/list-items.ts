import type { Process } from '@village-planner/catalog/recipes';
import type { PlanRow, ResourceRowType } from './plan-rows.ts';

/** One element of the virtualized list. */
export type ListItem =
  | PlanRow
  | { type: 'sectionHeading'; key: string; section: ResourceRowType }
  | { type: 'processHeading'; key: string; process: Process }
  | { type: 'tiles'; key: string; rows: PlanRow[]; columnCount: number };

const TILE_ROW_TYPES: readonly PlanRow['type'][] = ['substance', 'station', 'leftover'];

function getGroupId(row: PlanRow): string {
  return row.type === 'step' ? row.recipe.process.id : row.type;
}

function createHeading(firstRow: PlanRow): ListItem {
  return firstRow.type === 'step'
    ? { type: 'processHeading', key: `heading ${firstRow.key}`, process: firstRow.recipe.process }
    : { type: 'sectionHeading', key: `heading ${firstRow.type}`, section: firstRow.type };
}

/** Adds a heading before each group of rows, and puts rows that have no buttons side by side. */
export function createListItems(rows: readonly PlanRow[], columnCount: number): ListItem[] {
  const items: ListItem[] = [];
  let groupId: string | undefined;
  for (const row of rows) {
    if (getGroupId(row) !== groupId) items.push(createHeading(row));
    groupId = getGroupId(row);
    const lastItem = items.at(-1);
    if (!TILE_ROW_TYPES.includes(row.type)) items.push(row);
    else if (lastItem?.type === 'tiles' && lastItem.rows.length < columnCount)
      lastItem.rows.push(row);
    else items.push({ type: 'tiles', key: row.key, rows: [row], columnCount });
  }
  return items;
}
