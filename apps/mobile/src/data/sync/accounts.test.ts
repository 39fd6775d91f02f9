import { expect, test, vi } from 'vitest';
import { createSharedWorld, MINUTE_MS } from './test-support/shared-world.ts';

test('500 queued ops all arrive after the session is renewed', async () => {
  const { owner, friend, backend, scheduler, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await owner.collectOneByOne(500);
  await scheduler.advanceTime(20 * MINUTE_MS);
  const refreshSession = vi.spyOn(backend.api, 'refreshSession');

  await reconnectDevice(owner);

  expect(refreshSession).toHaveBeenCalledOnce();
  expect(friend.readLine().have).toBe(500);
});

test('an ended session pauses sync until the player signs in again', async () => {
  const { owner, friend, backend, waitForSync } = await createSharedWorld();
  await backend.api.signOut(JSON.parse(await owner.secureStorage.readSecret()).refreshToken);
  await owner.launchApp();
  await owner.collectOneByOne(500);
  await waitForSync();
  expect(owner.engine.state.getState().isSessionEnded).toBe(true);
  expect(friend.readLine().have).toBe(0);

  await owner.signIn('Owner');
  await waitForSync();

  expect(friend.readLine().have).toBe(500);
});

test('a database without its token keeps its worlds and asks for a sign-in', async () => {
  const { owner } = await createSharedWorld();
  await owner.secureStorage.deleteSecret();

  await owner.launchApp();

  expect(owner.engine.state.getState().isSessionEnded).toBe(true);
  expect(await owner.fetchVisibleWorlds()).toHaveLength(1);
});

test('flushChanges counts the edits that it cannot send', async () => {
  const { owner, scheduler } = await createSharedWorld();
  owner.setOnline(false);
  await owner.collectOneByOne(3);
  expect(await scheduler.runUntilSettled(owner.engine.accounts.flushChanges())).toBe(3);

  owner.link.isOnline = true;

  expect(await scheduler.runUntilSettled(owner.engine.accounts.flushChanges())).toBe(0);
});

async function createWorldWithUnsentEdit() {
  const world = await createSharedWorld();
  world.owner.setOnline(false);
  await world.owner.dispatchOp('line.collect', { amount: 16 });
  return world;
}

test('another account on the device sees and sends nothing of the first', async () => {
  const world = await createWorldWithUnsentEdit();

  await world.owner.switchAccount('Stranger');

  expect(await world.owner.fetchVisibleWorlds()).toEqual([]);
  expect(world.readServerLine().have).toBe(0);
});

test('a second member on the device sees the world without the unsent edits of the first', async () => {
  const world = await createWorldWithUnsentEdit();

  await world.owner.switchAccount('Friend');

  expect(await world.owner.fetchVisibleWorlds()).toHaveLength(1);
  expect(world.owner.readWorld(world.worldId).materialLines).toMatchObject([{ have: 0 }]);
  expect(world.readServerLine().have).toBe(0);
});

test('unsent edits outlast a second member who uses the device and leaves the world', async () => {
  const world = await createWorldWithUnsentEdit();
  await world.owner.switchAccount('Friend');
  await world.owner.dispatchOp('line.collect', { amount: 1 });
  await world.scheduler.runUntilSettled(world.owner.engine.worlds.leaveWorld(world.worldId));

  await world.owner.switchAccount('Owner');

  expect(world.readServerLine().have).toBe(17);
});

test('the worlds of an account appear on a new device', async () => {
  const { owner, worldId, openDevice, waitForSync } = await createSharedWorld();

  const secondDevice = await openDevice('Owner');
  await waitForSync();

  expect(secondDevice.readWorld(worldId)).toEqual(owner.readWorld(worldId));
});
