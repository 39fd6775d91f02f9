import { expect, test } from 'vitest';
import { describeContract } from '../test-support/test-backends.ts';
import {
  openLiveListener,
  openReadyListener,
  shareWorld,
  shareWorldWithFriend,
  signInNewPlayer,
  waitUntil,
} from '../test-support/test-device.ts';

function waitForNotification(listener, worldId, cursor = expect.any(String)) {
  return waitUntil(() => expect(listener.onWorldChanged).toHaveBeenCalledWith(worldId, cursor));
}

describeContract('live updates', (backend) => {
  test("a member is notified of a friend's op, with the cursor that includes it", async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const listener = await openReadyListener(backend.api, friend.accessToken);

    await owner.sendOp('line.collect', { amount: 16 });

    await waitForNotification(listener, owner.worldId, owner.cursor);
  });

  test("a device is notified of a world that the account's other device shares", async () => {
    const session = await signInNewPlayer(backend);
    const listener = await openReadyListener(backend.api, session.accessToken);

    const { worldId } = await shareWorld(backend, session);

    await waitForNotification(listener, worldId);
  });

  test('a removed member is notified of the removal and of nothing after it', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const listener = await openReadyListener(backend.api, friend.accessToken);
    await backend.api.removeMember(owner.accessToken, owner.worldId, friend.userId);
    await waitForNotification(listener, owner.worldId, (await owner.syncOnce()).cursor);

    await owner.sendOp('line.collect', { amount: 16 });
    // Notifications arrive in order, so this one proves that the previous one was not sent.
    await waitForNotification(listener, (await shareWorld(backend, friend)).worldId);

    expect(listener.onWorldChanged).not.toHaveBeenCalledWith(owner.worldId, owner.cursor);
  });

  test("signing out closes that session's connection, and not another device's", async () => {
    const phone = await shareWorld(backend);
    const browser = await backend.signIn(phone.displayName);
    const phoneListener = await openReadyListener(backend.api, phone.accessToken);
    const browserListener = await openReadyListener(backend.api, browser.accessToken);

    await backend.api.signOut(browser.refreshToken);

    await waitUntil(() => expect(browserListener.onClose).toHaveBeenCalledWith('UNAUTHENTICATED'));
    await phone.sendOp('line.collect', { amount: 16 });
    await waitForNotification(phoneListener, phone.worldId, phone.cursor);
  });

  test("a signed-out session's token opens no connection", async () => {
    const session = await signInNewPlayer(backend);
    await backend.api.signOut(session.refreshToken);

    const listener = openLiveListener(backend.api, session.accessToken);

    await waitUntil(() => expect(listener.onClose).toHaveBeenCalledWith('UNAUTHENTICATED'));
    expect(listener.onReady).not.toHaveBeenCalled();
  });

  test('a connection with an invalid token is closed as unauthenticated', async () => {
    const listener = openLiveListener(backend.api, 'forged');

    await waitUntil(() => expect(listener.onClose.mock.calls).toEqual([['UNAUTHENTICATED']]));
    expect(listener.onReady).not.toHaveBeenCalled();
  });
});
