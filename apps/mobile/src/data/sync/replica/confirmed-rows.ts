import {
  mapTables,
  type CounterEntry,
  type RowByTable,
  type RowSet,
  type RowSource,
  type TableName,
} from '@village-planner/domain';
import type { Tables } from '../../store/database/tables.ts';

// A world's tables hold what the player sees. The server's version of a row is its `confirmedRows`
// record if it has one, and otherwise the row itself.

export type WorldRow = RowByTable[TableName];

/** Rows by id that take the place of the stored ones. Null: the row does not exist. */
export type RowOverlay = Record<TableName, Map<string, WorldRow | null>>;

export function createOverlay(rows?: RowSet): RowOverlay {
  return mapTables((table) => new Map(rows?.[table].map((row) => [row.id, row])));
}

function applyOverlay<Row extends WorldRow>(
  storedRows: readonly Row[],
  overlayRows: ReadonlyMap<string, WorldRow | null>,
): Row[] {
  return [
    ...storedRows.filter(({ id }) => !overlayRows.has(id)),
    ...[...overlayRows.values()].filter((row): row is Row => row !== null),
  ];
}

/** Returns the server's version of each row that a pending op has changed. */
export async function queryConfirmedOverlay(tables: Tables, worldId: string): Promise<RowOverlay> {
  const overlay = createOverlay();
  const confirmedRows = await tables.confirmedRows.fetchRows({ worldId });
  for (const { table, rowId, row } of confirmedRows) overlay[table].set(rowId, row);
  return overlay;
}

export function createOverlaySource(source: RowSource, overlay: RowOverlay): RowSource {
  return {
    async fetchRows(ids) {
      const storedRows = await source.fetchRows(
        mapTables((table) => ids[table].filter((id) => !overlay[table].has(id))),
      );
      return mapTables((table) => [
        ...(storedRows[table] ?? []),
        ...ids[table].flatMap((id) => overlay[table].get(id) ?? []),
      ]) as RowSet;
    },
    async fetchRowsByField(table, field, values) {
      const valueSet = new Set<unknown>(values);
      const rows = applyOverlay(
        await source.fetchRowsByField(table, field, values),
        overlay[table],
      );
      return rows.filter((row) => valueSet.has(Reflect.get(row, field)));
    },
    async fetchEntriesInRanges(ranges) {
      const startTimes = new Map(ranges.map(({ itemId, since }) => [itemId, since]));
      const isInRange = ({ itemId, at }: CounterEntry) =>
        at >= (startTimes.get(itemId) ?? Infinity);
      const storedEntries = await source.fetchEntriesInRanges(ranges);
      return applyOverlay(storedEntries, overlay.counterEntries).filter(isInRange);
    },
  };
}
