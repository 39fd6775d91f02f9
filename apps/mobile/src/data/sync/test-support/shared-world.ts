import { onTestFinished, vi } from 'vitest';
import { Device } from '../../../../../../dev/simulation/device.ts';
import { Sandbox } from '../../../../../../dev/simulation/sandbox.ts';
import { fetchQueryValue } from '../../store/queries/live-query.ts';
import { observeWorlds } from '../../store/queries/worlds.ts';
import { SyncApiError } from '../sync-api.ts';

export { DAY_MS, MINUTE_MS, YEAR_MS } from '../../../../../../dev/simulation/scheduler.ts';

const QUARTZ = 'minecraft:quartz';
const SYNC_DURATION_MS = 10_000;

/** A local world with a line of 0/72 quartz, on the device of a signed-in player. */
export async function createLocalWorld() {
  const sandbox = new Sandbox(1);
  const { scheduler, backend, random } = sandbox;
  const worldId = random.createId();
  const listId = random.createId();

  async function openDevice(playerName) {
    const device = new Device(sandbox);
    onTestFinished(() => device.dispose());
    await device.launchApp();
    await device.signIn(playerName);
    const createOp = (kind, args) => ({ kind, args: { listId, itemId: QUARTZ, ...args } });
    return Object.assign(device, {
      dispatchOp: async (kind, args = {}) =>
        (await device.dispatchOps(worldId, [createOp(kind, args)]))[0],
      collectOneByOne: (count) =>
        device.dispatchOps(worldId, Array(count).fill(createOp('line.collect', { amount: 1 }))),
      fetchVisibleWorlds: () => fetchQueryValue(observeWorlds(device.store)),
      async switchAccount(otherPlayerName) {
        await device.engine.accounts.signOut();
        device.setOnline(true);
        await device.signIn(otherPlayerName);
        await scheduler.advanceTime(SYNC_DURATION_MS);
      },
      /** Finds the line in whichever world the device has, so also in a local copy. */
      readLine: (itemId = QUARTZ) =>
        device.readTable('materialLines').find((line) => line.itemId === itemId),
      /** Returns an array that receives the quartz line's `have` after each batch that stores it. */
      recordShownAmounts() {
        const amounts = [];
        device.store.tables.materialLines.changes.subscribe((lines) => {
          for (const line of lines.values()) if (line?.itemId === QUARTZ) amounts.push(line.have);
        });
        return amounts;
      },
    });
  }

  const owner = await openDevice('Owner');
  await owner.dispatchOp('world.create', {
    name: 'Survival',
    icon: 'minecraft:grass_block',
    theme: 'plains',
    enabledPacks: ['minecraft'],
    gameVersion: '1.21.1',
  });
  await owner.dispatchOp('list.create', { kind: 'project', name: 'Town hall' });
  await owner.dispatchOp('line.add', { amount: 72 });

  const waitForSync = () => scheduler.advanceTime(SYNC_DURATION_MS);
  return {
    sandbox,
    scheduler,
    backend,
    worldId,
    listId,
    owner,
    openDevice,
    waitForSync,
    /** Returns the mock, whose `mockRestore` ends the failures. */
    failRequests: (methodName, code) =>
      vi
        .spyOn(backend.api, methodName)
        .mockRejectedValue(new SyncApiError({ code, message: 'Injected.' })),
    async reconnectDevice(device) {
      device.link.isDroppingReplies = false;
      device.setOnline(true);
      await waitForSync();
    },
    readServerLine: (itemId = QUARTZ) =>
      backend.getRows(worldId).materialLines.find((line) => line.itemId === itemId),
  };
}

/** The same world, shared with a second player, and in sync on both devices. */
export async function createSharedWorld() {
  const fixture = await createLocalWorld();
  const { scheduler, worldId, owner } = fixture;
  await scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId));
  const { code } = await scheduler.runUntilSettled(owner.engine.worlds.createInvite(worldId));
  const friend = await fixture.openDevice('Friend');
  await scheduler.runUntilSettled(friend.engine.worlds.joinWorld(code));
  await fixture.waitForSync();
  return { ...fixture, friend, code };
}
