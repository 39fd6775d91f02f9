import type { Account, Session } from '@village-planner/domain/wire';
import type { TokenClaims } from '../auth/token-codec.ts';
import { requireAccount } from './access.ts';
import { ApiError } from './api-error.ts';
import { createRandomToken, type ServiceContext } from './context.ts';
import { DAY_MS, MINUTE_MS } from './durations.ts';
import type { SessionRecord, Transaction } from './store.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;
const SESSION_ID_BYTES = 16;

async function issueTokens(
  context: ServiceContext,
  transaction: Transaction,
  account: Account,
  { id, generation, createdAt }: Pick<SessionRecord, 'id' | 'generation' | 'createdAt'>,
): Promise<Session> {
  const now = context.getTime();
  const { userId } = account;
  const expiresAt = now + SESSION_LIFETIME_MS;
  await transaction.accounts.saveSession({ id, userId, generation, createdAt, expiresAt });
  const claims = { userId, sessionId: id, generation, expiresAt };
  const accessClaims = { ...claims, expiresAt: now + ACCESS_TOKEN_LIFETIME_MS };
  return {
    account,
    accessToken: await context.tokens.signToken('access', accessClaims),
    accessTokenLifetimeSeconds: ACCESS_TOKEN_LIFETIME_MS / 1000,
    refreshToken: await context.tokens.signToken('refresh', claims),
  };
}

export function createSession(context: ServiceContext, userId: string): Promise<Session> {
  return context.store.runTransaction('write', async (transaction) => {
    const account = await requireAccount(transaction, userId);
    const id = createRandomToken(context, SESSION_ID_BYTES);
    return issueTokens(context, transaction, account, {
      id,
      generation: 0,
      createdAt: context.getTime(),
    });
  });
}

/** Checks the signature and the expiry. `requireSession` checks for revocation. */
export async function verifyAccessToken(
  context: ServiceContext,
  accessToken = '',
): Promise<TokenClaims> {
  const claims = await context.tokens.verifyToken('access', accessToken, context.getTime());
  if (claims) return claims;
  throw new ApiError('UNAUTHENTICATED', 'The access token is missing, invalid or expired.');
}

export async function requireSession(
  { store }: ServiceContext,
  { sessionId, userId }: TokenClaims,
): Promise<void> {
  if (await store.hasSession(sessionId)) return;
  await store.runTransaction('read', (transaction) => requireAccount(transaction, userId));
  throw new ApiError('UNAUTHENTICATED', "The access token's session has ended.");
}

function rotateSession(context: ServiceContext, claims: TokenClaims): Promise<Session | undefined> {
  return context.store.runTransaction('write', async (transaction) => {
    const account = await requireAccount(transaction, claims.userId);
    const session = await transaction.accounts.findSession(claims.sessionId);
    if (!session) return undefined;
    // One generation behind is a retry after a lost reply, and ahead is a restored database.
    // Further behind, two parties hold tokens of this session, so one of them was stolen.
    if (claims.generation < session.generation - 1) {
      await transaction.accounts.deleteSession(session.id);
      return undefined;
    }
    const generation = claims.generation + 1;
    return issueTokens(context, transaction, account, { ...session, generation });
  });
}

export async function refreshSession(
  context: ServiceContext,
  refreshToken: string,
): Promise<Session> {
  const claims = await context.tokens.verifyToken('refresh', refreshToken, context.getTime());
  const session = claims && (await rotateSession(context, claims));
  if (session) return session;
  if (claims) context.publishNotification({ signedOutUserId: claims.userId });
  throw new ApiError('SESSION_ENDED', 'refreshToken is invalid, expired or revoked.');
}

export async function revokeSession(context: ServiceContext, refreshToken: string): Promise<void> {
  const claims = await context.tokens.verifyToken('refresh', refreshToken, context.getTime());
  if (!claims) return;
  await context.store.runTransaction('write', async ({ accounts }) => {
    // The account's lock keeps a concurrent refresh from saving the session again.
    await accounts.findAccount(claims.userId);
    await accounts.deleteSession(claims.sessionId);
  });
  context.publishNotification({ signedOutUserId: claims.userId });
}
