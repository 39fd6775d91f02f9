import { createLogOp, type LogEntry, type MaterialLine } from '@village-planner/domain';
import type { EndpointInput, EndpointResponse } from '@village-planner/domain/wire';
import { createNonMemberError, fetchRowsByIds } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { applyOps } from './apply-ops.ts';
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

      // applyOps clamps the default `at` to the world clock.
      const op = { ...createLogOp('line', lineBefore, entry), id: opId, at };
      const exchange = { userId, cursor: null, ops: [op] };
      const { commit, resultsByOpId } = await applyOps(context, repository, state, [exchange]);
      if (commit) await repository.saveCommit(commit);

      const result = resultsByOpId.get(opId);
      if (!result) throw new Error('applyOps returned no result for clientEventId.');
      const rows = await fetchRowsByIds(repository, { materialLines: [lineBefore.id] });
      return {
        result,
        line: rows.materialLines?.[0] ?? lineBefore,
        notification:
          commit && createNotification(repository.worldId, commit.head, state.memberIds),
      };
    },
  );
  if (notification) context.publishNotification(notification);
  return response;
}
