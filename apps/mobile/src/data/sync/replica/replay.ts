import {
  applyOps,
  fetchAppliedOpIds,
  getOpListId,
  mapTables,
  TABLE_NAMES,
  type RowSource,
} from '@village-planner/domain';
import type { OutboxEntry } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { fetchStoredVersions, getConfirmedRowId, getPredictedSeq } from '../../store/prediction.ts';
import { createRowSource } from '../../store/row-source.ts';
import {
  createOverlay,
  createOverlaySource,
  queryConfirmedOverlay,
  type RowOverlay,
} from './confirmed-rows.ts';
import { OP_RETENTION_MS } from './outbox.ts';

interface ReplayInput {
  worldId: string;
  /** What the server changed since the stored cursor. */
  pulledRows?: RowOverlay;
  /** Every pending and blocked entry, oldest first. */
  unsentEntries: readonly OutboxEntry[];
  serverTime: number;
}

/**
 * After a restore, an op may need a row that another member has not resent yet. The server would
 * refuse it for good, so it is blocked until the row is back. `goneEntries` were refused as `GONE`.
 */
async function findBlockedOpIds(
  source: RowSource,
  { worldId, serverTime }: ReplayInput,
  goneEntries: readonly OutboxEntry[],
): Promise<Set<string>> {
  const blockedOpIds = new Set<string>();
  for (const { op, restoredAt } of goneEntries) {
    if (restoredAt === null || serverTime >= restoredAt + OP_RETENTION_MS) continue;
    if (op.kind === 'undo' && !blockedOpIds.has(op.args.opId)) continue;
    const listId = getOpListId(op);
    const parentIds = { worlds: [worldId], lists: listId ? [listId] : [] };
    const { worlds = [], lists = [] } = await source.fetchRows({
      ...mapTables(() => []),
      ...parentIds,
    });
    if (![...worlds, ...lists].some(({ deleted }) => deleted)) blockedOpIds.add(op.id);
  }
  return blockedOpIds;
}

/** Stages the effects of the unsent ops on `serverRows`, which take the place of the stored rows. */
async function stagePredictions(
  transaction: Transaction,
  input: ReplayInput,
  serverRows: RowOverlay,
): Promise<void> {
  const { worldId, unsentEntries } = input;
  const source = createOverlaySource(createRowSource(transaction.tables, worldId), serverRows);
  // An op whose reply was lost can already be part of the server's rows.
  const appliedOpIds = await fetchAppliedOpIds(
    source,
    unsentEntries.map(({ id }) => id),
  );
  const entries = unsentEntries.filter(({ id }) => !appliedOpIds.has(id));
  const ops = entries.map(({ op, accountId, position }) => ({
    ...op,
    actorId: accountId,
    seq: getPredictedSeq(position),
  }));
  const { outcomes, changedRows } = await applyOps(source, worldId, ops);

  for (const version of await fetchStoredVersions(transaction, worldId, changedRows)) {
    const serverRow = serverRows[version.table].get(version.rowId);
    transaction.putRow(
      'confirmedRows',
      serverRow === undefined ? version : { ...version, row: serverRow },
    );
  }
  transaction.putRowSet(changedRows);

  const reasons = outcomes.map((outcome) => outcome.status === 'refused' && outcome.reason);
  const goneEntries = entries.filter((_, index) => reasons[index] === 'GONE');
  const blockedOpIds = await findBlockedOpIds(source, input, goneEntries);
  for (const entry of unsentEntries) {
    const status = blockedOpIds.has(entry.id) ? 'blocked' : 'pending';
    if (status !== entry.status) transaction.putRow('outbox', { ...entry, status });
  }
}

/** Stages the world as the player must see it: the server's rows, with the outbox replayed. */
export async function stageReplay(transaction: Transaction, input: ReplayInput): Promise<void> {
  const { worldId, pulledRows = createOverlay(), unsentEntries } = input;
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
  if (unsentEntries.length > 0) await stagePredictions(transaction, input, serverRows);
}
