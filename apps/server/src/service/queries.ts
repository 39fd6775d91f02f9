import type { World } from '@village-planner/domain';
import type { EndpointInput, EndpointResponse } from '@village-planner/domain/wire';
import { fetchRowsByIds, requireAccount, requireRole, type LoadedWorld } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { addClaims } from './claims.ts';
import type { ServiceContext } from './context.ts';
import type { ActivityPosition } from './store.ts';

const DEFAULT_ACTIVITY_LIMIT = 100;
const DEFAULT_EVENT_TYPES = [
  'collected',
  'setTotal',
  'setMissing',
  'completed',
  'taskDone',
] as const;

export const NEWEST_ACTIVITY_POSITION: ActivityPosition = {
  createdAt: Number.MAX_SAFE_INTEGER,
  order: 0,
};

function readAsMember<Result>(
  context: ServiceContext,
  userId: string,
  worldId: string,
  read: (loadedWorld: LoadedWorld) => Promise<Result> | Result,
): Promise<Result> {
  return context.store.runTransaction('read', async (transaction) =>
    read(await requireRole(transaction, worldId, userId, 'member')),
  );
}

export function listWorlds(context: ServiceContext, userId: string): Promise<World[]> {
  return context.store.runTransaction('read', async (transaction) => {
    await requireAccount(transaction, userId);
    return transaction.accounts.listWorlds(userId);
  });
}

export function listMembers(context: ServiceContext, userId: string, worldId: string) {
  return readAsMember(context, userId, worldId, ({ members }) => members);
}

export function listLists(context: ServiceContext, userId: string, worldId: string) {
  return readAsMember(context, userId, worldId, ({ repository }) => repository.listLists());
}

export function listLines(
  context: ServiceContext,
  userId: string,
  worldId: string,
  listId: string,
) {
  return readAsMember(context, userId, worldId, async ({ repository }) => {
    const { lists: [list] = [] } = await fetchRowsByIds(repository, { lists: [listId] });
    if (!list) throw createForbiddenError();
    if (list.deleted) return { materialLines: [], taskLines: [] };
    const { materialLines, taskLines } = await repository.listLines(listId);
    return {
      materialLines: await addClaims(repository, materialLines),
      taskLines: await addClaims(repository, taskLines),
    };
  });
}

function decodeActivityCursor(cursor: string): ActivityPosition {
  const match = /^(\d{1,15})\.(\d{1,15})$/.exec(cursor);
  if (!match) throw new ApiError('INVALID_REQUEST', 'query.cursor must be a nextCursor value.');
  return { createdAt: Number(match[1]), order: Number(match[2]) };
}

export function listActivity(
  context: ServiceContext,
  userId: string,
  worldId: string,
  { cursor, types, limit = DEFAULT_ACTIVITY_LIMIT }: EndpointInput<'listActivity'>['query'],
): Promise<EndpointResponse<'listActivity'>> {
  return readAsMember(context, userId, worldId, async ({ repository }) => {
    const before = cursor === undefined ? NEWEST_ACTIVITY_POSITION : decodeActivityCursor(cursor);
    const eventTypes = types === 'all' ? undefined : DEFAULT_EVENT_TYPES;
    const events = await repository.listActivity(before, limit + 1, eventTypes);
    const lastEvent = events.length > limit ? events[limit - 1] : undefined;
    return {
      events: events.slice(0, limit),
      nextCursor: lastEvent ? `${lastEvent.createdAt}.${lastEvent.order}` : null,
    };
  });
}
