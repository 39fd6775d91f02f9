import type { OpEnvelope } from '@village-planner/domain';
import { WIRE_LIMITS, type OpResult, type SyncResponse } from '@village-planner/domain/wire';
import { createNonMemberError } from './access.ts';
import { createForbiddenError, type ApiError } from './api-error.ts';
import { commitOps, type Exchange } from './commit-ops.ts';
import { addRecentEvents, createChangePage, type ChangePage } from './change-pages.ts';
import { createNotification } from './commits.ts';
import type { ServiceContext, WorldNotification } from './context.ts';
import { createCursorMismatchError, decodeCursor, encodeCursor, type Cursor } from './cursor.ts';
import type { Commit, WorldRepository, WorldState } from './store.ts';

/** An exchange is missing if the batch's work ran out before its first op. */
type ExchangeResults = Map<Exchange, SyncResponse | ApiError>;

function isCursorInHistory({ commit }: Cursor, { commits }: WorldState): boolean {
  return (
    commit === null ||
    commits.some(({ version, token }) => version === commit.version && token === commit.token)
  );
}

/** Devices that synced together hold the same cursor, so each page is read once. */
function createPageReader(repository: WorldRepository, state: WorldState, commit?: Commit) {
  const previousHeadCursor = encodeCursor(state.head);
  const pagesByCursor = new Map<string | null, ChangePage>();
  return async (cursorText: string | null, cursor: Cursor): Promise<ChangePage> => {
    let page = pagesByCursor.get(cursorText);
    if (!page) {
      const changes =
        cursorText === previousHeadCursor
          ? (commit?.changes ?? [])
          : await repository.listChanges(cursor.tableVersions, WIRE_LIMITS.rowsPerPage + 1);
      page = createChangePage(changes, cursor, (commit ?? state).head);
      pagesByCursor.set(cursorText, page);
    }
    return page;
  };
}

/** Returns the results of `ops` up to the first op that has none. */
function listLeadingResults(ops: OpEnvelope[], resultsByOpId: Map<string, OpResult>): OpResult[] {
  const results: OpResult[] = [];
  for (const { id } of ops) {
    const result = resultsByOpId.get(id);
    if (!result) break;
    results.push(result);
  }
  return results;
}

async function processExchanges(
  context: ServiceContext,
  repository: WorldRepository,
  exchanges: Exchange[],
): Promise<{ results: ExchangeResults; notification?: WorldNotification }> {
  const cursors = new Map(exchanges.map((exchange) => [exchange, decodeCursor(exchange.cursor)]));
  const state = await repository.readState({
    opIds: exchanges.flatMap(({ ops }) => ops.map((op) => op.id)),
    versions: [...cursors.values()].flatMap((cursor) => cursor?.commit?.version ?? []),
  });
  if (!state) {
    return { results: new Map(exchanges.map((exchange) => [exchange, createForbiddenError()])) };
  }

  const results: ExchangeResults = new Map();
  const acceptedCursors = new Map<Exchange, Cursor>();
  for (const [exchange, cursor] of cursors) {
    if (!state.memberIds.includes(exchange.userId)) {
      results.set(exchange, await createNonMemberError(repository, exchange.userId));
    } else if (!cursor || !isCursorInHistory(cursor, state)) {
      results.set(exchange, createCursorMismatchError());
    } else {
      acceptedCursors.set(exchange, cursor);
    }
  }

  const acceptedExchanges = [...acceptedCursors.keys()];
  const { commit, resultsByOpId } = await commitOps(context, repository, state, acceptedExchanges);

  const readPage = createPageReader(repository, state, commit);
  for (const [exchange, cursor] of acceptedCursors) {
    const opResults = listLeadingResults(exchange.ops, resultsByOpId);
    if (opResults.length === 0 && exchange.ops.length > 0) continue;
    const page = await readPage(exchange.cursor, cursor);
    const needsRecentEvents = page.hasMore && exchange.cursor === null;
    const rows = needsRecentEvents ? await addRecentEvents(repository, page.rows) : page.rows;
    results.set(exchange, {
      ...page,
      rows,
      results: opResults,
      worldClock: (commit ?? state).head.clock,
      serverTime: context.getTime(),
    });
  }

  if (!commit || commit.changes.length === 0) return { results };
  return {
    results,
    notification: createNotification(repository.worldId, commit.head, state.memberIds),
  };
}

/** Answers concurrent exchanges of one world from one transaction. Each is refused on its own. */
export async function runExchanges(
  context: ServiceContext,
  worldId: string,
  exchanges: Exchange[],
): Promise<ExchangeResults> {
  const mode = exchanges.some(({ ops }) => ops.length > 0) ? 'write' : 'read';
  const { results, notification } = await context.store.runTransaction(mode, (transaction) =>
    processExchanges(context, transaction.getWorld(worldId), exchanges),
  );
  if (notification) context.publishNotification(notification);
  return results;
}
