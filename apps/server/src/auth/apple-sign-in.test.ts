import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, test } from 'vitest';
import { MINUTE_MS, setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import { createPlayerName } from '../../../../dev/server/test-support/test-device.ts';

const SIGN_IN_FAILED = { code: 'SIGN_IN_FAILED' };
const RETURN_URL = 'villageplanner://sign-in';

const backend = setUpHttpBackend({ log: { level: 'silent' } });

afterEach(() => {
  backend.apple.isAvailable = true;
});

async function createCredential(name = createPlayerName()) {
  return backend.apple.createCredential(name, await backend.api.createNonce());
}

function signModifiedToken(token, claims) {
  return backend.apple.signIdentityToken({ ...decodeJwt(token), ...claims });
}

function signWithKey(token, alg, key) {
  return new SignJWT(decodeJwt(token))
    .setProtectedHeader({ ...decodeProtectedHeader(token), alg })
    .sign(key);
}

describe('native flow', () => {
  test.each([
    [
      'another key',
      async (token) => signWithKey(token, 'RS256', (await generateKeyPair('RS256')).privateKey),
    ],
    ['a symmetric algorithm', (token) => signWithKey(token, 'HS256', new Uint8Array(32))],
    ['no signature', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['another issuer', (token) => signModifiedToken(token, { iss: 'https://other.invalid' })],
    ['another audience', (token) => signModifiedToken(token, { aud: 'test.other.app' })],
    ['a past expiry', (token) => signModifiedToken(token, { exp: Date.now() / 1000 - 60 })],
    ['no subject', (token) => signModifiedToken(token, { sub: undefined })],
    ['no nonce', (token) => signModifiedToken(token, { nonce: undefined })],
    ['an unknown nonce', (token) => signModifiedToken(token, { nonce: 'unknown' })],
  ])('an identity token with %s is rejected', async (_title, modifyToken) => {
    const credential = await createCredential();
    const identityToken = await modifyToken(credential.identityToken);

    await expect(
      backend.api.signInWithApple({ ...credential, identityToken }),
    ).rejects.toMatchObject(SIGN_IN_FAILED);
    await expect(backend.api.signInWithApple(credential)).resolves.toHaveProperty('accessToken');
  });

  test('a nonce works once', async () => {
    const nonce = await backend.api.createNonce();
    const signIn = async () =>
      backend.api.signInWithApple(await backend.apple.createCredential('Builder', nonce));
    await signIn();

    await expect(signIn()).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test('a nonce expires', async () => {
    const credential = await createCredential();
    backend.now += 15 * MINUTE_MS;

    await expect(backend.api.signInWithApple(credential)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("another subject's authorization code is rejected", async () => {
    const { authorizationCode } = await createCredential();
    const credential = { ...(await createCredential()), authorizationCode };

    await expect(backend.api.signInWithApple(credential)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test.each([
    [' Line\nbreak ', 'Line break'],
    ['👩‍🌾'.repeat(50), '👩‍🌾'.repeat(40)],
    [undefined, ''],
  ])('the full name %j becomes a valid display name', async (fullName, expectedName) => {
    const { account } = await backend.api.signInWithApple({
      ...(await createCredential()),
      fullName,
    });

    expect(account.displayName).toBe(expectedName);
  });
});

describe('an outage at Apple', () => {
  test('is not reported as an invalid token', async () => {
    const { identityToken } = await createCredential();
    const clientWithoutCachedKeys = backend.apple.createClient(() => backend.url);
    backend.apple.isAvailable = false;

    await expect(clientWithoutCachedKeys.verifyIdentityToken(identityToken)).rejects.toMatchObject({
      response: { code: 'UNAVAILABLE' },
    });
  });

  test('during the code exchange does not lose the name', async () => {
    await backend.api.signInWithApple(await createCredential());
    const name = createPlayerName();
    backend.apple.isAvailable = false;
    await expect(backend.api.signInWithApple(await createCredential(name))).rejects.toMatchObject({
      code: 'UNAVAILABLE',
    });
    backend.apple.isAvailable = true;

    const { account } = await backend.api.signInWithApple(await createCredential(name));

    expect(account.displayName).toBe(name);
  });

  test('keeps the account, so that its deletion can be retried', async () => {
    const { accessToken } = await backend.api.signInWithApple(await createCredential());
    backend.apple.isAvailable = false;

    await expect(backend.api.deleteAccount(accessToken)).rejects.toMatchObject({
      code: 'UNAVAILABLE',
    });

    expect(await backend.api.listWorlds(accessToken)).toEqual([]);
  });
});

describe('browser flow', () => {
  function postForm(url, fields) {
    return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
  }

  /** Submits the stand-in's page, and then the form that it returns, as a browser would. */
  async function runBrowserFlow(userInput) {
    const { authorizationUrl, verifier } = await backend.api.startBrowserSignIn(RETURN_URL);
    const requestFields = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const html = await (
      await postForm(authorizationUrl, { ...requestFields, ...userInput })
    ).text();
    const callbackFields = Array.from(
      html.matchAll(/name="(\w+)" value="([^"]*)"/g),
      ([, name, value]) => [name, value.replaceAll('&#34;', '"')],
    );
    const postCallback = () => postForm(requestFields.redirect_uri, callbackFields);
    const location = (await postCallback()).headers.get('Location');
    return { location, code: new URL(location).searchParams.get('code'), verifier, postCallback };
  }

  test('the authorization URL asks for the name by form_post', async () => {
    const { authorizationUrl } = await backend.api.startBrowserSignIn(RETURN_URL);

    expect(authorizationUrl).toContain(
      'response_type=code%20id_token&response_mode=form_post&scope=name',
    );
  });

  test('the one-time code and its verifier give a session, once', async () => {
    const name = createPlayerName();
    const { code, verifier } = await runBrowserFlow({ name });

    const { account } = await backend.api.finishBrowserSignIn(code, verifier);

    expect(account.displayName).toBe(name);
    await expect(backend.api.finishBrowserSignIn(code, verifier)).rejects.toMatchObject(
      SIGN_IN_FAILED,
    );
  });

  test("the code is rejected with another flow's verifier", async () => {
    const { code } = await runBrowserFlow({ name: 'Builder' });
    const { verifier } = await backend.api.startBrowserSignIn(RETURN_URL);

    await expect(backend.api.finishBrowserSignIn(code, verifier)).rejects.toMatchObject(
      SIGN_IN_FAILED,
    );
  });

  test('a cancellation returns to the app', async () => {
    const { location } = await runBrowserFlow({ cancel: 'true' });

    expect(location).toBe(`${RETURN_URL}?error=cancelled`);
  });

  test('a failure returns to the app', async () => {
    backend.apple.isAvailable = false;

    const { location } = await runBrowserFlow({ name: 'Builder' });

    expect(location).toBe(`${RETURN_URL}?error=failed`);
  });

  test('a repeated callback gets a page that says what to do', async () => {
    const { postCallback } = await runBrowserFlow({ name: 'Builder' });

    const response = await postCallback();

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('Go back to the app and try again.');
  });

  test.each([
    'https://other.invalid/',
    'http://localhost@other.invalid/',
    'javascript:void(0)',
    '/sign-in',
  ])('the return URL %s is refused', async (returnUrl) => {
    await expect(backend.api.startBrowserSignIn(returnUrl)).rejects.toMatchObject({
      code: 'INVALID_REQUEST',
    });
  });
});
