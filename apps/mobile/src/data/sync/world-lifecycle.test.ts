import { expect, test } from 'vitest';
import { createLocalWorld, createSharedWorld, MINUTE_MS } from './test-support/shared-world.ts';

/** More lines than one chunk or one page holds. */
const LARGE_LINE_COUNT = 2_500;

async function createLargeLocalWorld() {
  const world = await createLocalWorld();
  const ops = Array.from({ length: LARGE_LINE_COUNT - 1 }, (_, index) => ({
    kind: 'line.add',
    args: { listId: world.listId, itemId: `custom:Item ${index}`, amount: 1 },
  }));
  await world.owner.dispatchOps(world.worldId, ops);
  await world.owner.dispatchOp('line.collect', { amount: 10 });
  return world;
}

test('a first share resumes after a restart, and edits made meanwhile count once', async () => {
  const { owner, worldId, backend, scheduler, reconnectDevice, readServerLine } =
    await createLargeLocalWorld();
  owner.link.isDroppingReplies = true;
  const sharing = scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));
  await expect(sharing).rejects.toMatchObject({ code: 'NETWORK' });
  expect(backend.getRows(worldId).worlds).toEqual([]);
  await owner.dispatchOp('line.collect', { amount: 16 });

  await owner.launchApp();
  await reconnectDevice(owner);

  expect(backend.getRows(worldId).materialLines).toHaveLength(LARGE_LINE_COUNT);
  expect([readServerLine().have, owner.readLine().have]).toEqual([26, 26]);
});

test('a refused first share leaves the world local, with the edits made meanwhile', async () => {
  const { owner, worldId, failRequests, scheduler } = await createLocalWorld();
  failRequests('uploadSnapshotChunk', 'SNAPSHOT_REFUSED');

  const sharing = owner.engine.worlds.shareWorld(worldId);
  await owner.dispatchOp('line.collect', { amount: 16 });
  await scheduler.runUntilSettled(sharing);

  expect(owner.readTable('worlds')).toMatchObject([{ name: 'Survival', shared: false }]);
  expect(owner.readLine().have).toBe(16);
  expect(owner.readTable('detachNotices')).toMatchObject([{ reason: 'uploadRefused' }]);
});

test('a joined world stays hidden until all its lines have arrived', async () => {
  const { owner, worldId, scheduler, openDevice } = await createLargeLocalWorld();
  await scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));
  const device = await openDevice('Owner');

  while ((await device.fetchVisibleWorlds()).length === 0) {
    await scheduler.advanceTime(10);
  }

  expect(device.readTable('materialLines')).toHaveLength(LARGE_LINE_COUNT);
});

test('each device keeps the whole world as a local one when the backend restarts empty', async () => {
  const { owner, friend, backend, waitForSync, reconnectDevice } = await createSharedWorld();
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  friend.setOnline(false);
  await friend.dispatchOp('line.collect', { amount: 1 });

  backend.restartEmpty();
  await reconnectDevice(friend);

  for (const device of [owner, friend]) {
    expect(device.readTable('worlds')).toMatchObject([{ name: 'Survival', shared: false }]);
    expect(device.readTable('detachNotices')).toHaveLength(1);
  }
  expect([owner.readLine().have, friend.readLine().have]).toEqual([16, 17]);
  expect(
    friend.readTable('activityEvents').filter(({ type }) => type === 'collected'),
  ).toHaveLength(2);
});

test('a removed member can share their local copy as a new world', async () => {
  const { owner, friend, worldId, backend, scheduler, waitForSync } = await createSharedWorld();
  await scheduler.runUntilSettled(owner.engine.worlds.removeMember(worldId, friend.getAccountId()));
  await waitForSync();
  const [notice] = friend.readTable('detachNotices');
  expect(notice.reason).toBe('membershipEnded');

  await scheduler.runUntilSettled(friend.engine.worlds.shareWorld(notice.worldId));

  const { worlds } = backend.getRows(notice.worldId);
  expect(worlds).toMatchObject([{ name: 'Survival', ownerId: friend.getAccountId() }]);
});

test('leaving sends the last edits first', async () => {
  const { owner, friend, worldId, scheduler, waitForSync } = await createSharedWorld();
  await friend.collectOneByOne(300);

  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));
  await waitForSync();

  expect(owner.readLine().have).toBe(300);
  expect(friend.readTable('worlds')).toMatchObject([{ shared: false }]);
});

test('a device that left twice downloads the world when its account rejoins elsewhere', async () => {
  const { friend, worldId, code, scheduler, openDevice } = await createSharedWorld();
  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));
  await scheduler.runUntilSettled(friend.engine.worlds.leaveWorld(worldId));

  const secondDevice = await openDevice('Friend');
  await scheduler.runUntilSettled(secondDevice.engine.worlds.joinWorld(code));
  await scheduler.advanceTime(2 * MINUTE_MS);

  expect(friend.readWorld(worldId).materialLines).toHaveLength(1);
});

test('a deleted world leaves nothing on the deleting device, and a copy on the others', async () => {
  const { owner, friend, worldId, reconnectDevice } = await createSharedWorld();
  friend.setOnline(false);
  await friend.dispatchOp('line.collect', { amount: 16 });

  await owner.dispatchOp('world.delete');
  await reconnectDevice(owner);
  await reconnectDevice(friend);

  expect(Object.values(owner.readWorld(worldId)).flat()).toEqual([]);
  expect([...owner.readTable('worlds'), ...owner.readTable('outbox')]).toEqual([]);
  expect(friend.readTable('detachNotices')).toMatchObject([{ reason: 'worldDeleted' }]);
  expect(friend.readLine().have).toBe(16);
});
