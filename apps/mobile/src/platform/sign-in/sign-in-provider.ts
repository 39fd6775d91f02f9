import type { AppleCredential, BrowserSignIn, Session } from '@village-planner/domain/wire';

/** The server calls that a sign-in flow makes. */
export interface SignInApi {
  /** Returns a single-use nonce, to pass unchanged to Apple's native sign-in. */
  createNonce(): Promise<string>;
  signInWithApple(credential: AppleCredential): Promise<Session>;
  /** The browser ends at `returnUrl` with `?code=…`, `?error=cancelled` or `?error=failed`. */
  startBrowserSignIn(returnUrl: string): Promise<BrowserSignIn>;
  finishBrowserSignIn(code: string, verifier: string): Promise<Session>;
}

/** Resolves with null when the player cancels. */
export type SignInAttempt = (api: SignInApi) => Promise<Session | null>;

export interface SignInProvider {
  /** `native` uses Apple's own sheet and button. */
  flow: 'native' | 'browser';
  signIn: SignInAttempt;
  /**
   * For a flow that leaves the page: returns the rest of the attempt that has just led back to it.
   * Call it once, before navigation reads the page's address.
   */
  takeReturnedSignIn?: () => SignInAttempt | undefined;
  /** Whether the player has disconnected the app at Apple since signing in. Never rejects. */
  isCredentialRevoked?: () => Promise<boolean>;
}

export const SIGN_IN_RETURN_PATH = 'sign-in';

/** Exchanges the one-time code in the URL at which the browser flow ended. */
export async function redeemReturnUrl(
  api: SignInApi,
  returnedUrl: string,
  verifier: string,
): Promise<Session | null> {
  const { searchParams } = new URL(returnedUrl);
  const code = searchParams.get('code');
  if (code !== null) return api.finishBrowserSignIn(code, verifier);
  if (searchParams.get('error') === 'cancelled') return null;
  throw new Error('The sign-in return URL has no code parameter.');
}
