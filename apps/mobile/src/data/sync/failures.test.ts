import { expect, test } from 'vitest';
import { createLocalWorld, createSharedWorld, MINUTE_MS } from './test-support/shared-world.ts';

const getWorldResult = (device, worldId) => device.engine.state.getState().worldResults[worldId];

test.each([
  ['NETWORK', 'unreachable'],
  ['INTERNAL', 'serverFailed'],
  ['INVALID_REQUEST', 'requestRefused'],
  ['UNEXPECTED_RESPONSE', 'requestRefused'],
  ['RATE_LIMITED', 'rateLimited'],
])('a sync that fails with %s has the result %s', async (code, expectedResult) => {
  const { owner, worldId, failRequests, waitForSync } = await createSharedWorld();
  failRequests('syncWorld', code);

  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();

  expect(getWorldResult(owner, worldId)).toBe(expectedResult);
});

test('a full disk is named, and sync resumes once there is space', async () => {
  const { owner, friend, worldId, scheduler, waitForSync } = await createSharedWorld();
  // SQLite raises a limit below the present size to that size.
  friend.database.exec('pragma max_page_count = 1');
  await owner.collectOneByOne(100);
  await waitForSync();
  expect(getWorldResult(friend, worldId)).toBe('storageFailed');

  friend.database.exec('pragma max_page_count = 1000000');
  await scheduler.advanceTime(MINUTE_MS);

  expect(friend.readLine().have).toBe(100);
});

test('a failed download of a joined world is named and can be retried', async () => {
  const { worldId, code, scheduler, openDevice, failRequests, waitForSync } =
    await createSharedWorld();
  const device = await openDevice('Neighbour');
  const failures = failRequests('syncWorld', 'INTERNAL');
  await scheduler.runUntilSettled(device.engine.worlds.joinWorld(code));
  await waitForSync();
  expect(getWorldResult(device, worldId)).toBe('serverFailed');

  failures.mockRestore();
  await scheduler.runUntilSettled(device.engine.worlds.syncWorld(worldId));

  expect(await device.fetchVisibleWorlds()).toHaveLength(1);
});

test("a first share beyond the account's limit says so", async () => {
  const { owner, worldId, scheduler, failRequests } = await createLocalWorld();
  failRequests('uploadSnapshotChunk', 'WORLD_LIMIT');

  await scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));

  expect(owner.readTable('detachNotices')).toMatchObject([{ reason: 'worldLimit' }]);
});

test('a cancelled first share leaves a local world that belongs to no account', async () => {
  const { owner, worldId, scheduler, failRequests } = await createLocalWorld();
  failRequests('uploadSnapshotChunk', 'INTERNAL');
  const sharing = scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));
  await expect(sharing).rejects.toMatchObject({ code: 'INTERNAL' });
  await owner.dispatchOp('line.collect', { amount: 16 });

  await owner.engine.worlds.cancelShare(worldId);
  await owner.switchAccount('Stranger');

  expect(await owner.fetchVisibleWorlds()).toMatchObject([{ name: 'Survival', shared: false }]);
  expect(owner.readLine().have).toBe(16);
});

test('a cancelled first share that the server had completed is withdrawn', async () => {
  const { owner, worldId, backend, scheduler, reconnectDevice } = await createLocalWorld();
  owner.link.isDroppingReplies = true;
  const sharing = scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));
  await expect(sharing).rejects.toMatchObject({ code: 'NETWORK' });

  await owner.engine.worlds.cancelShare(worldId);
  await reconnectDevice(owner);

  expect(await owner.fetchVisibleWorlds()).toMatchObject([{ shared: false }]);
  expect(backend.getRows(worldId).worlds).toMatchObject([{ deleted: true }]);
});

test('a player can leave a world whose edits the server keeps refusing', async () => {
  const { friend, worldId, scheduler, failRequests } = await createSharedWorld();
  failRequests('syncWorld', 'INVALID_REQUEST');
  await friend.dispatchOp('line.collect', { amount: 16 });

  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));

  expect(await friend.fetchVisibleWorlds()).toMatchObject([{ shared: false }]);
  expect(friend.readLine().have).toBe(16);
});
