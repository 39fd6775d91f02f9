import { getCredentialStateAsync, signInAsync } from 'expo-apple-authentication';
import { expect, test, vi } from 'vitest';
import { createMemoryBackend } from '../../../../../dev/server/memory-backend.ts';
import { nativeSignIn } from './native-sign-in.ts';

vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0 },
  formatFullName: ({ givenName }) => givenName ?? '',
  AppleAuthenticationCredentialState: { REVOKED: 0, AUTHORIZED: 1, NOT_FOUND: 2 },
  getCredentialStateAsync: vi.fn(),
  signInAsync: vi.fn(),
}));
vi.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

/** Apple's sheet answers with the stand-in's credential, which the server really verifies. */
function createApiWithAppleSheet() {
  const { api, apple } = createMemoryBackend();
  signInAsync.mockImplementation(async ({ nonce }) => {
    const { fullName, ...credential } = await apple.createCredential('Builder', nonce);
    return { ...credential, user: 'apple-id', fullName: { givenName: fullName ?? null } };
  });
  return api;
}

test('the server accepts the credential and keeps the name', async () => {
  const session = await nativeSignIn.signIn(createApiWithAppleSheet());
  expect(session.account.displayName).toBe('Builder');
});

test('the name that Apple sends once survives a failed first attempt', async () => {
  const api = createApiWithAppleSheet();
  vi.spyOn(api, 'signInWithApple').mockRejectedValueOnce(new Error('Injected.'));
  await expect(nativeSignIn.signIn(api)).rejects.toThrow('Injected.');

  const session = await nativeSignIn.signIn(api);

  expect(session.account.displayName).toBe('Builder');
});

test('closing the sheet is a cancellation, not a failure', async () => {
  const api = createApiWithAppleSheet();
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await nativeSignIn.signIn(api)).toBeNull();
});

test.each([
  ['revoked', 0, true],
  ['authorized', 1, false],
  ['not found', 2, true],
])('a credential that is %s (%i) counts as revoked: %s', async (_name, state, expected) => {
  await nativeSignIn.signIn(createApiWithAppleSheet());
  getCredentialStateAsync.mockResolvedValue(state);

  expect(await nativeSignIn.isCredentialRevoked()).toBe(expected);
  expect(getCredentialStateAsync).toHaveBeenLastCalledWith('apple-id');
});

test('a credential that cannot be checked stays valid', async () => {
  await nativeSignIn.signIn(createApiWithAppleSheet());
  getCredentialStateAsync.mockRejectedValue(new Error('Offline.'));

  expect(await nativeSignIn.isCredentialRevoked()).toBe(false);
});
