import { describe, expect, test } from 'vitest';
import { createSharedWorld, MINUTE_MS } from './test-support/shared-world.ts';

const packVersions = ['create', 'mekanism'].map((packId) => ({ packId, gameVersions: ['1.21.1'] }));
const addPack = (packId) => ['world.update', { addedPacks: [packId], packVersions }];
const PICK_VERSION = ['world.update', { gameVersion: '26.2', packVersions }];
const COLLECT_40 = ['line.collect', { amount: 40 }];
const REMOVE = ['line.remove'];
const REQUEST = ['line.add', { amount: 72 }];

describe.each(['earlier', 'later'])('when the %s edit reaches the server first', (firstSender) => {
  /** Both members edit offline, a minute apart, and then sync. */
  async function mergeEdits(earlierOps, laterOps) {
    const { owner: earlier, friend: later, scheduler, reconnectDevice } = await createSharedWorld();
    for (const [device, ops] of [
      [earlier, earlierOps],
      [later, laterOps],
    ]) {
      device.setOnline(false);
      for (const op of ops) await device.dispatchOp(...op);
      await scheduler.advanceTime(MINUTE_MS);
    }
    const devices = firstSender === 'earlier' ? [earlier, later] : [later, earlier];
    for (const device of devices) await reconnectDevice(device);
    return { earlier, later, devices };
  }

  test('two mods that were turned on are both on', async () => {
    const { devices } = await mergeEdits([addPack('create')], [addPack('mekanism')]);
    for (const device of devices) {
      const [{ enabledPacks }] = device.readTable('worlds');
      expect(new Set(enabledPacks)).toEqual(new Set(['minecraft', 'create', 'mekanism']));
      expect(device.notices).toEqual([]);
    }
  });

  test.each([
    ['later', [addPack('create')], [PICK_VERSION]],
    ['earlier', [PICK_VERSION], [addPack('create')]],
  ])(
    'the %s choice of a version without Create gives way, with a notice',
    async (loser, ...ops) => {
      const result = await mergeEdits(...ops);
      for (const device of result.devices) {
        expect(device.readTable('worlds')).toMatchObject([
          { gameVersion: '1.21.1', enabledPacks: expect.arrayContaining(['create']) },
        ]);
      }
      expect(result[loser].notices).toHaveLength(1);
    },
  );

  test('a completion is credited to the entry that crosses the target', async () => {
    const { later, devices } = await mergeEdits([COLLECT_40], [COLLECT_40]);
    for (const device of devices) {
      const completions = device
        .readTable('activityEvents')
        .filter(({ type }) => type === 'completed');
      expect(completions.filter(({ undone }) => !undone)).toMatchObject([
        { memberId: later.getAccountId() },
      ]);
    }
  });

  test.each([
    ['later', [REMOVE], [COLLECT_40]],
    ['earlier', [COLLECT_40], [REMOVE]],
  ])('the %s amount on a removed line is kept, and its author is told', async (author, ...ops) => {
    const device = (await mergeEdits(...ops))[author];
    expect(device.readLine()).toMatchObject({ removed: true, have: 40 });
    expect(device.notices).toHaveLength(1);
  });

  test.each([
    ['later', [REMOVE, REQUEST], [COLLECT_40]],
    ['earlier', [COLLECT_40], [REMOVE, REQUEST]],
  ])(
    'the %s amount counts on a line that was removed and requested again',
    async (_author, ...ops) => {
      for (const device of (await mergeEdits(...ops)).devices) {
        expect(device.readLine()).toMatchObject({ removed: false, have: 40, target: 72 });
        expect(device.notices).toEqual([]);
      }
    },
  );
});

test("a removed member's jobs are released", async () => {
  const { owner, friend, worldId, scheduler, waitForSync } = await createSharedWorld();
  const memberId = friend.getAccountId();
  await friend.dispatchOp('job.assign', { taskId: null, memberId, amount: null });
  await waitForSync();

  await scheduler.runUntilSettled(owner.engine.worlds.removeMember(worldId, memberId));

  expect(owner.readTable('jobs')).toMatchObject([{ released: true }]);
});
