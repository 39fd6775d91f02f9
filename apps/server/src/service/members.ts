import { createEvent, getMemberRowId, type Member, type RowSet } from '@village-planner/domain';
import type { Account } from '@village-planner/domain/wire';
import { v4 as uuidv4 } from 'uuid';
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

/** Saves `rows` with an event, which takes a `seq` as an op does. */
function saveMembershipChange(
  context: ServiceContext,
  loadedWorld: LoadedWorld,
  { type, memberId }: { type: 'memberJoined' | 'memberLeft'; memberId: string },
  rows: Partial<RowSet>,
): Promise<WorldNotification> {
  const { world, head } = loadedWorld;
  const id = uuidv4({ random: context.getRandomBytes(16) });
  const at = Math.max(head.clock, context.getTime());
  const seq = head.seq + 1;
  const activityEvents = [createEvent({ id, worldId: world.id, memberId, at, seq }, { type })];
  const sequencedWorld = { ...loadedWorld, head: { ...head, seq } };
  return saveMembershipRows(context, sequencedWorld, { ...rows, activityEvents });
}

export function addMember(
  context: ServiceContext,
  loadedWorld: LoadedWorld,
  account: Account,
): Promise<WorldNotification> {
  const { world, members } = loadedWorld;
  // joinedAt is strictly increasing, because it decides who succeeds the owner.
  const joinedAt = Math.max(context.getTime(), ...members.map((member) => member.joinedAt + 1));
  const rows = { members: [createMemberRow(world.id, account, 'collaborator', joinedAt)] };
  const event = { type: 'memberJoined', memberId: account.userId } as const;
  return saveMembershipChange(context, loadedWorld, event, rows);
}

/** The longest-standing member succeeds a departing owner. A world with no members is deleted. */
function getDepartureRows(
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

/** Makes `member` a former member, and releases their jobs. */
export async function endMembership(
  context: ServiceContext,
  loadedWorld: LoadedWorld,
  member: Member,
): Promise<WorldNotification> {
  const now = Math.max(loadedWorld.head.clock, context.getTime());
  const jobs = (await loadedWorld.repository.listMemberJobs(member.userId)).map((job) => ({
    ...job,
    released: true,
    fieldTimes: { ...job.fieldTimes, released: now },
  }));
  const rows = { ...getDepartureRows(loadedWorld, member, now), jobs };
  const event = { type: 'memberLeft', memberId: member.userId } as const;
  return saveMembershipChange(context, loadedWorld, event, rows);
}

export async function leaveWorld(
  context: ServiceContext,
  userId: string,
  worldId: string,
): Promise<void> {
  const notification = await context.store.runTransaction('write', async (transaction) => {
    const loadedWorld = await requireRole(transaction, worldId, userId, 'member');
    return endMembership(context, loadedWorld, loadedWorld.caller);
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
    const invites = await repository.listLiveInvites(context.getTime());
    await repository.revokeInvites(invites.map((invite) => invite.code));
    return endMembership(context, loadedWorld, member);
  });
  if (notification) context.publishNotification(notification);
}
