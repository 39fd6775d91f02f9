import type { Q } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { RowTable, type PreparedChanges, type RowChanges } from './row-table.ts';
import type { StoredRow, StoredTable } from './rows.ts';
import { encodeColumns } from './schema.ts';

/** The tables that grow with every edit of every member. */
export const HISTORY_TABLES: readonly StoredTable[] = ['counterEntries', 'activityEvents'];

/**
 * Keeps rows in memory for one write only. It creates no records, because WatermelonDB never frees
 * one, and the download of an old world would fill a phone's memory.
 */
export class HistoryTable<Table extends StoredTable> extends RowTable<Table> {
  private readonly rowsById = new Map<string, StoredRow<Table>>();

  async loadRows(...clauses: Q.Clause[]): Promise<StoredRow<Table>[]> {
    const rows = await this.queryRows(...clauses);
    for (const row of rows) this.rowsById.set(row.id, row);
    return rows;
  }

  getLoadedRow(id: string): StoredRow<Table> | undefined {
    return this.rowsById.get(id);
  }

  prepareChanges(changes: RowChanges<StoredRow<Table>>): PreparedChanges {
    const operations: BatchOperation[] = [];
    const effectiveChanges = new Map<string, StoredRow<Table> | null>();
    for (const [id, row] of changes) {
      const columns = row && encodeColumns(this.table, row);
      const storedRow = this.rowsById.get(id);
      const storedData = storedRow && JSON.stringify(storedRow);
      if (columns?.data === storedData) continue;
      effectiveChanges.set(id, row);
      operations.push(
        columns
          ? ['create', this.table, { ...columns, id, _status: 'created', _changed: '' }]
          : ['destroyPermanently', this.table, id],
      );
    }
    return {
      operations,
      confirm: () => {
        if (effectiveChanges.size > 0) this.notifyListeners(effectiveChanges);
      },
    };
  }

  /** Call at the end of each write. */
  releaseRows(): void {
    this.rowsById.clear();
    this.absentIds.clear();
  }
}
