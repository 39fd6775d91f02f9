import type { ListTotals, Op, RowByTable, TableName } from '@village-planner/domain';

/** Derived from the list's lines in the batch that changes them. `id` is the list's id. */
export interface ListTotalsRow extends ListTotals {
  id: string;
  worldId: string;
}

/** The stamp of the last op that this device made in a world. `id` is the world's id. */
interface OpClock {
  id: string;
  seq: number;
  at: number;
}

/** The sync state of a shared world. A local world has none. `id` is the world's id. */
export interface Replica {
  id: string;
  accountId: string;
  /** Server time minus device time, in milliseconds. */
  serverOffset: number;
  /** The world's clock at the last pull. */
  worldClock: number;
}

/** `id` is the op's id. */
export interface OutboxEntry {
  id: string;
  worldId: string;
  position: number;
  op: Op;
  /** Null while the op waits for the server's answer. */
  acknowledgedAt: number | null;
}

/** The server's version of a row that a pending op has changed. */
export interface ConfirmedRow {
  id: string;
  worldId: string;
  table: TableName;
  rowId: string;
  /** Null when the pending op created the row. */
  row: RowByTable[TableName] | null;
}

/** `id` is the item's id. */
export interface Favorite {
  id: string;
  addedAt: number;
}

export interface DeviceSettings {
  language: 'system' | 'en' | 'es';
  keepAwake: boolean;
  compactRows: boolean;
  /** The signed-in user. Shared worlds of any other account are hidden. */
  accountId: string | null;
}

export interface StoredRowByTable extends RowByTable {
  listTotals: ListTotalsRow;
  opClocks: OpClock;
  replicas: Replica;
  outbox: OutboxEntry;
  confirmedRows: ConfirmedRow;
  favorites: Favorite;
  settings: Partial<DeviceSettings> & { id: string };
}

export type StoredTable = keyof StoredRowByTable;
export type StoredRow<Table extends StoredTable> = StoredRowByTable[Table];
