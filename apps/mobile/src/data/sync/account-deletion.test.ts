import { expect, test, vi } from 'vitest';
import { adoptOrphanedCopies } from './replica/copies.ts';
import { SyncApiError } from './sync-api.ts';
import { createLocalWorld, createSharedWorld } from './test-support/shared-world.ts';

const LOCAL_COPY = { name: 'Survival', shared: false };

/** The owner is the only member, so deleting the account erases the world from the server. */
async function createUploadedWorld() {
  const world = await createLocalWorld();
  await world.scheduler.runUntilSettled(world.owner.engine.worlds.shareWorld(world.worldId));
  return world;
}

test('deleting an account leaves a local world on each of its devices', async () => {
  const { owner, friend, scheduler, openDevice, waitForSync } = await createSharedWorld();
  const secondDevice = await openDevice('Owner');
  await waitForSync();

  await scheduler.runUntilSettled(owner.engine.accounts.deleteAccount());
  await waitForSync();

  for (const device of [owner, secondDevice]) {
    expect(device.engine.state.getState().account).toBeNull();
    expect(await device.secureStorage.readSecret()).toBeNull();
    expect(await device.fetchVisibleWorlds()).toMatchObject([LOCAL_COPY]);
  }
  expect(friend.readTable('worlds')).toMatchObject([{ ownerId: friend.getAccountId() }]);
});

test('a new device downloads its worlds before it deletes the account', async () => {
  const { scheduler, openDevice } = await createUploadedWorld();
  const device = await openDevice('Owner');

  await scheduler.runUntilSettled(device.engine.accounts.deleteAccount());

  expect(await device.fetchVisibleWorlds()).toMatchObject([LOCAL_COPY]);
  expect(device.readLine().target).toBe(72);
});

test.each(['listWorlds', 'syncWorld'])('nothing is deleted while %s fails', async (methodName) => {
  const { scheduler, openDevice, failRequests, readServerLine } = await createUploadedWorld();
  failRequests(methodName, 'INTERNAL');
  const device = await openDevice('Owner');

  const deletion = scheduler.runUntilSettled(device.engine.accounts.deleteAccount());

  await expect(deletion).rejects.toMatchObject({ step: 'download', cause: { code: 'INTERNAL' } });
  expect(readServerLine().target).toBe(72);
});

test('skipDownload deletes an account whose worlds cannot sync', async () => {
  const { owner, scheduler, failRequests, readServerLine } = await createUploadedWorld();
  failRequests('syncWorld', 'CLIENT_TOO_OLD');

  await scheduler.runUntilSettled(owner.engine.accounts.deleteAccount({ skipDownload: true }));

  expect(readServerLine()).toBeUndefined();
  expect(await owner.fetchVisibleWorlds()).toMatchObject([LOCAL_COPY]);
});

test('a server failure leaves the account signed in', async () => {
  const { owner, scheduler, failRequests } = await createUploadedWorld();
  failRequests('deleteAccount', 'INTERNAL');

  const deletion = scheduler.runUntilSettled(owner.engine.accounts.deleteAccount());

  await expect(deletion).rejects.toMatchObject({ step: 'request' });
  expect(await owner.fetchVisibleWorlds()).toMatchObject([{ shared: true }]);
});

function dropDeletionReply({ api }, onDeleted = () => undefined) {
  const deleteAccount = api.deleteAccount.bind(api);
  vi.spyOn(api, 'deleteAccount').mockImplementationOnce(async (accessToken) => {
    await deleteAccount(accessToken);
    onDeleted();
    throw new SyncApiError({ code: 'NETWORK', message: 'Injected.' });
  });
}

test('a deletion whose reply is lost still succeeds', async () => {
  const { owner, backend, scheduler } = await createUploadedWorld();
  dropDeletionReply(backend);

  await scheduler.runUntilSettled(owner.engine.accounts.deleteAccount());

  expect(owner.getAccountId()).toBeUndefined();
  expect([...owner.notices, ...owner.readTable('detachNotices')]).toEqual([]);
});

test('a device that went offline during the deletion signs out when it reconnects', async () => {
  const { owner, backend, scheduler, reconnectDevice } = await createUploadedWorld();
  dropDeletionReply(backend, () => owner.setOnline(false));
  const deletion = scheduler.runUntilSettled(owner.engine.accounts.deleteAccount());
  await expect(deletion).rejects.toMatchObject({ step: 'request' });

  await reconnectDevice(owner);

  expect(owner.getAccountId()).toBeUndefined();
  expect(owner.notices).toContainEqual({ type: 'accountRemoved' });
});

test("a deleted account's copy is hidden from the next account until that adopts it", async () => {
  const { owner, scheduler } = await createSharedWorld();
  await scheduler.runUntilSettled(owner.engine.accounts.deleteAccount());
  await owner.signIn('Owner');
  expect(await owner.fetchVisibleWorlds()).toEqual([]);

  await adoptOrphanedCopies(owner.store, owner.getAccountId());

  expect(await owner.fetchVisibleWorlds()).toMatchObject([LOCAL_COPY]);
});

test("a deleted account's entries stay nameless on every device after its player rejoins", async () => {
  const { owner, friend, worldId, code, scheduler, waitForSync } = await createSharedWorld();
  await friend.dispatchOp('line.collect', { amount: 16 });
  await scheduler.runUntilSettled(friend.engine.accounts.deleteAccount());

  await friend.signIn('Friend');
  await scheduler.runUntilSettled(friend.engine.worlds.joinWorld(code));
  await waitForSync();

  for (const device of [owner, friend]) {
    const { members, activityEvents } = device.readWorld(worldId);
    const { memberId } = activityEvents.find(({ type }) => type === 'collected');
    expect(members.find(({ userId }) => userId === memberId).displayName).toBe('');
  }
});
