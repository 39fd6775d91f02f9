import { EMPTY_STORAGE, type Counters } from '../counters/counters.ts';
import { ItemHistory } from '../counters/item-history.ts';
import { getStorageId } from '../rows/ids.ts';
import { mapTables, type RowByTable, type RowSet, type TableName } from '../rows/tables.ts';

type RowMaps = { [Table in TableName]: Map<string, RowByTable[Table]> };

function createRowMaps(): RowMaps {
  return mapTables(() => new Map<string, never>());
}

function convertToRowSet(rowMaps: RowMaps): RowSet {
  return mapTables((table) => [...rowMaps[table].values()]) as RowSet;
}

/** The keys by which `findRows` finds a table's rows. */
const KEY_GETTERS: { [Table in TableName]?: (row: RowByTable[Table]) => string[] } = {
  materialLines: (line) => [line.itemId],
  jobs: (job) => [job.subjectId],
  counterEntries: (entry) => [entry.itemId, entry.opId],
  fieldEdits: (edit) => [edit.rowId, edit.opId],
};

/** The rows of one world that a batch of ops reads, and the changes that the ops make to them. */
export class WorkingSet {
  readonly worldId: string;
  /** By item id. A history holds the batch's entries until `settleHistories` stores them. */
  readonly histories = new Map<string, ItemHistory>();
  replayedEntryCount = 0;
  private readonly loadedRows = createRowMaps();
  private readonly changedRows = createRowMaps();
  private readonly rowIdsByKey = mapTables(() => new Map<string, Set<string>>());
  private rollbackSteps: (() => void)[] = [];

  constructor(worldId: string) {
    this.worldId = worldId;
  }

  /** Adds stored rows, which do not count as changes. */
  loadRows<Table extends TableName>(table: Table, rows: readonly RowByTable[Table][]): void {
    for (const row of rows) {
      this.loadedRows[table].set(row.id, row);
      this.indexRow(table, row);
    }
  }

  getRow<Table extends TableName>(table: Table, id: string): RowByTable[Table] | undefined {
    return this.changedRows[table].get(id) ?? this.getLoadedRow(table, id);
  }

  /** The row as it was before the batch. */
  getLoadedRow<Table extends TableName>(table: Table, id: string): RowByTable[Table] | undefined {
    return this.loadedRows[table].get(id);
  }

  findRows<Table extends TableName>(
    table: Table,
    field: keyof RowByTable[Table],
    key: string,
  ): RowByTable[Table][] {
    const rowIds = [...(this.rowIdsByKey[table].get(key) ?? [])];
    return rowIds.flatMap((id) => {
      const row = this.getRow(table, id);
      return row?.[field] === key ? [row] : [];
    });
  }

  putRow<Table extends TableName>(table: Table, row: RowByTable[Table]): void {
    const rows = this.changedRows[table];
    const previousRow = rows.get(row.id);
    this.addRollbackStep(() => (previousRow ? rows.set(row.id, previousRow) : rows.delete(row.id)));
    rows.set(row.id, row);
    this.indexRow(table, row);
  }

  getHistory(itemId: string): ItemHistory {
    let history = this.histories.get(itemId);
    if (!history) {
      const lines = this.findRows('materialLines', 'itemId', itemId);
      const counters: Counters = new Map(lines.map((line) => [line.listId, line]));
      const storageItem = this.getRow('storageItems', getStorageId(this.worldId, itemId));
      if (storageItem) counters.set(null, { ...EMPTY_STORAGE, have: storageItem.have });
      const entries = this.findRows('counterEntries', 'itemId', itemId);
      history = new ItemHistory(counters, entries, () => (this.replayedEntryCount += 1));
      this.histories.set(itemId, history);
    }
    return history;
  }

  addRollbackStep(rollBack: () => void): void {
    this.rollbackSteps.push(rollBack);
  }

  /** Runs `action`, and reverts its changes if it throws. */
  runAtomically<Result>(action: () => Result): Result {
    this.rollbackSteps = [];
    try {
      return action();
    } catch (error) {
      for (const rollBack of this.rollbackSteps.reverse()) rollBack();
      throw error;
    }
  }

  /** The final version of every row that was created or changed. */
  getChangedRows(): RowSet {
    return convertToRowSet(this.changedRows);
  }

  private indexRow<Table extends TableName>(table: Table, row: RowByTable[Table]): void {
    const index = this.rowIdsByKey[table];
    for (const key of KEY_GETTERS[table]?.(row) ?? []) {
      index.set(key, (index.get(key) ?? new Set<string>()).add(row.id));
    }
  }
}
