import {
  mapTables,
  TABLE_NAMES,
  type HistoryRange,
  type LookupFieldByTable,
  type RowByTable,
  type RowIds,
  type RowSet,
  type RowSource,
  type TableName,
} from '@village-planner/domain';

/** One world's rows, as the reducer reads them. */
export class MemoryRows implements RowSource {
  private readonly tables = mapTables(() => new Map<string, RowByTable[TableName]>());

  saveRows(rows: Partial<RowSet>): void {
    for (const table of TABLE_NAMES) {
      for (const row of rows[table] ?? []) this.tables[table].set(row.id, row);
    }
  }

  getRows(): RowSet {
    return mapTables((table) => this.listRows(table)) as RowSet;
  }

  fetchRows(ids: RowIds): Promise<RowSet> {
    const rows = mapTables((table) => ids[table].flatMap((id) => this.tables[table].get(id) ?? []));
    return Promise.resolve(rows as RowSet);
  }

  fetchRowsByField<Table extends keyof LookupFieldByTable>(
    table: Table,
    field: LookupFieldByTable[Table],
    values: string[],
  ): Promise<RowByTable[Table][]> {
    const isMatch = (row: object) => values.includes(String(Reflect.get(row, field)));
    return Promise.resolve(this.listRows(table).filter(isMatch));
  }

  fetchEntriesInRanges(ranges: HistoryRange[]) {
    const entries = this.listRows('counterEntries').filter((entry) =>
      ranges.some(({ itemId, since }) => entry.itemId === itemId && entry.at >= since),
    );
    return Promise.resolve(entries);
  }

  private listRows<Table extends TableName>(table: Table): RowByTable[Table][] {
    return [...this.tables[table].values()] as RowByTable[Table][];
  }
}
