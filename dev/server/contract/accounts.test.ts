import { inspect } from 'node:util';
import { deleteExpiredData } from '@village-planner/server/service/retention.ts';
import { expect, test } from 'vitest';
import { getStandInSubject } from '../apple-stand-in.ts';
import { DAY_MS, describeContract } from '../test-support/test-backends.ts';
import {
  createPlayerName,
  joinWorld,
  shareWorld,
  shareWorldWithFriend,
  signInNewPlayer,
} from '../test-support/test-device.ts';

describeContract('accounts', (backend) => {
  const refreshSession = (session) => backend.api.refreshSession(session.refreshToken);

  async function signInWithApple(name) {
    const nonce = await backend.api.createNonce();
    return backend.api.signInWithApple(await backend.apple.createCredential(name, nonce));
  }

  async function getStoredText() {
    return inspect(await backend.createBackup(), { depth: null, maxArrayLength: null });
  }

  test('a second sign-in gives the same account, with the name that Apple sent once', async () => {
    const name = createPlayerName();
    const firstSession = await signInWithApple(name);

    const { account } = await signInWithApple(name);

    expect(account).toEqual({ userId: firstSession.account.userId, displayName: name });
  });

  test('a refresh can be repeated after lost replies', async () => {
    const session = await signInNewPlayer(backend);
    await refreshSession(session);
    await refreshSession(session);

    const renewedSession = await refreshSession(await refreshSession(session));

    expect(await backend.api.listWorlds(renewedSession.accessToken)).toEqual([]);
  });

  test('reusing a refresh token after its successor was used ends the session', async () => {
    const firstSession = await signInNewPlayer(backend);
    const latestSession = await refreshSession(await refreshSession(firstSession));

    await expect(refreshSession(firstSession)).rejects.toMatchObject({ code: 'SESSION_ENDED' });
    await expect(refreshSession(latestSession)).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  });

  test('a session survives the restore of an older backup', async () => {
    const firstSession = await signInNewPlayer(backend);
    const backup = await backend.createBackup();
    const latestSession = await refreshSession(await refreshSession(firstSession));

    await backend.restoreBackup(backup);

    expect((await refreshSession(latestSession)).account).toEqual(firstSession.account);
  });

  test('a session ends after 180 days without a refresh', async () => {
    const session = await signInNewPlayer(backend);
    backend.now += 180 * DAY_MS;

    await expect(refreshSession(session)).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  });

  test("signing out ends only that device's session", async () => {
    const name = createPlayerName();
    const [phone, browser] = [await backend.signIn(name), await backend.signIn(name)];

    await backend.api.signOut(phone.refreshToken);

    await expect(refreshSession(phone)).rejects.toMatchObject({ code: 'SESSION_ENDED' });
    await expect(refreshSession(browser)).resolves.toMatchObject({ account: browser.account });
  });

  test('signing out refuses the access token at once', async () => {
    const owner = await shareWorld(backend);

    await backend.api.signOut(owner.refreshToken);

    await expect(owner.syncOnce()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test('a new name reaches the other members', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);

    await backend.api.renameAccount(friend.accessToken, 'Miner');
    await owner.syncOnce();

    expect(owner.getMember(friend.userId).displayName).toBe('Miner');
  });

  test('deleting an account leaves its name in no present, former or solo world', async () => {
    const { friend } = await shareWorldWithFriend(backend);
    const formerMember = await joinWorld(backend, await shareWorld(backend), friend);
    await backend.api.leaveWorld(friend.accessToken, formerMember.worldId);
    await shareWorld(backend, friend);
    expect(await getStoredText()).toContain(friend.displayName);

    await backend.api.deleteAccount(friend.accessToken);

    expect(await getStoredText()).not.toContain(friend.displayName);
  });

  test("deleting an owner's account transfers the world with its amounts", async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    await owner.sendOp('line.collect', { amount: 16 });

    await backend.api.deleteAccount(owner.accessToken);
    await friend.syncOnce();

    expect(friend.getMember(friend.userId).role).toBe('owner');
    expect(friend.getMember(owner.userId)).toMatchObject({ displayName: '', leftAt: backend.now });
    expect(friend.getLine().have).toBe(16);
  });

  test('deleting an account deletes a world that has no other member', async () => {
    const owner = await shareWorld(backend);
    await owner.sendOp('line.collect', { amount: 16 });

    await backend.api.deleteAccount(owner.accessToken);

    expect(await getStoredText()).not.toContain(owner.worldId);
  });

  test("a deleted account's unexpired access token cannot join a world", async () => {
    const owner = await shareWorld(backend);
    const session = await signInNewPlayer(backend);
    await backend.api.deleteAccount(session.accessToken);

    const join = joinWorld(backend, owner, session);

    await expect(join).rejects.toMatchObject({ code: 'ACCOUNT_UNKNOWN' });
  });

  test('a repeated deletion says that the account is gone', async () => {
    const { accessToken } = await signInNewPlayer(backend);
    await backend.api.deleteAccount(accessToken);

    const retry = backend.api.deleteAccount(accessToken);

    await expect(retry).rejects.toMatchObject({ code: 'ACCOUNT_UNKNOWN' });
  });

  test("a deleted account's token cannot delete the player's next account", async () => {
    const name = createPlayerName();
    const { accessToken } = await backend.signIn(name);
    await backend.api.deleteAccount(accessToken);
    await backend.signIn(name);

    const retry = backend.api.deleteAccount(accessToken);

    await expect(retry).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test("a deleted account's entries stay nameless when the player joins again", async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    await friend.sendOp('line.collect', { amount: 16 });
    await backend.api.deleteAccount(friend.accessToken);

    const device = await joinWorld(backend, owner, await backend.signIn(friend.displayName));

    const [event] = device.listEvents('collected');
    expect(device.getMember(event.memberId).displayName).toBe('');
  });

  test('the account that follows a deleted one is the same at every sign-in', async () => {
    const { friend } = await shareWorldWithFriend(backend);
    await backend.api.deleteAccount(friend.accessToken);
    const { account } = await backend.signIn(friend.displayName);

    expect(await backend.signIn(friend.displayName)).toMatchObject({ account });
  });

  test("Apple's refresh token is stored encrypted, and revoked with the account", async () => {
    const name = createPlayerName();
    const appleRefreshToken = `refresh.${getStandInSubject(name)}`;
    const { accessToken } = await signInWithApple(name);
    expect(await getStoredText()).not.toContain(appleRefreshToken);

    await backend.api.deleteAccount(accessToken);

    expect(backend.apple.revokedRefreshTokens).toContain(appleRefreshToken);
  });

  test("a deleted world's rows are kept for 30 days and then removed", async () => {
    const { owner } = await shareWorldWithFriend(backend);
    const liveWorldOwner = await shareWorld(backend);
    await owner.sendOp('world.delete');

    backend.now += 30 * DAY_MS;
    await deleteExpiredData(backend.context);
    expect(await getStoredText()).toContain(owner.listId);

    backend.now += 1;
    await deleteExpiredData(backend.context);
    expect(await getStoredText()).not.toContain(owner.worldId);
    expect(await getStoredText()).toContain(liveWorldOwner.listId);
  });
});
