import { expect, test } from 'vitest';
import { copyOrigins } from '../store/queries/copy-origins.ts';
import { createSharedWorld } from './test-support/shared-world.ts';

const fetchCopyKinds = async (device) =>
  [...(await copyOrigins.fetchAllValues(device.store)).values()].map(({ kind }) => kind);

/** Friend has signed out with an unsent +16, and Neighbour, also a member, is using that device. */
async function createTakenOverDevice() {
  const world = await createSharedWorld();
  const { friend: device, code, scheduler, waitForSync } = world;
  const friendId = device.getAccountId();
  device.setOnline(false);
  await device.dispatchOp('line.collect', { amount: 16 });
  await device.switchAccount('Neighbour');
  await scheduler.runUntilSettled(device.engine.worlds.joinWorld(code));
  await waitForSync();
  await device.dispatchOp('line.collect', { amount: 1 });
  await waitForSync();
  const removeFriend = () =>
    scheduler.runUntilSettled(world.owner.engine.worlds.removeMember(world.worldId, friendId));
  return { ...world, device, removeFriend };
}

async function expectCopyWithUnsentAmount(device) {
  const worlds = await device.fetchVisibleWorlds();
  expect(worlds).toMatchObject([{ name: 'Survival', shared: false }]);
  expect(device.readWorld(worlds[0].id).materialLines).toMatchObject([{ have: 16 }]);
  expect(device.readTable('detachNotices')).toContainEqual(
    expect.objectContaining({ worldId: worlds[0].id, reason: 'membershipEnded' }),
  );
}

test('a member removed while another member used the device gets a copy and a notice', async () => {
  const { device, removeFriend } = await createTakenOverDevice();
  await removeFriend();

  await device.switchAccount('Friend');

  await expectCopyWithUnsentAmount(device);
});

test('the removed member gets the copy even if the other member has left the world', async () => {
  const { device, worldId, scheduler, removeFriend } = await createTakenOverDevice();
  await scheduler.runUntilSettled(device.engine.worlds.leaveWorld(worldId));
  await removeFriend();

  await device.switchAccount('Friend');

  await expectCopyWithUnsentAmount(device);
});

test("the removed member's return leaves the other member's world shared", async () => {
  const { device, worldId, removeFriend } = await createTakenOverDevice();
  await removeFriend();
  await device.switchAccount('Friend');

  await device.switchAccount('Neighbour');

  expect(await device.fetchVisibleWorlds()).toMatchObject([{ id: worldId, shared: true }]);
});

test('the fallback copy is deleted when its account is still a member', async () => {
  const { device, worldId } = await createTakenOverDevice();
  const copy = device.readTable('worlds').find(({ id }) => id !== worldId);

  await device.switchAccount('Friend');

  expect(Object.values(device.readWorld(copy.id)).flat()).toEqual([]);
  expect(device.readWorld(worldId).materialLines).toMatchObject([{ have: 17 }]);
});

test('a copy shows only to the account that it was made for', async () => {
  const { friend, worldId, scheduler } = await createSharedWorld();
  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));

  await friend.switchAccount('Stranger');
  expect(await friend.fetchVisibleWorlds()).toEqual([]);
  await friend.switchAccount('Friend');

  expect(await friend.fetchVisibleWorlds()).toMatchObject([{ name: 'Survival' }]);
});

test('after rejoining, one of the two worlds is marked as a copy', async () => {
  const { friend, worldId, code, scheduler, waitForSync } = await createSharedWorld();
  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));

  await scheduler.runUntilSettled(friend.engine.worlds.joinWorld(code));
  await waitForSync();

  expect(await friend.fetchVisibleWorlds()).toHaveLength(2);
  expect(await fetchCopyKinds(friend)).toEqual(['copy']);
});

test('rejoining withdraws the notice that the membership has ended', async () => {
  const { friend, worldId, code, scheduler, waitForSync } = await createSharedWorld();
  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));
  expect(friend.readTable('detachNotices')).toHaveLength(1);

  await scheduler.runUntilSettled(friend.engine.worlds.joinWorld(code));
  await waitForSync();

  expect(friend.readTable('detachNotices')).toEqual([]);
});

async function createWorldWithOneMember() {
  const world = await createSharedWorld();
  await world.scheduler.runUntilSettled(world.friend.engine.worlds.leaveWorld(world.worldId));
  await world.waitForSync();
  return world;
}

test('each device of an owner who stops sharing says so', async () => {
  const { owner, worldId, scheduler, openDevice, waitForSync } = await createWorldWithOneMember();
  const secondDevice = await openDevice('Owner');
  await waitForSync();

  await scheduler.runUntilSettled(owner.engine.worlds.leaveWorld(worldId));
  await waitForSync();

  for (const device of [owner, secondDevice]) {
    expect(device.readTable('detachNotices')).toMatchObject([{ reason: 'sharingStopped' }]);
    expect(await fetchCopyKinds(device)).toEqual(['unshared']);
  }
});

test('a world that its owner stopped sharing stays visible after a sign-out', async () => {
  const { owner, worldId, scheduler } = await createWorldWithOneMember();
  await scheduler.runUntilSettled(owner.engine.worlds.leaveWorld(worldId));

  await owner.engine.accounts.signOut();

  expect(await owner.fetchVisibleWorlds()).toMatchObject([{ name: 'Survival' }]);
});
