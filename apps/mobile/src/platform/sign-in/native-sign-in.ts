import {
  AppleAuthenticationCredentialState,
  AppleAuthenticationScope,
  formatFullName,
  getCredentialStateAsync,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';
import type { SignInProvider } from './sign-in-provider.ts';

const APPLE_USER_KEY = 'apple-user';

/** Apple sends the name with the first authorization only, so it is kept for a retry. */
let fullName = '';

async function requestCredential(nonce: string): Promise<AppleAuthenticationCredential | null> {
  try {
    // Expo passes the nonce on unhashed, and the server compares it as it is.
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.FULL_NAME] });
  } catch (error) {
    if ((error as { code?: unknown }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const nativeSignIn: SignInProvider = {
  flow: 'native',
  async signIn(api) {
    const credential = await requestCredential(await api.createNonce());
    if (!credential) return null;
    const { identityToken, authorizationCode } = credential;
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential lacks identityToken or authorizationCode.');
    }
    if (credential.fullName) fullName = formatFullName(credential.fullName) || fullName;
    const session = await api.signInWithApple({ identityToken, authorizationCode, fullName });
    fullName = '';
    await SecureStore.setItemAsync(APPLE_USER_KEY, credential.user);
    return session;
  },

  async isCredentialRevoked() {
    const { REVOKED, NOT_FOUND } = AppleAuthenticationCredentialState;
    try {
      const user = await SecureStore.getItemAsync(APPLE_USER_KEY);
      return user !== null && [REVOKED, NOT_FOUND].includes(await getCredentialStateAsync(user));
    } catch {
      // Without an answer, as when offline, the player stays signed in.
      return false;
    }
  },
};
