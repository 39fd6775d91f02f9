import { randomUUID } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { DEV_SESSION_SECRET } from '../../../../dev/server/dev-backend.ts';
import { setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import {
  openReadyListener,
  signInNewPlayer,
  waitUntil,
} from '../../../../dev/server/test-support/test-device.ts';

const backend = setUpHttpBackend();

function signModifiedToken({ accessToken }, claims, secret = DEV_SESSION_SECRET) {
  return new SignJWT({ ...decodeJwt(accessToken), ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(secret));
}

function replaceSubject({ accessToken }) {
  const payload = JSON.stringify({ ...decodeJwt(accessToken), sub: randomUUID() });
  return accessToken.split('.').with(1, Buffer.from(payload).toString('base64url')).join('.');
}

test('a token that is signed again with no change is accepted', async () => {
  const token = await signModifiedToken(await signInNewPlayer(backend), {});

  expect(await backend.api.listWorlds(token)).toEqual([]);
});

test.each([
  ['another secret', (session) => signModifiedToken(session, {}, 'another secret')],
  ['a replaced subject', replaceSubject],
  ['no signature', (session) => new UnsecuredJWT(decodeJwt(session.accessToken)).encode()],
  ['a past expiry', (session) => signModifiedToken(session, { exp: backend.now / 1000 })],
  ['no expiry', (session) => signModifiedToken(session, { exp: undefined })],
  ['another issuer', (session) => signModifiedToken(session, { iss: 'other' })],
  ['another audience', (session) => signModifiedToken(session, { aud: 'other' })],
  ["a refresh token's audience", (session) => session.refreshToken],
])('an access token with %s is rejected', async (_title, createToken) => {
  const token = await createToken(await signInNewPlayer(backend));

  await expect(backend.api.listWorlds(token)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('an access token cannot refresh a session', async () => {
  const { accessToken } = await signInNewPlayer(backend);

  await expect(backend.api.refreshSession(accessToken)).rejects.toMatchObject({
    code: 'SESSION_ENDED',
  });
});

test('a socket closes when its access token expires', async () => {
  const { accessToken, accessTokenLifetimeSeconds } = await signInNewPlayer(backend);
  backend.now += (accessTokenLifetimeSeconds - 1) * 1000;

  const listener = await openReadyListener(backend.api, accessToken);

  await waitUntil(() => expect(listener.onClose).toHaveBeenCalledWith('UNAUTHENTICATED'));
});
