import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { sendRawRequest } from '../../../../dev/server/sample-requests.ts';
import { MINUTE_MS, setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import {
  createPlayerName,
  openReadyListener,
  shareWorld,
  shareWorldWithFriend,
  waitUntil,
} from '../../../../dev/server/test-support/test-device.ts';

const backend = setUpHttpBackend();

function createNotification({ displayName }, type = 'consent-revoked', format = 'documented') {
  backend.now += MINUTE_MS;
  return backend.apple.createNotification(displayName, { type, time: backend.now, format });
}

async function postNotification(payload) {
  const input = { body: { payload } };
  return (await sendRawRequest(backend.url, 'acceptAppleNotification', input)).status;
}

test.each(['documented', 'observed'])(
  'revoked consent in the %s format ends the session',
  async (format) => {
    const owner = await shareWorld(backend);

    await postNotification(await createNotification(owner, 'consent-revoked', format));

    await expect(owner.refreshSession()).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  },
);

test("revoked consent closes the account's socket", async () => {
  const owner = await shareWorld(backend);
  const listener = await openReadyListener(backend.api, owner.accessToken);

  await postNotification(await createNotification(owner));

  await waitUntil(() => expect(listener.onClose).toHaveBeenCalledWith('UNAUTHENTICATED'));
});

test("a delayed revocation leaves a later sign-in with the account's worlds", async () => {
  const owner = await shareWorld(backend);
  const payload = await createNotification(owner);
  backend.now += MINUTE_MS;
  const { accessToken } = await backend.signIn(owner.displayName);

  await postNotification(payload);

  expect(await backend.api.listWorlds(accessToken)).toMatchObject([{ id: owner.worldId }]);
});

test.each(['account-deleted', 'account-delete'])('%s deletes the account', async (type) => {
  const { owner, friend } = await shareWorldWithFriend(backend);

  await postNotification(await createNotification(owner, type));

  await friend.syncOnce();
  expect(friend.getMember(owner.userId)).toMatchObject({ displayName: '', leftAt: backend.now });
});

test('an email event ends no session', async () => {
  const owner = await shareWorld(backend);

  expect(await postNotification(await createNotification(owner, 'email-disabled'))).toBe(200);
  expect(await backend.api.listWorlds(owner.accessToken)).toHaveLength(1);
});

test('an event of an unknown account is acknowledged', async () => {
  const payload = await createNotification({ displayName: createPlayerName() }, 'account-deleted');

  expect(await postNotification(payload)).toBe(200);
});

test.each([
  ['no signature', (claims) => new UnsecuredJWT(claims).encode()],
  [
    'another audience',
    (claims) => backend.apple.signIdentityToken({ ...claims, aud: 'test.other' }),
  ],
  ['no event', (claims) => backend.apple.signIdentityToken({ ...claims, events: undefined })],
])('a notification with %s is rejected', async (_title, signClaims) => {
  const owner = await shareWorld(backend);
  const payload = await signClaims(decodeJwt(await createNotification(owner)));

  expect(await postNotification(payload)).toBe(400);
  expect(await backend.api.listWorlds(owner.accessToken)).toHaveLength(1);
});
