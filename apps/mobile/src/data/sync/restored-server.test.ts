import { expect, test } from 'vitest';
import { createSharedWorld, DAY_MS, YEAR_MS } from './test-support/shared-world.ts';

const STONE = 'minecraft:stone';

test('devices resend what a restored server lost, and nothing that it kept counts twice', async () => {
  const { owner, friend, backend, waitForSync, readServerLine } = await createSharedWorld();
  await owner.dispatchOp('line.collect', { amount: 1 });
  await waitForSync();
  const backup = backend.createBackup();
  await owner.dispatchOp('line.collect', { amount: 16 });
  await friend.dispatchOp('line.collect', { amount: 64 });
  await waitForSync();

  backend.restoreBackup(backup);
  await waitForSync();

  const lines = [readServerLine(), owner.readLine(), friend.readLine()];
  expect(lines.map(({ have }) => have)).toEqual([81, 81, 81]);
});

test('resent ops keep their corrected times, whichever device returns first', async () => {
  const { owner, friend, backend, waitForSync, reconnectDevice } = await createSharedWorld();
  const backup = backend.createBackup();
  owner.clockErrorMs = YEAR_MS;
  await owner.dispatchOp('line.setHave', { have: 100, mode: 'total' });
  await waitForSync();
  await friend.dispatchOp('line.collect', { amount: 64 });
  await waitForSync();
  owner.setOnline(false);

  backend.restoreBackup(backup);
  await waitForSync();
  await reconnectDevice(owner);

  expect(friend.readLine().have).toBe(164);
});

/** The friend logged +16 on a line of the owner's. The server lost both, and the owner is offline. */
async function createWorldWithLostLine() {
  const world = await createSharedWorld();
  const backup = world.backend.createBackup();
  await world.owner.dispatchOp('line.add', { itemId: STONE, amount: 64 });
  await world.waitForSync();
  await world.friend.dispatchOp('line.collect', { itemId: STONE, amount: 16 });
  await world.waitForSync();
  world.owner.setOnline(false);
  world.backend.restoreBackup(backup);
  await world.waitForSync();
  return world;
}

test('an amount on a lost line waits until the line’s author resends it', async () => {
  const { owner, friend, reconnectDevice } = await createWorldWithLostLine();

  await reconnectDevice(owner);

  expect([owner.readLine(STONE).have, friend.readLine(STONE).have]).toEqual([16, 16]);
  expect(friend.notices).toEqual([]);
});

test('an op that waits for a lost line does not delay later ops', async () => {
  const { friend, waitForSync, readServerLine } = await createWorldWithLostLine();

  await friend.dispatchOp('line.collect', { amount: 1 });
  await waitForSync();

  expect(readServerLine().have).toBe(1);
});

test('an op is refused, with a notice, when its line has not returned in 30 days', async () => {
  const { owner, friend, scheduler, waitForSync } = await createWorldWithLostLine();
  owner.killApp();
  friend.killApp();

  await scheduler.advanceTime(31 * DAY_MS);
  await friend.launchApp();
  await waitForSync();

  expect(friend.notices).toEqual([{ type: 'refused', reason: 'GONE', opCount: 1 }]);
  expect(friend.readTable('outbox')).toEqual([]);
});

test('a member who joined after the backup keeps the world as a local one', async () => {
  const { backend, scheduler, code, openDevice, waitForSync } = await createSharedWorld();
  const newMember = await openDevice('New member');
  const backup = backend.createBackup();
  await scheduler.runUntilSettled(newMember.engine.worlds.joinWorld(code));
  await waitForSync();
  await newMember.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();

  backend.restoreBackup(backup);
  await waitForSync();

  expect(newMember.readTable('detachNotices')).toMatchObject([{ reason: 'worldUnknown' }]);
  expect(newMember.readLine().have).toBe(16);
});
