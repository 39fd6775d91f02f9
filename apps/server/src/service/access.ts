import {
  getMemberRowId,
  mapTables,
  type Member,
  type RowIds,
  type RowSet,
  type World,
} from '@village-planner/domain';
import type { Account } from '@village-planner/domain/wire';
import { ApiError, createForbiddenError } from './api-error.ts';
import type { ServiceContext } from './context.ts';
import type { Transaction, WorldHead, WorldRepository } from './store.ts';

/** A world as one transaction sees it. */
export interface LoadedWorld {
  repository: WorldRepository;
  head: WorldHead;
  world: World;
  /** The present members, longest-standing first. */
  members: Member[];
}

export function fetchRowsByIds(
  repository: WorldRepository,
  ids: Partial<RowIds>,
): Promise<Partial<RowSet>> {
  return repository.fetchRows(mapTables((table) => ids[table] ?? []));
}

export async function requireAccount(transaction: Transaction, userId: string): Promise<Account> {
  const account = await transaction.accounts.findAccount(userId);
  if (!account) throw new ApiError('ACCOUNT_UNKNOWN', "The token's account does not exist.");
  return account;
}

/** Throws unless the account may have one more world. The caller holds the account's lock. */
export async function requireWorldLimit(
  { limits }: ServiceContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  if ((await transaction.accounts.listWorlds(userId)).length < limits.worlds) return;
  throw new ApiError('WORLD_LIMIT', `The account is a member of ${limits.worlds} worlds.`);
}

/** A non-member gets the same error whether or not the world exists. */
export async function createNonMemberError(
  repository: WorldRepository,
  userId: string,
): Promise<ApiError> {
  const memberRowId = getMemberRowId(repository.worldId, userId);
  const { members = [] } = await fetchRowsByIds(repository, { members: [memberRowId] });
  return createForbiddenError(members.length > 0 ? 'MEMBERSHIP_ENDED' : undefined);
}

/** Checks no permission. In a write transaction it locks the world. */
export async function loadWorld(
  transaction: Transaction,
  worldId: string,
): Promise<LoadedWorld | undefined> {
  const repository = transaction.getWorld(worldId);
  const state = await repository.readState({ opIds: [], versions: [] });
  if (!state) return undefined;
  const { worlds: [world] = [], members = [] } = await fetchRowsByIds(repository, {
    worlds: [worldId],
    members: state.memberIds.map((userId) => getMemberRowId(worldId, userId)),
  });
  members.sort((left, right) => left.joinedAt - right.joinedAt || left.id.localeCompare(right.id));
  return world && { repository, head: state.head, world, members };
}

export async function requireRole(
  transaction: Transaction,
  worldId: string,
  userId: string,
  role: 'member' | 'owner',
): Promise<LoadedWorld & { caller: Member }> {
  const loadedWorld = await loadWorld(transaction, worldId);
  const caller = loadedWorld?.members.find((member) => member.userId === userId);
  if (!loadedWorld || !caller) {
    throw await createNonMemberError(transaction.getWorld(worldId), userId);
  }
  if (loadedWorld.world.deleted) throw createForbiddenError('WORLD_DELETED');
  if (role === 'owner' && caller.role !== 'owner') throw createForbiddenError('OWNER_ONLY');
  return { ...loadedWorld, caller };
}
