import { expect, test, vi } from 'vitest';
import { SyncApiError } from './sync-api.ts';
import { createSharedWorld, DAY_MS, MINUTE_MS, YEAR_MS } from './test-support/shared-world.ts';

test('the outbox survives a restart', async () => {
  const { owner, friend, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await owner.dispatchOp('line.collect', { amount: 16 });

  await owner.launchApp();
  await reconnectDevice(owner);

  expect(friend.readLine().have).toBe(16);
});

test('a tap costs one exchange on each device', async () => {
  const { owner, backend, waitForSync } = await createSharedWorld();
  const syncWorld = vi.spyOn(backend.api, 'syncWorld');

  for (let index = 0; index < 4; index++) {
    await owner.dispatchOp('line.collect', { amount: 1 });
    await waitForSync();
  }

  expect(syncWorld).toHaveBeenCalledTimes(8);
});

test('an app in the background catches up when it returns to the foreground', async () => {
  const { owner, friend, waitForSync } = await createSharedWorld();
  friend.events.emit('foreground', false);
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  expect(friend.readLine().have).toBe(0);

  friend.events.emit('foreground', true);
  await waitForSync();

  expect(friend.readLine().have).toBe(16);
});

test('a lost notification delays a change by at most a minute', async () => {
  const { owner, friend, scheduler, waitForSync } = await createSharedWorld();
  friend.link.isDroppingReplies = true;
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  friend.link.isDroppingReplies = false;

  await scheduler.advanceTime(MINUTE_MS);

  expect(friend.readLine().have).toBe(16);
});

test.each(['NETWORK', 'INTERNAL', 'UNAVAILABLE', 'RATE_LIMITED', 'NOT_FOUND', 'INVALID_REQUEST'])(
  'an edit is kept and retried after %s',
  async (code) => {
    const { owner, friend, backend, waitForSync } = await createSharedWorld();
    const error = new SyncApiError({ code, message: 'Injected.' });
    vi.spyOn(backend.api, 'syncWorld').mockRejectedValueOnce(error);
    const shownAmounts = owner.recordShownAmounts();

    await owner.dispatchOp('line.collect', { amount: 16 });
    await waitForSync();

    expect(new Set(shownAmounts)).toEqual(new Set([16]));
    expect(friend.readLine().have).toBe(16);
  },
);

async function reopenAppAfter({ owner, friend, scheduler, waitForSync }, durationMs) {
  owner.killApp();
  friend.killApp();
  await scheduler.advanceTime(durationMs);
  await owner.launchApp();
  await waitForSync();
}

test('an acknowledged op is kept for 30 days and then pruned', async () => {
  const world = await createSharedWorld();
  await world.owner.collectOneByOne(600);
  await world.waitForSync();

  await reopenAppAfter(world, 29 * DAY_MS);
  expect(world.owner.readTable('outbox')).toHaveLength(600);
  await reopenAppAfter(world, 2 * DAY_MS);
  expect(world.owner.readTable('outbox')).toHaveLength(0);
});

test('a device clock that jumps ahead prunes nothing', async () => {
  const world = await createSharedWorld();
  await world.owner.collectOneByOne(1);
  await world.waitForSync();
  world.owner.clockErrorMs = YEAR_MS;

  await reopenAppAfter(world, MINUTE_MS);

  expect(world.owner.readTable('outbox')).toHaveLength(1);
});

test('an op that waited offline for 90 days is still sent', async () => {
  const world = await createSharedWorld();
  world.owner.setOnline(false);
  await world.owner.collectOneByOne(1);
  await reopenAppAfter(world, 90 * DAY_MS);

  await world.reconnectDevice(world.owner);

  expect(world.readServerLine().have).toBe(1);
});
