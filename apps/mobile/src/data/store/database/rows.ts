import type { ListTotals, Op, RowByTable, TableName, WorldSnapshot } from '@village-planner/domain';

/** Derived from the list's lines in the batch that changes them. `id` is the list's id. */
export interface ListTotalsRow extends ListTotals {
  id: string;
  worldId: string;
}

/** The stamp of the last op that this device made in a world. `id` is the world's id. */
export interface OpClock {
  id: string;
  seq: number;
  at: number;
}

/** The sync state of a shared world. A local world has none. `id` is the world's id. */
export interface Replica {
  id: string;
  accountId: string;
  /** Identifies the snapshot of a first share. Null once the server has the world. */
  uploadId: string | null;
  /** True until a world from the server has all its lists and lines. It is hidden meanwhile. */
  isDownloading: boolean;
  /** Null pulls the whole world. */
  cursor: string | null;
  /** Server time minus device time, in milliseconds. */
  serverOffset: number;
  /** The world's clock at the last pull. */
  worldClock: number;
}

/** `id` is the op's id. Its times are server times, so the device's clock cannot expire it. */
export interface OutboxEntry {
  id: string;
  worldId: string;
  accountId: string;
  position: number;
  op: Op;
  /**
   * `blocked`: needs a row that a restored server lost, and waits until its author resends it.
   * `acknowledged`: applied by the server, and kept in case the server is restored from a backup.
   */
  status: 'pending' | 'blocked' | 'acknowledged';
  acknowledgedAt: number | null;
  /** When the device last found the server restored while it held this op. */
  restoredAt: number | null;
}

export type DetachReason =
  | 'membershipEnded'
  | 'worldDeleted'
  | 'worldUnknown'
  | 'accountUnknown'
  | 'sharingStopped'
  | 'uploadRefused'
  | 'uploadCancelled'
  | 'worldLimit';

/** Says why a shared world became a local one, until the player has read it. */
export interface DetachNotice {
  id: string;
  /** The id of the local world. */
  worldId: string;
  reason: DetachReason;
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

/** A value that belongs to this device and is never synced. */
export interface Setting {
  id: string;
  /** Null for a setting of the whole app. */
  worldId: string | null;
  name: string;
  value: unknown;
}

/** One request's part of a first share. The chunks are stored until the server has them all. */
export interface UploadChunk {
  id: string;
  worldId: string;
  chunkIndex: number;
  rows: Partial<WorldSnapshot>;
}

interface StoredRowByTable extends RowByTable {
  listTotals: ListTotalsRow;
  opClocks: OpClock;
  replicas: Replica;
  outbox: OutboxEntry;
  confirmedRows: ConfirmedRow;
  detachNotices: DetachNotice;
  favorites: Favorite;
  settings: Setting;
  uploadChunks: UploadChunk;
}

export type StoredTable = keyof StoredRowByTable;
export type StoredRow<Table extends StoredTable> = StoredRowByTable[Table];
