import { TABLE_NAMES, type RowSet, type RowSource } from '@village-planner/domain';
import { getTable, type Tables } from './database/tables.ts';

/** The reducer's view of one world's stored rows. */
export function createRowSource(tables: Tables, worldId: string): RowSource {
  const isInWorld = (row: { id: string; worldId?: string }) => (row.worldId ?? row.id) === worldId;
  return {
    async fetchRows(ids) {
      const entries = await Promise.all(
        TABLE_NAMES.map(async (table) => [
          table,
          (await getTable(tables, table).fetchRowsById(ids[table])).filter(isInWorld),
        ]),
      );
      return Object.fromEntries(entries) as RowSet;
    },
    fetchRowsByField(table, field, values) {
      const filter: object = { worldId, [field]: values };
      return getTable(tables, table).fetchRows(filter);
    },
    fetchEntriesInRanges: (ranges) =>
      tables.counterEntries.selectRows(
        `where rowid in (
           select entry.rowid from json_each(?) as bound cross join counterEntries as entry
           where entry.worldId = ? and entry.itemId = bound.value ->> 'itemId'
             and entry.at >= bound.value ->> 'since')`,
        [JSON.stringify(ranges), worldId],
      ),
  };
}
