import { expect, test, vi } from 'vitest';
import { createSharedWorld, MINUTE_MS, YEAR_MS } from './test-support/shared-world.ts';

const QUEUED_OP_COUNT = 1_500;

async function createWorldWithLongOutbox({ clockErrorMs = 0 } = {}) {
  const world = await createSharedWorld();
  world.owner.setOnline(false);
  world.owner.clockErrorMs = clockErrorMs;
  await world.owner.collectOneByOne(QUEUED_OP_COUNT);
  return world;
}

test('each op is sent once, in order', async () => {
  const { owner, backend, reconnectDevice } = await createWorldWithLongOutbox();
  const entries = owner.readTable('outbox').sort((left, right) => left.position - right.position);
  const syncWorld = vi.spyOn(backend.api, 'syncWorld');

  await reconnectDevice(owner);

  const sentOps = syncWorld.mock.calls.flatMap(([, , { ops }]) => ops);
  expect(sentOps).toEqual(entries.map(({ op }) => op));
});

test('network and storage faults neither change the shown amount nor lose an op', async () => {
  const { owner, friend, sandbox, scheduler, reconnectDevice } = await createWorldWithLongOutbox();
  const shownAmounts = owner.recordShownAmounts();
  vi.spyOn(owner.store, 'write').mockRejectedValueOnce(new Error('Injected.'));
  sandbox.faultRate = 0.2;

  await reconnectDevice(owner);
  await scheduler.advanceTime(30 * MINUTE_MS);

  expect(new Set([...shownAmounts, owner.readLine().have])).toEqual(new Set([QUEUED_OP_COUNT]));
  expect(friend.readLine().have).toBe(QUEUED_OP_COUNT);
});

test('every batch from a clock that is a year ahead stays before a later total', async () => {
  const world = await createWorldWithLongOutbox({ clockErrorMs: YEAR_MS });
  await world.scheduler.advanceTime(5 * MINUTE_MS);
  await world.friend.dispatchOp('line.setHave', { have: 50, mode: 'total' });
  await world.waitForSync();

  await world.reconnectDevice(world.owner);

  expect(world.owner.readLine().have).toBe(50);
});

test('the ops that a response leaves unanswered are sent again', async () => {
  const { owner, backend, reconnectDevice, readServerLine } = await createSharedWorld();
  const { syncWorld } = backend.api;
  vi.spyOn(backend.api, 'syncWorld').mockImplementation((token, worldId, request) =>
    syncWorld(token, worldId, { ...request, ops: request.ops.slice(0, 2) }),
  );
  await owner.collectOneByOne(5);

  await reconnectDevice(owner);

  expect([readServerLine().have, owner.readLine().have]).toEqual([5, 5]);
});

/** The rows that a device writes while `opCount` queued ops meet as many later ones of a friend. */
async function countDrainWrites(opCount) {
  const { owner, friend, scheduler, reconnectDevice } = await createSharedWorld();
  owner.setOnline(false);
  await owner.collectOneByOne(opCount);
  await scheduler.advanceTime(MINUTE_MS);
  await friend.collectOneByOne(opCount);
  await scheduler.advanceTime(MINUTE_MS);
  let writeCount = 0;
  for (const table of Object.values(owner.store.tables))
    table.changes.subscribe((changes) => (writeCount += changes.size));
  await reconnectDevice(owner);
  expect(owner.readLine().have).toBe(2 * opCount);
  return writeCount;
}

test("a drain's row writes grow linearly with the ops on both sides", async () => {
  expect((await countDrainWrites(2_000)) / (await countDrainWrites(1_000))).toBeLessThan(2.2);
}, 60_000);
