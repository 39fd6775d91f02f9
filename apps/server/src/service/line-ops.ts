import { createLineLogOp, type LogEntry, type MaterialLine } from '@village-planner/domain';
import type { EndpointInput, EndpointResponse } from '@village-planner/domain/wire';
import { ApiError, createForbiddenError } from './api-error.ts';
import { addClaims } from './claims.ts';
import { encodeCursor } from './cursor.ts';
import type { QueueContext } from './exchange-queue.ts';
import type { Transaction } from './store.ts';

type LineOpRequest = Omit<EndpointInput<'applyDelta'>['body'], 'delta'>;

async function requireLine(
  transaction: Transaction,
  userId: string,
  { lineId, worldId }: LineOpRequest,
): Promise<MaterialLine> {
  const candidates = await transaction.accounts.findLines(userId, lineId);
  const [line, otherLine] = candidates.filter(
    (candidate) => worldId === undefined || candidate.worldId === worldId,
  );
  if (!line) throw createForbiddenError();
  if (otherLine) throw new ApiError('INVALID_REQUEST', 'lineId is ambiguous without worldId.');
  return line;
}

/** Sends one log entry, for a line that the caller names by id, as an exchange of one op. */
export async function logToLine(
  { store, exchangeQueue }: QueueContext,
  userId: string,
  request: LineOpRequest,
  entry: LogEntry,
): Promise<EndpointResponse<'applyDelta'>> {
  // The exchange clamps the default `at` to the world clock.
  const { clientEventId: id, at = Number.MAX_SAFE_INTEGER } = request;
  const { worldId, ...exchange } = await store.runTransaction('read', async (transaction) => {
    const line = await requireLine(transaction, userId, request);
    const state = await transaction.getWorld(line.worldId).readState({ opIds: [], versions: [] });
    const ops = [{ ...createLineLogOp(line, entry), id, at }];
    return { worldId: line.worldId, userId, ops, cursor: state ? encodeCursor(state.head) : null };
  });
  const [result] = (await exchangeQueue.runExchange(worldId, exchange)).results;
  const [line] = await store.runTransaction('read', async (transaction) =>
    addClaims(transaction.getWorld(worldId), [await requireLine(transaction, userId, request)]),
  );
  if (!result || !line) throw new Error('clientEventId has no result, or lineId has no row.');
  return { result, line };
}
