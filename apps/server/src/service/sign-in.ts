import { hash } from 'node:crypto';
import type { AppleCredential, BrowserSignIn, Session } from '@village-planner/domain/wire';
import { type } from 'arktype';
import { registerAccount } from './accounts.ts';
import { ApiError } from './api-error.ts';
import { consumeAttempt } from './attempts.ts';
import { createRandomToken, type ServiceContext } from './context.ts';
import { MINUTE_MS } from './durations.ts';
import { createSession } from './sessions.ts';

/** Must equal `scheme` in the app's Expo config. */
const APP_URL_PROTOCOL = 'villageplanner:';
const SIGN_IN_TIMEOUT_MS = 15 * MINUTE_MS;
const ONE_TIME_CODE_LIFETIME_MS = 5 * MINUTE_MS;

/** The form that Apple's page posts to the callback. */
export const appleCallbackSchema = type({
  state: 'string',
  'id_token?': 'string',
  'code?': 'string',
  /** JSON, and present only on the first authorization. */
  'user?': 'string',
  'error?': 'string',
});
type AppleCallback = typeof appleCallbackSchema.infer;

const appleUserSchema = type('string.json.parse').to({
  name: { 'firstName?': 'string | null', 'lastName?': 'string | null' },
});

interface PendingBrowserSignIn {
  returnUrl: string;
  verifierHash: string;
}

/** The store holds only hashes of secrets. */
function hashSecret(...parts: string[]): string {
  return hash('sha256', parts.join(' '), 'base64url');
}

function saveTicket(context: ServiceContext, key: string, value: string, lifetimeMs: number) {
  return context.store.runTransaction('write', ({ temporary }) =>
    temporary.saveTicket(key, value, context.getTime() + lifetimeMs),
  );
}

async function requireTicket(context: ServiceContext, key: string, name: string): Promise<string> {
  const value = await context.store.runTransaction('write', ({ temporary }) =>
    temporary.takeTicket(key, context.getTime()),
  );
  if (value !== undefined) return value;
  throw new ApiError('SIGN_IN_FAILED', `${name} is unknown, expired or already used.`);
}

export async function createNonce(context: ServiceContext, address: string): Promise<string> {
  await context.store.runTransaction('write', (transaction) =>
    consumeAttempt(context, transaction, 'signInsPerAddress', address),
  );
  const nonce = createRandomToken(context);
  await saveTicket(context, hashSecret('nonce', nonce), '', SIGN_IN_TIMEOUT_MS);
  return nonce;
}

/** Returns the user id of the credential's account. */
async function acceptCredential(
  context: ServiceContext,
  { identityToken, authorizationCode, fullName }: AppleCredential,
): Promise<string> {
  const identity = await context.apple.verifyIdentityToken(identityToken);
  await requireTicket(context, hashSecret('nonce', identity.nonce), 'nonce');
  // Apple sends the name only once, so it is stored before the code exchange can fail.
  const userId = await registerAccount(context, identity.subject, fullName);
  const grant = await context.apple.exchangeCode(identity, authorizationCode);
  await context.store.runTransaction('write', ({ accounts }) =>
    accounts.saveAppleGrant(userId, grant),
  );
  return userId;
}

export async function signInWithApple(
  context: ServiceContext,
  credential: AppleCredential,
): Promise<Session> {
  return createSession(context, await acceptCredential(context, credential));
}

export async function startBrowserSignIn(
  context: ServiceContext,
  address: string,
  returnUrl: string,
): Promise<BrowserSignIn> {
  const url = URL.parse(returnUrl);
  if (!url || !(url.protocol === APP_URL_PROTOCOL || context.isWebOrigin(url.origin))) {
    throw new ApiError('INVALID_REQUEST', "body.returnUrl must be one of the app's own URLs.");
  }
  const nonce = await createNonce(context, address);
  const state = createRandomToken(context);
  const verifier = createRandomToken(context);
  const pending: PendingBrowserSignIn = { returnUrl: url.href, verifierHash: hashSecret(verifier) };
  await saveTicket(
    context,
    hashSecret('state', state),
    JSON.stringify(pending),
    SIGN_IN_TIMEOUT_MS,
  );
  return { authorizationUrl: context.apple.createAuthorizationUrl({ state, nonce }), verifier };
}

function convertCallbackToCredential(callback: AppleCallback): AppleCredential {
  const user = appleUserSchema(callback.user);
  return {
    identityToken: callback.id_token ?? '',
    authorizationCode: callback.code ?? '',
    fullName:
      user instanceof type.errors ? '' : [user.name.firstName, user.name.lastName].join(' '),
  };
}

/**
 * Handles Apple's cross-site form post, which carries no cookie. `redirectUrl` contains either a
 * one-time code or an error parameter. `error` is the cause of a failure.
 */
export async function acceptAppleCallback(
  context: ServiceContext,
  callback: AppleCallback,
): Promise<{ redirectUrl: string; error?: unknown }> {
  const pendingJson = await requireTicket(context, hashSecret('state', callback.state), 'state');
  const { returnUrl, verifierHash } = JSON.parse(pendingJson) as PendingBrowserSignIn;
  const createRedirectUrl = (name: 'code' | 'error', value: string) => {
    const url = new URL(returnUrl);
    url.searchParams.set(name, value);
    return url.href;
  };

  if (callback.error === 'user_cancelled_authorize') {
    return { redirectUrl: createRedirectUrl('error', 'cancelled') };
  }
  try {
    const userId = await acceptCredential(context, convertCallbackToCredential(callback));
    const code = createRandomToken(context);
    const key = hashSecret('code', code, verifierHash);
    await saveTicket(context, key, userId, ONE_TIME_CODE_LIFETIME_MS);
    return { redirectUrl: createRedirectUrl('code', code) };
  } catch (error) {
    return { redirectUrl: createRedirectUrl('error', 'failed'), error };
  }
}

export async function finishBrowserSignIn(
  context: ServiceContext,
  { code, verifier }: { code: string; verifier: string },
): Promise<Session> {
  const key = hashSecret('code', code, hashSecret(verifier));
  return createSession(context, await requireTicket(context, key, 'code'));
}
