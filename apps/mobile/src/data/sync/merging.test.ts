import { expect, test } from 'vitest';
import { createSharedWorld, MINUTE_MS, YEAR_MS } from './test-support/shared-world.ts';

const STONE = 'minecraft:stone';

test('an offline total of 100 that arrives after a later +64 gives 164', async () => {
  const { owner, friend, scheduler, waitForSync, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await owner.dispatchOp('line.setHave', { have: 100, mode: 'total' });
  await scheduler.advanceTime(5 * MINUTE_MS);
  await friend.dispatchOp('line.collect', { amount: 64 });
  await waitForSync();

  await reconnectDevice(owner);

  expect([owner.readLine().have, friend.readLine().have]).toEqual([164, 164]);
});

test('an offline +16 that arrives after a later total of 100 gives 100, and is credited', async () => {
  const { owner, friend, scheduler, waitForSync, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await owner.dispatchOp('line.collect', { amount: 16 });
  await scheduler.advanceTime(5 * MINUTE_MS);
  await friend.dispatchOp('line.setHave', { have: 100, mode: 'total' });
  await waitForSync();

  await reconnectDevice(owner);

  expect([owner.readLine().have, friend.readLine().have]).toEqual([100, 100]);
  expect(friend.readTable('activityEvents')).toContainEqual(
    expect.objectContaining({ type: 'collected', delta: 16, memberId: owner.getAccountId() }),
  );
});

/** Each device makes its edit offline. Returns once both have synced. */
async function editConcurrently({ owner, friend, reconnectDevice }, kind, ownerArgs, friendArgs) {
  owner.setOnline(false);
  friend.setOnline(false);
  await owner.dispatchOp(kind, ownerArgs);
  await friend.dispatchOp(kind, friendArgs);
  await reconnectDevice(owner);
  await reconnectDevice(friend);
}

test('requests for 5 and 7 more on a target of 10 give 22', async () => {
  const world = await createSharedWorld();
  await world.owner.dispatchOp('line.setTarget', { target: 10 });
  await world.waitForSync();

  await editConcurrently(world, 'line.add', { amount: 5 }, { amount: 7 });

  expect([world.owner.readLine().target, world.friend.readLine().target]).toEqual([22, 22]);
});

test('two devices that each add 72 of an item offline make one line of 144', async () => {
  const world = await createSharedWorld();
  const args = { itemId: STONE, amount: 72 };

  await editConcurrently(world, 'line.add', args, args);

  for (const device of [world.owner, world.friend]) {
    const lines = device.readTable('materialLines').filter(({ itemId }) => itemId === STONE);
    expect(lines).toMatchObject([{ target: 144 }]);
  }
});

test('two devices that each log +40 on 0/72 hold 80, with one completion', async () => {
  const world = await createSharedWorld();

  await editConcurrently(world, 'line.collect', { amount: 40 }, { amount: 40 });

  for (const device of [world.owner, world.friend]) {
    expect(device.readLine().have).toBe(80);
    const events = device.readTable('activityEvents');
    expect(events.filter(({ type }) => type === 'completed')).toHaveLength(1);
  }
});

test('a completion that both devices predicted is kept once', async () => {
  const world = await createSharedWorld();

  await editConcurrently(world, 'line.collect', { amount: 72 }, { amount: 72 });

  const events = world.friend.readTable('activityEvents');
  expect(events.filter(({ type }) => type === 'completed')).toHaveLength(1);
});

test('a +16 whose reply is lost counts once, and is never shown as 32', async () => {
  const { owner, waitForSync, reconnectDevice, readServerLine } = await createSharedWorld();
  const shownAmounts = owner.recordShownAmounts();
  owner.link.isDroppingReplies = true;
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  expect(readServerLine().have).toBe(16);

  await reconnectDevice(owner);

  expect(readServerLine().have).toBe(16);
  expect(new Set(shownAmounts)).toEqual(new Set([16]));
  expect(owner.readTable('outbox')).toMatchObject([{ status: 'acknowledged' }]);
});

test('an offline total from a clock that is a year ahead loses to a later total', async () => {
  const { owner, friend, scheduler, waitForSync, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  owner.clockErrorMs = YEAR_MS;
  await owner.dispatchOp('line.setHave', { have: 10, mode: 'total' });
  await scheduler.advanceTime(5 * MINUTE_MS);
  await friend.dispatchOp('line.setHave', { have: 50, mode: 'total' });
  await waitForSync();

  await reconnectDevice(owner);

  expect([owner.readLine().have, friend.readLine().have]).toEqual([50, 50]);
});

test('ops beyond the first request are also shifted back from a year ahead', async () => {
  const { owner, friend, scheduler, waitForSync, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  owner.clockErrorMs = YEAR_MS;
  await owner.collectOneByOne(600);
  await scheduler.advanceTime(5 * MINUTE_MS);
  await friend.dispatchOp('line.setHave', { have: 50, mode: 'total' });
  await waitForSync();

  await reconnectDevice(owner);

  expect(owner.readLine().have).toBe(50);
});

test('a clock that was a year ahead does not put later ops in the future', async () => {
  const { owner, scheduler, waitForSync } = await createSharedWorld();
  owner.clockErrorMs = YEAR_MS;
  await owner.dispatchOp('line.collect', { amount: 1 });
  await waitForSync();

  const op = await owner.dispatchOp('line.collect', { amount: 1 });

  expect(Math.abs(op.at - scheduler.getTime())).toBeLessThan(1_000);
});

test('a refused op is reverted with a notice, and does not block the next', async () => {
  const { owner, friend, waitForSync, reconnectDevice } = await createSharedWorld();
  friend.setOnline(false);
  await friend.dispatchOp('line.setTarget', { target: 16 });
  await friend.dispatchOp('world.update', { theme: 'desert' });
  await owner.dispatchOp('list.delete');
  await waitForSync();

  await reconnectDevice(friend);

  expect(friend.readLine().target).toBe(72);
  expect(friend.notices).toEqual([{ type: 'refused', reason: 'GONE', opCount: 1 }]);
  expect(owner.readTable('worlds')).toMatchObject([{ theme: 'desert' }]);
});

test('an amount that reaches a removed line returns when the removal is undone', async () => {
  const { owner, friend, waitForSync, reconnectDevice } = await createSharedWorld();
  friend.setOnline(false);
  const removal = await owner.dispatchOp('line.remove');
  await waitForSync();
  await friend.dispatchOp('line.collect', { amount: 16 });
  await reconnectDevice(friend);
  expect(friend.notices).toEqual([{ type: 'applied', notice: 'LINE_REMOVED', opCount: 1 }]);

  await owner.dispatchOp('undo', { opId: removal.id });
  await waitForSync();

  expect(friend.readLine()).toMatchObject({ have: 16, removed: false });
});

test('an amount never dips or doubles while a long outbox drains against a long pull', async () => {
  const { owner, friend, waitForSync, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await owner.collectOneByOne(800);
  await friend.collectOneByOne(1_200);
  await waitForSync();
  const shownAmounts = owner.recordShownAmounts();

  await reconnectDevice(owner);

  expect(shownAmounts.filter((amount) => amount !== 800 && amount !== 2_000)).toEqual([]);
  expect(owner.readLine().have).toBe(2_000);
});
