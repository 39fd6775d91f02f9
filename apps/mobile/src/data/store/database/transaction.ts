import type { Database } from '@nozbe/watermelondb';
import { TABLE_NAMES, type RowSet } from '@village-planner/domain';
import { encodeRow } from './columns.ts';
import { updateListTotals } from './list-totals.ts';
import type { StoredRow, StoredTable } from './rows.ts';
import type { SqliteAdapter } from './sqlite-adapter.ts';
import { encodeChanges } from './statements.ts';
import { getTable, type Tables } from './tables.ts';

type StagedRows = { [Table in StoredTable]?: Map<string, StoredRow<Table> | null> };

/** Collects changes and stores them in one batch. Reads do not see the staged changes. */
export class Transaction {
  readonly tables: Tables;
  private readonly database: Database;
  private readonly adapter: SqliteAdapter;
  private stagedRows: StagedRows = {};
  private statements: string[] = [];

  constructor(tables: Tables, database: Database, adapter: SqliteAdapter) {
    this.tables = tables;
    this.database = database;
    this.adapter = adapter;
  }

  putRow<Table extends StoredTable>(table: Table, row: StoredRow<Table>): void {
    this.getStagedRows(table).set(row.id, row);
  }

  putRowSet(rowSet: Partial<RowSet>): void {
    for (const table of TABLE_NAMES) {
      for (const row of rowSet[table] ?? []) this.putRow(table, row);
    }
  }

  deleteRow(table: StoredTable, id: string): void {
    this.getStagedRows(table).set(id, null);
  }

  /** Stages SQL that runs before the staged rows are written. No observer learns of its changes. */
  addStatement(sql: string): void {
    this.statements.push(sql);
  }

  /** For new rows that no observed query can match yet. It creates no records and no list totals. */
  insertUnobservedRows<Table extends StoredTable>(
    table: Table,
    rows: readonly StoredRow<Table>[],
  ): void {
    const values = rows.map((row) => encodeRow(this.tables[table].layout, row));
    this.statements.push(...encodeChanges(table, values, []));
  }

  /**
   * Stores what is staged, all or nothing. `store.write` calls it at the end. A write that is too
   * large for memory calls it for each part, and must cope with a failure between two parts.
   */
  async commit(): Promise<void> {
    await this.stageListTotals();
    const preparers = await Promise.all(
      (Object.keys(this.stagedRows) as StoredTable[]).map((table) =>
        getTable(this.tables, table).loadChanges(this.getStagedRows(table)),
      ),
    );
    const preparedTables = preparers.map((prepareChanges) => prepareChanges());
    const records = preparedTables.flatMap((prepared) => prepared.records ?? []);
    const statements = [
      ...this.statements,
      ...preparedTables.flatMap((prepared) => prepared.statements ?? []),
    ];
    this.stagedRows = {};
    this.statements = [];
    if (records.length === 0 && statements.length === 0) return;
    try {
      this.adapter.addToNextBatch(statements);
      await this.database.batch(records);
    } catch (error) {
      for (const prepared of preparedTables) prepared.onFailed?.();
      throw error;
    }
    for (const prepared of preparedTables) prepared.onCommitted?.();
  }

  /** Keeps `listTotals` equal to the sum of the lines, so that no screen has to add them up. */
  private async stageListTotals(): Promise<void> {
    const { materialLines, taskLines } = this.stagedRows;
    if (!materialLines && !taskLines) return;
    const oldLines = [
      ...(await this.tables.materialLines.fetchRowsById([...(materialLines?.keys() ?? [])])),
      ...(await this.tables.taskLines.fetchRowsById([...(taskLines?.keys() ?? [])])),
    ];
    const newLines = [...(materialLines?.values() ?? []), ...(taskLines?.values() ?? [])].filter(
      (line) => line !== null,
    );
    const listIds = new Set([...oldLines, ...newLines].map(({ listId }) => listId));
    const storedTotals = await this.tables.listTotals.fetchRowsById([...listIds]);
    const totalsByListId = new Map(storedTotals.map((totals) => [totals.id, totals]));
    updateListTotals(totalsByListId, oldLines, -1);
    updateListTotals(totalsByListId, newLines, 1);
    for (const totals of totalsByListId.values()) {
      if (totals.target > 0) this.putRow('listTotals', totals);
      else this.deleteRow('listTotals', totals.id);
    }
  }

  private getStagedRows<Table extends StoredTable>(
    table: Table,
  ): Map<string, StoredRow<Table> | null> {
    const stagedRows: { [Key in Table]?: Map<string, StoredRow<Key> | null> } = this.stagedRows;
    return (stagedRows[table] ??= new Map<string, StoredRow<Table> | null>());
  }
}
