import type { CounterEntry } from '../rows/history-schemas.ts';
import type { RowByTable, RowSet, TableName } from '../rows/tables.ts';

export type RowIds = Record<TableName, string[]>;

/** The fields, besides `id`, by which the reducer looks rows up. A host indexes each. */
export interface LookupFieldByTable {
  materialLines: 'itemId';
  jobs: 'subjectId';
  counterEntries: 'opId';
  fieldEdits: 'opId' | 'rowId';
}

export interface HistoryRange {
  itemId: string;
  /** Inclusive lower bound on the entries' `at`. */
  since: number;
}

/** Read access to the stored rows of one world. An id of another world matches nothing. */
export interface RowSource {
  fetchRows(ids: RowIds): Promise<Partial<RowSet>>;
  /** The rows whose `field` is one of `values`, which are distinct and at least one. */
  fetchRowsByField<Table extends keyof LookupFieldByTable>(
    table: Table,
    field: LookupFieldByTable[Table],
    values: string[],
  ): Promise<RowByTable[Table][]>;
  fetchEntriesInRanges(ranges: HistoryRange[]): Promise<CounterEntry[]>;
}
