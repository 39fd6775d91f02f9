import type { Database } from '@nozbe/watermelondb';
import { addLineToTotals, EMPTY_TOTALS, TABLE_NAMES, type RowSet } from '@village-planner/domain';
import type { RowTables } from './row-table.ts';
import type { ListTotalsRow, StoredRow, StoredTable } from './rows.ts';
import { STORED_TABLES } from './schema.ts';
import type { SqliteAdapter } from './sqlite-adapter.ts';

type StagedRows = { [Table in StoredTable]?: Map<string, StoredRow<Table> | null> };

/** Collects changes and stores them in one batch. Reads do not see the staged changes. */
export class Transaction {
  readonly tables: RowTables;
  private readonly stagedRows: StagedRows = {};
  /** The ids that may exist in the database without having been loaded. */
  private readonly uncheckedIds = new Map<StoredTable, Set<string>>();

  constructor(tables: RowTables) {
    this.tables = tables;
  }

  async loadRow<Table extends StoredTable>(
    table: Table,
    id: string,
  ): Promise<StoredRow<Table> | undefined> {
    const [row] = await this.tables[table].loadRowsById([id]);
    return row;
  }

  putRow<Table extends StoredTable>(table: Table, row: StoredRow<Table>): void {
    this.putCheckedRow(table, row);
    this.markUnchecked(table, row.id);
  }

  /** Like `putRow` without its look-up, for a row that is either loaded or certainly new. */
  putCheckedRow<Table extends StoredTable>(table: Table, row: StoredRow<Table>): void {
    this.getStagedRows(table).set(row.id, row);
  }

  putCheckedRowSet(rowSet: RowSet): void {
    for (const table of TABLE_NAMES) {
      for (const row of rowSet[table]) this.putCheckedRow(table, row);
    }
  }

  deleteRow(table: StoredTable, id: string): void {
    this.getStagedRows(table).set(id, null);
    this.markUnchecked(table, id);
  }

  async commit(database: Database, adapter: SqliteAdapter): Promise<void> {
    for (const [table, ids] of this.uncheckedIds) await this.tables[table].loadRowsById([...ids]);
    await this.stageListTotals();
    const prepareTable = <Table extends StoredTable>(table: Table) =>
      this.tables[table].prepareChanges(this.getStagedRows(table));
    const preparedTables = STORED_TABLES.filter((table) => this.stagedRows[table]).map(
      prepareTable,
    );
    const records = preparedTables.flatMap((prepared) => prepared.records ?? []);
    const operations = preparedTables.flatMap((prepared) => prepared.operations ?? []);
    if (records.length === 0 && operations.length === 0) return;
    try {
      adapter.addToNextBatch(operations);
      await database.batch(records);
    } catch (error) {
      for (const prepared of preparedTables) prepared.revert?.();
      throw error;
    }
    for (const prepared of preparedTables) prepared.confirm();
  }

  /** Keeps `listTotals` equal to the sum of the lines, so that no screen has to add them up. */
  private async stageListTotals(): Promise<void> {
    const terms = (['materialLines', 'taskLines'] as const).flatMap((table) =>
      [...this.getStagedRows(table)].flatMap(([id, row]) => [
        { line: this.tables[table].getLoadedRow(id), sign: -1 as const },
        { line: row, sign: 1 as const },
      ]),
    );
    const listIds = new Set(terms.flatMap(({ line }) => line?.listId ?? []));
    const storedTotals = await this.tables.listTotals.loadRowsById([...listIds]);
    const totalsByListId = new Map<string, ListTotalsRow>(
      storedTotals.map((totals) => [totals.id, totals]),
    );
    for (const { line, sign } of terms) {
      if (!line) continue;
      const totals = addLineToTotals(totalsByListId.get(line.listId) ?? EMPTY_TOTALS, line, sign);
      totalsByListId.set(line.listId, { ...totals, id: line.listId, worldId: line.worldId });
    }
    for (const [listId, totals] of totalsByListId) {
      this.getStagedRows('listTotals').set(listId, totals.target > 0 ? totals : null);
    }
  }

  private getStagedRows<Table extends StoredTable>(
    table: Table,
  ): Map<string, StoredRow<Table> | null> {
    const stagedRows: { [Key in Table]?: Map<string, StoredRow<Key> | null> } = this.stagedRows;
    return (stagedRows[table] ??= new Map<string, StoredRow<Table> | null>());
  }

  private markUnchecked(table: StoredTable, id: string): void {
    this.uncheckedIds.set(table, (this.uncheckedIds.get(table) ?? new Set<string>()).add(id));
  }
}
