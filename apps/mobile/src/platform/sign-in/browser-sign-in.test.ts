import { openAuthSessionAsync } from 'expo-web-browser';
import { expect, test, vi } from 'vitest';
import { browserSignIn } from './browser-sign-in.ts';

vi.mock('expo-linking', () => ({ createURL: (path) => `villageplanner://${path}` }));
vi.mock('expo-web-browser', () => ({ openAuthSessionAsync: vi.fn() }));

const api = {
  startBrowserSignIn: async () => ({ authorizationUrl: 'https://apple.invalid', verifier: 'v1' }),
  finishBrowserSignIn: vi.fn(),
};

function signInWithResult(result) {
  openAuthSessionAsync.mockResolvedValue(result);
  return browserSignIn.signIn(api);
}

test('the one-time code is redeemed with the verifier that the app kept', async () => {
  await signInWithResult({ type: 'success', url: 'villageplanner://sign-in?code=c1' });
  expect(api.finishBrowserSignIn).toHaveBeenCalledWith('c1', 'v1');
});

test.each([
  { type: 'dismiss' },
  { type: 'success', url: 'villageplanner://sign-in?error=cancelled' },
])('%j is a cancellation', async (result) => {
  expect(await signInWithResult(result)).toBeNull();
});

test('a return URL with an error is a failure', async () => {
  const signIn = signInWithResult({
    type: 'success',
    url: 'villageplanner://sign-in?error=failed',
  });
  await expect(signIn).rejects.toThrow('no code parameter');
});
