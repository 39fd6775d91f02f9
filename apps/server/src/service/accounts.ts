import { LIMITS } from '@village-planner/domain';
import { nameSchema, normalizeText } from '@village-planner/domain/validation';
import type { Account } from '@village-planner/domain/wire';
import { v4 as uuidv4, v5 as uuidv5 } from 'uuid';
import { loadWorld, requireAccount } from './access.ts';
import { ApiError } from './api-error.ts';
import type { ServiceContext, WorldNotification } from './context.ts';
import { endMembership, saveMembershipRows } from './members.ts';

/** Changing this namespace detaches every Apple ID from its account. */
const APPLE_KEY_NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-2b7e5d90a614';

function convertToDisplayName(fullName: string): string {
  const graphemes = Array.from(new Intl.Segmenter().segment(normalizeText(fullName)));
  const name = graphemes
    .slice(0, LIMITS.nameLength)
    .map(({ segment }) => segment)
    .join('')
    .trim();
  return nameSchema.allows(name) ? name : '';
}

/** The store holds this hash, not Apple's identifier. */
export function getAppleKey(appleSubject: string): string {
  return uuidv5(appleSubject, APPLE_KEY_NAMESPACE);
}

/** Creates the account of a verified Apple subject if it does not exist, and returns its user id. */
export function registerAccount(
  context: ServiceContext,
  appleSubject: string,
  fullName = '',
): Promise<string> {
  const appleKey = getAppleKey(appleSubject);
  const displayName = convertToDisplayName(fullName);
  return context.store.runTransaction('write', async ({ accounts }) => {
    // A derived id survives the loss of the database. But where a deleted account's entries remain
    // under that id, it would put the player's name back on them.
    const isIdUsed = (await accounts.listMemberships(appleKey)).length > 0;
    const userId = isIdUsed ? uuidv4({ random: context.getRandomBytes(16) }) : appleKey;
    await accounts.insertAccount({ userId, displayName }, appleKey);

    const account = await accounts.findAppleAccount(appleKey);
    if (!account) throw new ApiError('SIGN_IN_FAILED', 'The account was deleted during sign-in.');
    if (account.displayName === '') await accounts.renameAccount(account.userId, displayName);
    return account.userId;
  });
}

export function getAccount(context: ServiceContext, userId: string): Promise<Account> {
  return context.store.runTransaction('read', (transaction) => requireAccount(transaction, userId));
}

export async function renameAccount(
  context: ServiceContext,
  userId: string,
  displayName: string,
): Promise<Account> {
  const notifications: WorldNotification[] = [];
  await context.store.runTransaction('write', async (transaction) => {
    await requireAccount(transaction, userId);
    await transaction.accounts.renameAccount(userId, displayName);
    for (const { worldId } of await transaction.accounts.listMemberships(userId)) {
      const loadedWorld = await loadWorld(transaction, worldId);
      const member = loadedWorld?.members.find((candidate) => candidate.userId === userId);
      if (!loadedWorld || !member) continue;
      const rows = { members: [{ ...member, displayName }] };
      notifications.push(await saveMembershipRows(context, loadedWorld, rows));
    }
  });
  for (const notification of notifications) context.publishNotification(notification);
  return { userId, displayName };
}

/** Idempotent. The amounts that the account logged stay in other members' worlds, with no name. */
export async function deleteAccount(context: ServiceContext, userId: string): Promise<void> {
  // Revocation comes first: if Apple is unreachable, the grants must remain for the retry.
  const grants = await context.store.runTransaction('read', ({ accounts }) =>
    accounts.listAppleGrants(userId),
  );
  for (const grant of grants) await context.apple.revokeGrant(grant);

  const notifications: WorldNotification[] = [];
  await context.store.runTransaction('write', async (transaction) => {
    if (!(await transaction.accounts.findAccount(userId))) return;
    for (const membership of await transaction.accounts.listMemberships(userId)) {
      const loadedWorld = await loadWorld(transaction, membership.worldId);
      if (!loadedWorld) continue;
      if (loadedWorld.members.every((member) => member.userId === userId)) {
        await loadedWorld.repository.deleteAllRows();
        continue;
      }
      // `membership` was read before the world's lock, so only `loadedWorld` is current.
      const member = loadedWorld.members.find((candidate) => candidate.userId === userId);
      if (member) {
        notifications.push(
          await endMembership(context, loadedWorld, { ...member, displayName: '' }),
        );
        continue;
      }
      const leftAt = membership.leftAt ?? context.getTime();
      const members = [{ ...membership, displayName: '', role: 'collaborator' as const, leftAt }];
      notifications.push(await saveMembershipRows(context, loadedWorld, { members }));
    }
    await transaction.accounts.deleteAccount(userId);
  });
  context.publishNotification({ signedOutUserId: userId });
  for (const notification of notifications) context.publishNotification(notification);
}
