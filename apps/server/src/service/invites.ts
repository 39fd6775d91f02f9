import { LIMITS, type World } from '@village-planner/domain';
import {
  encodeInviteCode,
  INVITE_CODE_LENGTH,
  parseInviteCode,
  type Invite,
} from '@village-planner/domain/wire';
import { loadWorld, requireAccount, requireRole, requireWorldLimit } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { consumeAttempt, refundAttempt } from './attempts.ts';
import type { ServiceContext } from './context.ts';
import { DAY_MS } from './durations.ts';
import { addMember } from './members.ts';
import type { Transaction } from './store.ts';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

function createInvalidInviteError(): ApiError {
  return new ApiError('INVITE_INVALID', 'code is unknown, expired or revoked.');
}

async function findInvite(transaction: Transaction, typedCode: string) {
  const code = parseInviteCode(typedCode);
  return code === null ? undefined : transaction.invites.findInvite(code);
}

async function findLiveInvite(transaction: Transaction, typedCode: string, now: number) {
  const invite = await findInvite(transaction, typedCode);
  return invite && !invite.revoked && now < invite.expiresAt ? invite : undefined;
}

export function listInvites(
  context: ServiceContext,
  userId: string,
  worldId: string,
): Promise<Invite[]> {
  return context.store.runTransaction('read', async (transaction) => {
    const { repository } = await requireRole(transaction, worldId, userId, 'owner');
    return repository.listLiveInvites(context.getTime());
  });
}

export function createInvite(
  context: ServiceContext,
  userId: string,
  worldId: string,
): Promise<Invite> {
  return context.store.runTransaction('write', async (transaction) => {
    await requireRole(transaction, worldId, userId, 'owner');
    await consumeAttempt(context, transaction, 'createdInvitesPerWorld', worldId);
    let invite: Invite;
    do {
      invite = {
        code: encodeInviteCode(context.getRandomBytes(INVITE_CODE_LENGTH)),
        worldId,
        createdBy: userId,
        expiresAt: context.getTime() + INVITE_LIFETIME_MS,
        revoked: false,
      };
    } while (!(await transaction.invites.insertInvite(invite)));
    return invite;
  });
}

export function revokeInvite(
  context: ServiceContext,
  userId: string,
  worldId: string,
  typedCode: string,
): Promise<void> {
  return context.store.runTransaction('write', async (transaction) => {
    const { repository } = await requireRole(transaction, worldId, userId, 'owner');
    const invite = await findInvite(transaction, typedCode);
    if (invite?.worldId !== worldId) throw createForbiddenError();
    await repository.revokeInvites([invite.code]);
  });
}

/**
 * Looks up a code in a transaction that commits even if the code is invalid, so that the failed
 * attempt is counted. The counters' row locks keep parallel guesses within the limits.
 */
function findInviteWithinLimits(
  context: ServiceContext,
  { userId, address }: { userId: string; address: string },
  typedCode: string,
): Promise<Invite | undefined> {
  return context.store.runTransaction('write', async (transaction) => {
    await consumeAttempt(context, transaction, 'invalidInvitesPerAccount', userId);
    await consumeAttempt(context, transaction, 'invalidInvitesPerAddress', address);
    const invite = await findLiveInvite(transaction, typedCode, context.getTime());
    if (invite) {
      await refundAttempt(transaction, 'invalidInvitesPerAccount', userId);
      await refundAttempt(transaction, 'invalidInvitesPerAddress', address);
    }
    return invite;
  });
}

export async function redeemInvite(
  context: ServiceContext,
  caller: { userId: string; address: string },
  typedCode: string,
): Promise<World> {
  const invite = await findInviteWithinLimits(context, caller, typedCode);
  if (!invite) throw createInvalidInviteError();

  const { world, notification } = await context.store.runTransaction(
    'write',
    async (transaction) => {
      const account = await requireAccount(transaction, caller.userId);
      const loadedWorld = await loadWorld(transaction, invite.worldId);
      const now = context.getTime();
      // A revocation may have committed before this transaction acquired the world's lock.
      const isLive = (await findLiveInvite(transaction, invite.code, now)) !== undefined;
      if (!isLive || !loadedWorld || loadedWorld.world.deleted) throw createInvalidInviteError();

      const { world, members } = loadedWorld;
      if (members.some((member) => member.userId === account.userId)) return { world };
      if (members.length >= LIMITS.membersPerWorld) {
        throw new ApiError('WORLD_FULL', `The world has ${LIMITS.membersPerWorld} members.`);
      }
      await requireWorldLimit(context, transaction, account.userId);
      return { world, notification: await addMember(context, loadedWorld, account) };
    },
  );
  if (notification) context.publishNotification(notification);
  return world;
}
