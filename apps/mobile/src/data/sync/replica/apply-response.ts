import { Q } from '@nozbe/watermelondb';
import { TABLE_NAMES, type RowSet } from '@village-planner/domain';
import type { SyncResponse } from '@village-planner/domain/wire';
import type { RowTables } from '../../store/database/row-table.ts';
import type { OutboxEntry, Replica } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { getConfirmedRowId } from '../../store/prediction.ts';
import type { Store } from '../../store/store.ts';
import { estimateServerOffset, restampEntries, type RoundTrip } from './clock-correction.ts';
import { createOverlay, type WorldRow } from './confirmed-rows.ts';
import { queryOutbox } from './outbox.ts';
import { stageReplay } from './replay.ts';

/** Replaying a longer outbox after each response would make its drain quadratic. */
const MAX_REPLAYED_OP_COUNT = 250;

export interface Exchange extends RoundTrip {
  /** The replica from which the request was made. */
  replica: Replica;
  sentEntries: readonly OutboxEntry[];
  response: SyncResponse;
}

function stageResults(transaction: Transaction, { sentEntries, response }: Exchange): void {
  const resultsByOpId = new Map(response.results.map((result) => [result.opId, result]));
  for (const entry of sentEntries) {
    const result = resultsByOpId.get(entry.id);
    if (!result) throw new Error(`The sync response has no result for op ${entry.id}.`);
    if (result.outcome.status === 'refused') {
      transaction.deleteRow('outbox', entry.id);
    } else {
      transaction.putRow('outbox', {
        ...entry,
        op: { ...entry.op, at: result.at },
        status: 'acknowledged',
        acknowledgedAt: response.serverTime,
      });
    }
  }
}

/** Only an undo changes what an entry or an event means, so otherwise the server's can be shown. */
function isSettledHistoryRow(serverRow: WorldRow, predictedRow: WorldRow | undefined): boolean {
  return (
    predictedRow !== undefined &&
    'undone' in serverRow &&
    'undone' in predictedRow &&
    serverRow.undone === predictedRow.undone
  );
}

function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Stores pulled rows without a replay. A predicted row stays as it is until the next replay. */
async function stageRowsKeepingPredictions(transaction: Transaction, rows: RowSet): Promise<void> {
  const { tables } = transaction;
  for (const table of TABLE_NAMES) {
    const rowIds = rows[table].map(({ id }) => id);
    const shownRows = indexById<WorldRow>(await tables[table].loadRowsById(rowIds));
    // Only a row that the device already shows can be a predicted one.
    const confirmedRowIds = Array.from(shownRows.keys(), (id) => getConfirmedRowId(table, id));
    const confirmedRows = indexById(await tables.confirmedRows.loadRowsById(confirmedRowIds));
    for (const row of rows[table]) {
      const confirmedRow = confirmedRows.get(getConfirmedRowId(table, row.id));
      if (confirmedRow && !isSettledHistoryRow(row, shownRows.get(row.id))) {
        transaction.putCheckedRow('confirmedRows', { ...confirmedRow, row });
      } else {
        transaction.putCheckedRow(table, row);
        if (confirmedRow) transaction.deleteRow('confirmedRows', confirmedRow.id);
      }
    }
  }
}

async function queryUnansweredEntries(
  { tables }: Transaction,
  { replica, sentEntries }: Exchange,
): Promise<OutboxEntry[]> {
  const answeredIds = new Set(sentEntries.map(({ id }) => id));
  const entries = await queryOutbox(tables, replica, ['pending', 'blocked']);
  return entries.filter(({ id }) => !answeredIds.has(id));
}

/** Returns the unanswered entries, corrected, or null if nothing is stamped in the future. */
async function stageClockCorrection(
  transaction: Transaction,
  exchange: Exchange,
  { deviceTime, serverOffset }: { deviceTime: number; serverOffset: number },
): Promise<OutboxEntry[] | null> {
  const { replica, response } = exchange;
  const now = Math.max(deviceTime + serverOffset, response.serverTime, response.worldClock);
  const clock = await transaction.loadRow('opClocks', replica.id);
  if (!clock || clock.at <= now) return null;

  const entries = await queryUnansweredEntries(transaction, exchange);
  const correctedEntries = restampEntries(entries, {
    now,
    skew: Math.max(replica.serverOffset - serverOffset, 0),
    earliestTime: Math.max(replica.worldClock, ...response.results.map(({ at }) => at)),
  });
  for (const [index, entry] of correctedEntries.entries()) {
    if (entry !== entries[index]) transaction.putRow('outbox', entry);
  }
  transaction.putCheckedRow('opClocks', { ...clock, at: now });
  return correctedEntries;
}

async function hasLongOutbox(
  tables: RowTables,
  { replica, sentEntries }: Exchange,
): Promise<boolean> {
  const offset = Q.skip(sentEntries.length + MAX_REPLAYED_OP_COUNT);
  return (await queryOutbox(tables, replica, ['pending'], offset, Q.take(1))).length > 0;
}

/** The server sends a world's state before its history, but for recent events on the first page. */
function hasWholeState({ replica, response: { hasMore, rows } }: Exchange): boolean {
  const hasHistory = rows.counterEntries.length > 0 || rows.activityEvents.length > 0;
  return !hasMore || (hasHistory && replica.cursor !== null);
}

/** Returns the replica as it is once the response has been stored. */
export function advanceReplica(exchange: Exchange): Replica {
  const { replica, response } = exchange;
  return {
    ...replica,
    isDownloading: replica.isDownloading && !hasWholeState(exchange),
    cursor: response.cursor,
    worldClock: response.worldClock,
    serverOffset: estimateServerOffset(replica.serverOffset, response.serverTime, exchange),
  };
}

/**
 * Returns up to `limit` entries that follow the sent ones, before the response is stored. Returns
 * none if storing it could change them: a replay blocks ops, and a clock correction restamps them.
 */
export async function queryFollowingEntries(
  tables: RowTables,
  exchange: Exchange,
  limit: number,
): Promise<OutboxEntry[]> {
  const { replica, sentEntries, response } = exchange;
  if (sentEntries.length < limit || !(await hasLongOutbox(tables, exchange))) return [];
  const range = [Q.skip(sentEntries.length), Q.take(limit)];
  const entries = await queryOutbox(tables, replica, ['pending'], ...range);
  return entries.every(({ op }) => op.at <= response.worldClock) ? entries : [];
}

/** Stores a response's rows and cursor, and takes the answered ops off the queue, in one batch. */
export function applySyncResponse(store: Store, exchange: Exchange): Promise<void> {
  const { replica, response } = exchange;
  return store.write(async (transaction) => {
    const storedReplica = await transaction.loadRow('replicas', replica.id);
    const isStale =
      storedReplica?.accountId !== replica.accountId || storedReplica.cursor !== replica.cursor;
    if (isStale) return;

    const advancedReplica = advanceReplica(exchange);
    transaction.putCheckedRow('replicas', advancedReplica);
    stageResults(transaction, exchange);
    const correctedEntries = await stageClockCorrection(transaction, exchange, {
      deviceTime: store.getTime(),
      serverOffset: advancedReplica.serverOffset,
    });

    // In both cases another exchange follows at once, and the last one replays.
    if (response.hasMore || (await hasLongOutbox(transaction.tables, exchange))) {
      return stageRowsKeepingPredictions(transaction, response.rows);
    }
    await stageReplay(transaction, {
      worldId: replica.id,
      pulledRows: createOverlay(response.rows),
      unsentEntries: correctedEntries ?? (await queryUnansweredEntries(transaction, exchange)),
      serverTime: response.serverTime,
    });
  });
}
