import { getStepKey, listTakeOps } from '@village-planner/catalog/planner';
import { expect, test } from 'vitest';
import { observeContributions } from '../store/queries/contributions.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { createSharedWorld, MINUTE_MS } from '../sync/test-support/shared-world.ts';
import { createEntryOps, loadRunOps } from './entry-ops.ts';
import { loadPlan } from './load-plan.ts';

const COBBLESTONE = 'minecraft:cobblestone';

test('of two offline Takes of the same 64, the earlier gets all, though it arrives later', async () => {
  const { owner, friend, worldId, listId, scheduler, waitForSync, reconnectDevice } =
    await createSharedWorld();
  const otherListId = owner.store.createId();
  await owner.dispatchOp('list.create', {
    listId: otherListId,
    kind: 'materials',
    name: 'Harbour',
  });
  await owner.dispatchOp('line.add', { listId: otherListId, amount: 72 });
  await owner.dispatchOp('storage.collect', { amount: 64 });
  await waitForSync();

  for (const [device, takingListId] of [
    [owner, listId],
    [friend, otherListId],
  ]) {
    device.setOnline(false);
    const plan = await loadPlan(device.store, { worldId, listIds: [takingListId] });
    await device.dispatchOps(worldId, listTakeOps(plan));
    await scheduler.advanceTime(MINUTE_MS);
  }
  await reconnectDevice(friend);
  await reconnectDevice(owner);

  const amounts = friend.readTable('materialLines').map((line) => [line.listId, line.have]);
  expect(Object.fromEntries(amounts)).toEqual({ [listId]: 64, [otherListId]: 0 });
});

test('two offline members who each smelt the 128 extra of 228/100 leave 100/100', async () => {
  const { owner, friend, worldId, listId, waitForSync, reconnectDevice } =
    await createSharedWorld();
  const scope = { worldId, listIds: [listId] };
  await owner.dispatchOp('line.add', { itemId: 'minecraft:stone', amount: 256 });
  await owner.dispatchOp('line.add', { itemId: COBBLESTONE, amount: 100 });
  await owner.dispatchOp('line.collect', { itemId: COBBLESTONE, amount: 228 });
  await waitForSync();

  for (const device of [owner, friend]) {
    device.setOnline(false);
    const [step] = (await loadPlan(device.store, scope)).steps;
    const ops = await loadRunOps(device.store, scope, { stepKey: getStepKey(step), runCount: 128 });
    await device.dispatchOps(worldId, ops);
  }
  await reconnectDevice(friend);
  await reconnectDevice(owner);

  expect([owner, friend].map((device) => device.readLine(COBBLESTONE).have)).toEqual([100, 100]);
});

test("a friend's Total held that corrects a typo restores the credit of both", async () => {
  const { owner, friend, worldId, listId, waitForSync } = await createSharedWorld();
  const target = { worldId, listId, kind: 'line', itemId: 'minecraft:quartz' };
  async function logEntry(device, entry) {
    await device.dispatchOps(worldId, await createEntryOps(device.store, target, entry));
    await waitForSync();
  }
  await logEntry(owner, { mode: 'collected', amount: 12 });
  await logEntry(friend, { mode: 'collected', amount: 8 });

  await logEntry(owner, { mode: 'collected', amount: 640 });
  await logEntry(friend, { mode: 'total', amount: 20 });

  const contributions = await fetchQueryValue(observeContributions(owner.store, worldId, 0));
  expect(new Set(contributions.map(({ gathered }) => gathered))).toEqual(new Set([12, 8]));
});
