import { TABLE_NAMES, type RowSet, type TableName } from '../rows/tables.ts';

export type SnapshotTable = Exclude<TableName, 'counterEntries' | 'fieldEdits'>;

/** A world without the history of its ops: what a first share uploads and a backup holds. */
export type WorldSnapshot = Pick<RowSet, SnapshotTable>;

/** In the order in which a snapshot's chunks must hold them. Events go oldest first. */
export const SNAPSHOT_TABLES = TABLE_NAMES.filter(
  (table): table is SnapshotTable => table !== 'counterEntries' && table !== 'fieldEdits',
);
