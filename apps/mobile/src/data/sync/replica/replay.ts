import {
  applyOp,
  getOpListId,
  loadWorkingSet,
  mapTables,
  TABLE_NAMES,
  type Op,
  type TableName,
  type WorkingSet,
} from '@village-planner/domain';
import type { OutboxEntry } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { getConfirmedRowId, getPredictedSeq } from '../../store/prediction.ts';
import { createRowSource } from '../../store/row-source.ts';
import {
  createOverlaySource,
  queryConfirmedOverlay,
  type RowOverlay,
  type WorldRow,
} from './confirmed-rows.ts';
import { OP_RETENTION_MS } from './outbox.ts';

interface ReplayInput {
  worldId: string;
  /** What the server changed since the stored cursor. */
  pulledRows: RowOverlay;
  /** Every pending and blocked entry, oldest first. */
  unsentEntries: readonly OutboxEntry[];
  serverTime: number;
}

function hasDeletedParent(rows: WorkingSet, op: Op): boolean {
  const listId = getOpListId(op);
  const list = listId === undefined ? undefined : rows.getRow('lists', listId);
  return Boolean(list?.deleted || rows.getRow('worlds', rows.worldId)?.deleted);
}

/**
 * Applies the entries to `rows`. After a restore, an op may need a row that another member has not
 * resent yet. The server would refuse it for good, so it is blocked until the row is back.
 */
function replayEntries(
  transaction: Transaction,
  rows: WorkingSet,
  { unsentEntries, serverTime }: ReplayInput,
  appliedOpIds: ReadonlySet<string>,
): void {
  const blockedOpIds = new Set<string>();
  const canWaitForRow = ({ op, restoredAt }: OutboxEntry) =>
    restoredAt !== null &&
    serverTime < restoredAt + OP_RETENTION_MS &&
    !hasDeletedParent(rows, op) &&
    (op.kind !== 'undo' || blockedOpIds.has(op.args.opId));

  for (const entry of unsentEntries) {
    if (!appliedOpIds.has(entry.id)) {
      const stamp = { actorId: entry.accountId, seq: getPredictedSeq(entry.position) };
      const outcome = applyOp(rows, entry.op, stamp);
      const isRowGone = outcome.status === 'refused' && outcome.reason === 'GONE';
      if (isRowGone && canWaitForRow(entry)) blockedOpIds.add(entry.id);
    }
    const status = blockedOpIds.has(entry.id) ? 'blocked' : 'pending';
    if (status !== entry.status) transaction.putRow('outbox', { ...entry, status });
  }
}

async function stagePredictedRows(
  transaction: Transaction,
  worldId: string,
  table: TableName,
  predictedRows: readonly WorldRow[],
  serverRows: RowOverlay[TableName],
): Promise<void> {
  const recordTable = transaction.tables[table];
  await recordTable.loadRowsById(predictedRows.map(({ id }) => id));
  for (const predictedRow of predictedRows) {
    const rowId = predictedRow.id;
    const row = serverRows.has(rowId) ? serverRows.get(rowId) : recordTable.getLoadedRow(rowId);
    const id = getConfirmedRowId(table, rowId);
    transaction.putRow('confirmedRows', { id, worldId, table, rowId, row: row ?? null });
    transaction.putCheckedRow(table, predictedRow);
  }
}

/** Stages the world as the player must see it: the server's rows, with the outbox replayed. */
export async function stageReplay(transaction: Transaction, input: ReplayInput): Promise<void> {
  const { worldId, pulledRows, unsentEntries } = input;
  const savedRows = await queryConfirmedOverlay(transaction.tables, worldId);
  const serverRows = mapTables((table) => new Map([...savedRows[table], ...pulledRows[table]]));

  for (const table of TABLE_NAMES) {
    for (const id of savedRows[table].keys()) {
      transaction.deleteRow('confirmedRows', getConfirmedRowId(table, id));
    }
    for (const [id, row] of serverRows[table]) {
      if (row) transaction.putRow(table, row);
      else transaction.deleteRow(table, id);
    }
  }
  if (unsentEntries.length === 0) return;

  const source = createOverlaySource(createRowSource(transaction, worldId), serverRows);
  const ops = unsentEntries.map(({ op }) => op);
  // An op whose reply was lost can already be part of the server's rows.
  const appliedEntries = await source.fetchEntriesOfOps(ops.map(({ id }) => id));
  const rows = await loadWorkingSet(source, worldId, ops);
  replayEntries(transaction, rows, input, new Set(appliedEntries.map(({ opId }) => opId)));

  const predictedRows = rows.getChangedRows();
  for (const table of TABLE_NAMES) {
    await stagePredictedRows(transaction, worldId, table, predictedRows[table], serverRows[table]);
  }
}
