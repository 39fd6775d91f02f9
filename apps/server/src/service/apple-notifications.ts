import { deleteAccount, getAppleKey } from './accounts.ts';
import type { ServiceContext } from './context.ts';

/** Apple documents the first name, and has also sent the second. */
const ACCOUNT_DELETION_TYPES = ['account-deleted', 'account-delete'];

/** Idempotent, because Apple repeats a notification until it is answered with status 200. */
export async function acceptAppleNotification(
  context: ServiceContext,
  payload: string,
): Promise<void> {
  const { type, subject, time } = await context.apple.verifyNotification(payload);
  const isAccountDeleted = ACCOUNT_DELETION_TYPES.includes(type);
  if (!isAccountDeleted && type !== 'consent-revoked') return;

  const userId = await context.store.runTransaction('write', async ({ accounts }) => {
    const account = await accounts.findAppleAccount(getAppleKey(subject));
    // A sign-in after the event is a new consent, which a delayed notification must not end.
    if (account) await accounts.deleteSessionsCreatedBefore(account.userId, time);
    return account?.userId;
  });
  if (userId === undefined) return;
  context.publishNotification({ signedOutUserId: userId });
  // Nobody can sign in to this account again, so nobody else could delete it.
  if (isAccountDeleted) await deleteAccount(context, userId);
}
