import { SERVICE_LIMITS } from '@village-planner/server/service/limits.ts';
import { expect, test } from 'vitest';
import { QUARTZ } from '../sample-world.ts';
import { describeContract, MINUTE_MS } from '../test-support/test-backends.ts';
import { shareWorldWithFriend } from '../test-support/test-device.ts';

const STONE = 'minecraft:stone';
const limits = { ...SERVICE_LIMITS, loadedRows: 200 };

function createTaps(device, count, itemId = QUARTZ) {
  return Array.from({ length: count }, () =>
    device.createOp('line.collect', { itemId, amount: 1 }),
  );
}

function defineTests(backend) {
  /** The friend logs to quartz and to stone after the owner has made `offlineOps`. */
  async function createAbsence(createOfflineOps, friendTapCount) {
    const { owner, friend } = await shareWorldWithFriend(backend);
    for (const itemId of [QUARTZ, STONE]) await owner.sendOp('line.add', { itemId, amount: 1_000 });
    const offlineOps = createOfflineOps(owner);
    backend.now += MINUTE_MS;
    for (const itemId of [QUARTZ, STONE]) {
      await friend.syncOnce(createTaps(friend, friendTapCount, itemId));
    }
    return { owner, friend, offlineOps };
  }

  const createTapOnEachLine = (owner) => [...createTaps(owner, 1), ...createTaps(owner, 1, STONE)];

  test('late taps on one line fit in one replay', async () => {
    const { owner, offlineOps } = await createAbsence((device) => createTaps(device, 50), 150);

    await owner.syncOnce(offlineOps);

    expect(owner.getLine().have).toBe(200);
  });

  test('a friend downloads the late entries and none of the later ones', async () => {
    const { owner, friend, offlineOps } = await createAbsence(
      (device) => createTaps(device, 50),
      150,
    );

    await owner.syncOnce(offlineOps);

    const { counterEntries, activityEvents } = (await friend.syncOnce()).rows;
    expect([counterEntries.length, activityEvents.length]).toEqual([50, 50]);
  });

  test('ops that together load too many rows are applied over several requests', async () => {
    const { owner, offlineOps } = await createAbsence(createTapOnEachLine, 150);

    expect((await owner.syncOnce(offlineOps)).results).toHaveLength(1);
    await owner.syncOnce(offlineOps);

    expect([owner.getLine().have, owner.getLine(STONE).have]).toEqual([151, 151]);
  });

  test('an exchange that waits behind a costly one still gets a result', async () => {
    const { owner, friend, offlineOps } = await createAbsence(createTapOnEachLine, 150);

    const responses = await Promise.all([
      friend.sendExchange(createTaps(friend, 1)),
      owner.sendExchange(offlineOps),
      friend.sendExchange(createTaps(friend, 1)),
    ]);

    expect(responses.map(({ results }) => results[0]?.outcome.status)).toEqual(
      Array(3).fill('applied'),
    );
  });

  test('ops that rewind one history again and again are applied in part', async () => {
    const { owner, offlineOps } = await createAbsence((device) => createTaps(device, 10), 150);
    const alternatingOps = offlineOps.flatMap((op) => [op, ...createTaps(owner, 1)]);

    const { results } = await owner.syncOnce(alternatingOps);

    expect(results.length).toBeLessThan(alternatingOps.length);
    expect(owner.getLine().have).toBe(150 + results.length);
  });

  test('an op that alone loads too many rows is refused', async () => {
    const { owner, offlineOps } = await createAbsence(createTapOnEachLine, limits.loadedRows + 1);

    const { results } = await owner.syncOnce(offlineOps);

    expect(results).toMatchObject([{ outcome: { status: 'refused', reason: 'HISTORY_LIMIT' } }]);
  });
}

describeContract('late ops', defineTests, { limits });
