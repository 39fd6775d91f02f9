import type { CounterEntry } from '../rows/schemas.ts';
import {
  createRowSet,
  mapTables,
  TABLE_NAMES,
  type RowByTable,
  type RowSet,
  type TableName,
} from '../rows/tables.ts';

type RowMaps = { [Table in TableName]: Map<string, RowByTable[Table]> };

function createRowMaps(): RowMaps {
  return mapTables(() => new Map<string, never>());
}

/** The rows of one world that a batch of ops reads, and the changes that the ops make to them. */
export class WorkingSet {
  readonly worldId: string;
  private readonly loadedRows = createRowMaps();
  private readonly changedRows = createRowMaps();
  private readonly entryIdsByCounterId = new Map<string, Set<string>>();
  private readonly entryIdsByOpId = new Map<string, Set<string>>();
  private rollbackSteps: (() => void)[] = [];

  constructor(worldId: string) {
    this.worldId = worldId;
  }

  /** Adds stored rows, which do not count as changes. */
  loadRows<Table extends TableName>(table: Table, rows: readonly RowByTable[Table][]): void {
    for (const row of rows) {
      this.loadedRows[table].set(row.id, row);
      this.indexRow(row);
    }
  }

  getRow<Table extends TableName>(table: Table, id: string): RowByTable[Table] | undefined {
    return this.changedRows[table].get(id) ?? this.loadedRows[table].get(id);
  }

  putRow<Table extends TableName>(table: Table, row: RowByTable[Table]): void {
    const rows = this.changedRows[table];
    const previousRow = rows.get(row.id);
    this.rollbackSteps.push(() =>
      previousRow ? rows.set(row.id, previousRow) : rows.delete(row.id),
    );
    rows.set(row.id, row);
    this.indexRow(row);
  }

  getEntriesOfCounter(counterId: string): CounterEntry[] {
    return this.getEntries(this.entryIdsByCounterId.get(counterId));
  }

  getEntriesOfOp(opId: string): CounterEntry[] {
    return this.getEntries(this.entryIdsByOpId.get(opId));
  }

  /** Runs `action`, and reverts its `putRow` calls if it throws. */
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
    const rowSet = createRowSet();
    const collectRows = <Table extends TableName>(table: Table) => {
      for (const row of this.changedRows[table].values()) rowSet[table].push(row);
    };
    TABLE_NAMES.forEach(collectRows);
    return rowSet;
  }

  private getEntries(entryIds: Iterable<string> = []): CounterEntry[] {
    return Array.from(entryIds, (id) => this.getRow('counterEntries', id)).filter(
      (entry) => entry !== undefined,
    );
  }

  private indexRow(row: RowByTable[TableName]): void {
    if (!('counterId' in row)) return;
    addToIndex(this.entryIdsByCounterId, row.counterId, row.id);
    addToIndex(this.entryIdsByOpId, row.opId, row.id);
  }
}

function addToIndex(index: Map<string, Set<string>>, key: string, id: string): void {
  index.set(key, (index.get(key) ?? new Set<string>()).add(id));
}
