import { expect, test } from 'vitest';
import { createLocalWorld, createSharedWorld, MINUTE_MS } from './test-support/shared-world.ts';

const EVENT_COUNT = 2_200;

/** Makes inserts into `table` fail once it holds `rowCount` rows. Returns a function that ends that. */
function failInserts({ database }, table, rowCount) {
  database.exec(`create trigger fail before insert on ${table}
    when (select count(*) from ${table}) >= ${rowCount} begin select raise(rollback, 'disk full'); end`);
  return () => database.exec('drop trigger fail');
}

test('a local copy that was interrupted is made whole, once, after a restart', async () => {
  const { owner, friend, scheduler, worldId, waitForSync } = await createSharedWorld();
  await owner.collectOneByOne(EVENT_COUNT);
  await scheduler.advanceTime(MINUTE_MS);
  const eventCount = friend.readTable('activityEvents').length;
  const endFailures = failInserts(friend, 'activityEvents', eventCount + 1_001);
  await scheduler.runUntilSettled(owner.engine.worlds.removeMember(worldId, friend.getAccountId()));
  await scheduler.advanceTime(500);
  expect(friend.readTable('activityEvents')).toHaveLength(eventCount + 1_000);

  endFailures();
  await friend.launchApp();
  await waitForSync();

  expect(friend.readTable('worlds')).toMatchObject([{ shared: false }]);
  expect(friend.readTable('activityEvents')).toHaveLength(eventCount);
}, 60_000);

test('a first share that was interrupted is sent whole by the next attempt', async () => {
  const { owner, backend, scheduler, worldId } = await createLocalWorld();
  const shareWorld = () => scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));
  await owner.collectOneByOne(EVENT_COUNT);
  const endFailures = failInserts(owner, 'uploadChunks', 1);
  await expect(shareWorld()).rejects.toThrow('disk full');

  endFailures();
  await shareWorld();

  const events = backend.getRows(worldId).activityEvents.filter(({ type }) => type === 'collected');
  expect(events).toHaveLength(EVENT_COUNT);
  expect(owner.readTable('uploadChunks')).toEqual([]);
}, 60_000);

test('an amount never dips when its op is answered before the last page', async () => {
  const { owner, friend, scheduler, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await friend.collectOneByOne(600);
  await scheduler.advanceTime(MINUTE_MS);
  const shownAmounts = owner.recordShownAmounts();
  await owner.dispatchOp('line.collect', { amount: 16 });

  await reconnectDevice(owner);

  expect(shownAmounts).toEqual([16, 616]);
});
