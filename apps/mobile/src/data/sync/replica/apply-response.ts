import { TABLE_NAMES, type RowSet } from '@village-planner/domain';
import type { SyncResponse } from '@village-planner/domain/wire';
import type { OutboxEntry, Replica } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { getConfirmedRowId, indexById } from '../../store/prediction.ts';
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
  /** The entries that `response` has results for. The server may leave the last sent ones out. */
  answeredEntries: readonly OutboxEntry[];
  response: SyncResponse;
}

function stageResults(transaction: Transaction, { answeredEntries, response }: Exchange): void {
  const resultsByOpId = new Map(response.results.map((result) => [result.opId, result]));
  for (const entry of answeredEntries) {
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

/** Stores pulled rows without a replay. A predicted row stays as it is until the next replay. */
async function stageRowsKeepingPredictions(transaction: Transaction, rows: RowSet): Promise<void> {
  const { tables } = transaction;
  for (const table of TABLE_NAMES) {
    const rowIds = rows[table].map(({ id }) => id);
    const shownRows = indexById<WorldRow>(await tables[table].fetchRowsById(rowIds));
    // Only a row that the device already shows can be a predicted one.
    const confirmedRowIds = Array.from(shownRows.keys(), (id) => getConfirmedRowId(table, id));
    const confirmedRows = indexById(await tables.confirmedRows.fetchRowsById(confirmedRowIds));
    for (const row of rows[table]) {
      const confirmedRow = confirmedRows.get(getConfirmedRowId(table, row.id));
      if (confirmedRow && !isSettledHistoryRow(row, shownRows.get(row.id))) {
        transaction.putRow('confirmedRows', { ...confirmedRow, row });
      } else {
        transaction.putRow(table, row);
        if (confirmedRow) transaction.deleteRow('confirmedRows', confirmedRow.id);
      }
    }
  }
}

async function queryUnansweredEntries(
  { tables }: Transaction,
  { replica, answeredEntries }: Exchange,
): Promise<OutboxEntry[]> {
  const answeredIds = new Set(answeredEntries.map(({ id }) => id));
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
  const clock = await transaction.tables.opClocks.fetchRow(replica.id);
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
  transaction.putRow('opClocks', { ...clock, at: now });
  return correctedEntries;
}

async function isDrainingLongOutbox(
  store: Store,
  { replica, answeredEntries }: Exchange,
): Promise<boolean> {
  if (answeredEntries.length === 0) return false;
  const range = { offset: answeredEntries.length + MAX_REPLAYED_OP_COUNT, limit: 1 };
  return (await queryOutbox(store.tables, replica, 'pending', range)).length > 0;
}

/** The server sends a world's state before its history, but for recent events on the first page. */
function hasWholeState({ replica, response: { hasMore, rows } }: Exchange): boolean {
  const hasHistory = rows.counterEntries.length > 0 || rows.activityEvents.length > 0;
  return !hasMore || (hasHistory && replica.cursor !== null);
}

/** Returns the replica as it is once the response has been stored. */
function advanceReplica(exchange: Exchange): Replica {
  const { replica, response } = exchange;
  return {
    ...replica,
    isDownloading: replica.isDownloading && !hasWholeState(exchange),
    cursor: response.cursor,
    worldClock: response.worldClock,
    serverOffset: estimateServerOffset(replica.serverOffset, response.serverTime, exchange),
  };
}

/** Stores a response's rows and cursor, and takes the answered ops off the queue, in one batch. */
export function applySyncResponse(store: Store, exchange: Exchange): Promise<void> {
  const { replica, response } = exchange;
  return store.write(async (transaction) => {
    const storedReplica = await store.tables.replicas.fetchRow(replica.id);
    const isStale =
      storedReplica?.accountId !== replica.accountId || storedReplica.cursor !== replica.cursor;
    if (isStale) return;

    const advancedReplica = advanceReplica(exchange);
    transaction.putRow('replicas', advancedReplica);
    stageResults(transaction, exchange);
    const correctedEntries = await stageClockCorrection(transaction, exchange, {
      deviceTime: store.getTime(),
      serverOffset: advancedReplica.serverOffset,
    });

    // In both cases another exchange follows at once, and the last one replays.
    if (response.hasMore || (await isDrainingLongOutbox(store, exchange))) {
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
