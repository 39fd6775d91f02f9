import { signInAsync } from 'expo-apple-authentication';
import { expect, test, vi } from 'vitest';
import { createMemoryBackend } from '../../../../../dev/server/memory-backend.ts';
import { nativeSignIn } from './native-sign-in.ts';

vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0 },
  formatFullName: ({ givenName }) => givenName ?? '',
  signInAsync: vi.fn(),
}));

/** Apple's sheet answers with the stand-in's credential, which the server really verifies. */
function createApiWithAppleSheet() {
  const { api, apple } = createMemoryBackend();
  signInAsync.mockImplementation(async ({ nonce }) => {
    const { fullName, ...credential } = await apple.createCredential('Builder', nonce);
    return { ...credential, fullName: { givenName: fullName ?? null } };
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
