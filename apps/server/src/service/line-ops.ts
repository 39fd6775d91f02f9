import { createLineLogOp, type LogEntry, type MaterialLine } from '@village-planner/domain';
import type { EndpointInput, EndpointResponse } from '@village-planner/domain/wire';
import { createNonMemberError, fetchRowsByIds } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { addClaims } from './claims.ts';
import { commitOps } from './commit-ops.ts';
import { createNotification } from './commits.ts';
import type { ServiceContext } from './context.ts';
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

/** Applies one log entry to a line that the caller names by id, with no cursor. */
export async function logToLine(
  context: ServiceContext,
  userId: string,
  request: LineOpRequest,
  entry: LogEntry,
): Promise<EndpointResponse<'applyDelta'>> {
  const { notification, ...response } = await context.store.runTransaction(
    'write',
    async (transaction) => {
      const lineBefore = await requireLine(transaction, userId, request);
      const { clientEventId: opId, at = Number.MAX_SAFE_INTEGER } = request;
      const repository = transaction.getWorld(lineBefore.worldId);
      const state = await repository.readState({ opIds: [opId], versions: [] });
      if (!state?.memberIds.includes(userId)) throw await createNonMemberError(repository, userId);

      // commitOps clamps the default `at` to the world clock.
      const op = { ...createLineLogOp(lineBefore, entry), id: opId, at };
      const exchange = { userId, cursor: null, ops: [op] };
      const { commit, resultsByOpId } = await commitOps(context, repository, state, [exchange]);

      const result = resultsByOpId.get(opId);
      const rows = await fetchRowsByIds(repository, { materialLines: [lineBefore.id] });
      const [line] = await addClaims(repository, rows.materialLines ?? []);
      if (!result || !line) throw new Error('clientEventId has no result, or lineId has no row.');
      return {
        result,
        line,
        notification:
          commit && createNotification(repository.worldId, commit.head, state.memberIds),
      };
    },
  );
  if (notification) context.publishNotification(notification);
  return response;
}
