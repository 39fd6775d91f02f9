import { getMemberRowId, type Member, type RowSet } from '@village-planner/domain';
import type { Account } from '@village-planner/domain/wire';
import { fetchRowsByIds, requireRole, type LoadedWorld } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { createCommit, createNotification } from './commits.ts';
import type { ServiceContext, WorldNotification } from './context.ts';

export function createMemberRow(
  worldId: string,
  { userId, displayName }: Account,
  role: Member['role'],
  joinedAt: number,
): Member {
  const id = getMemberRowId(worldId, userId);
  return { id, worldId, userId, displayName, role, joinedAt, leftAt: null };
}

/** Saves rows that no op produced. The notification also reaches members who join or leave. */
export async function saveMembershipRows(
  context: ServiceContext,
  { repository, head, members }: LoadedWorld,
  rows: Partial<RowSet>,
): Promise<WorldNotification> {
  const commit = createCommit(context, head, rows);
  await repository.saveCommit(commit);
  const userIds = new Set([...members, ...(rows.members ?? [])].map((member) => member.userId));
  return createNotification(repository.worldId, commit.head, [...userIds]);
}

/** The longest-standing member succeeds a departing owner. A world with no members is deleted. */
export function getDepartureRows(
  { world, members }: LoadedWorld,
  member: Member,
  now: number,
): Partial<RowSet> {
  const formerMember: Member = { ...member, role: 'collaborator', leftAt: now };
  if (member.role !== 'owner') return { members: [formerMember] };
  const successor = members.find(({ userId }) => userId !== member.userId);
  if (!successor) return { members: [formerMember], worlds: [{ ...world, deleted: true }] };
  return {
    members: [formerMember, { ...successor, role: 'owner' }],
    worlds: [{ ...world, ownerId: successor.userId }],
  };
}

export async function leaveWorld(
  context: ServiceContext,
  userId: string,
  worldId: string,
): Promise<void> {
  const notification = await context.store.runTransaction('write', async (transaction) => {
    const loadedWorld = await requireRole(transaction, worldId, userId, 'member');
    const rows = getDepartureRows(loadedWorld, loadedWorld.caller, context.getTime());
    return saveMembershipRows(context, loadedWorld, rows);
  });
  context.publishNotification(notification);
}

export async function removeMember(
  context: ServiceContext,
  ownerId: string,
  worldId: string,
  userId: string,
): Promise<void> {
  const notification = await context.store.runTransaction('write', async (transaction) => {
    const loadedWorld = await requireRole(transaction, worldId, ownerId, 'owner');
    if (userId === ownerId) {
      throw new ApiError('INVALID_REQUEST', 'userId is the owner. Use POST /worlds/:id/leave.');
    }
    const { repository } = loadedWorld;
    const { members: [member] = [] } = await fetchRowsByIds(repository, {
      members: [getMemberRowId(worldId, userId)],
    });
    if (!member) throw createForbiddenError();
    if (member.leftAt !== null) return undefined;

    // The removed member could otherwise rejoin with a code that they kept.
    const now = context.getTime();
    const invites = await repository.listLiveInvites(now);
    await repository.revokeInvites(invites.map((invite) => invite.code));
    return saveMembershipRows(context, loadedWorld, getDepartureRows(loadedWorld, member, now));
  });
  if (notification) context.publishNotification(notification);
}
