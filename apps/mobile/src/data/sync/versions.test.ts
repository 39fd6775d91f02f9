import { expect, test, vi } from 'vitest';
import { SyncApiError } from './sync-api.ts';
import { createLocalWorld, createSharedWorld, MINUTE_MS } from './test-support/shared-world.ts';

const createError = (code) => new SyncApiError({ code, message: 'Injected.' });

async function createPausedWorld(code) {
  const world = await createSharedWorld();
  const syncWorld = vi.spyOn(world.backend.api, 'syncWorld').mockRejectedValue(createError(code));
  await world.owner.dispatchOp('line.collect', { amount: 16 });
  await world.scheduler.advanceTime(5 * MINUTE_MS);
  return { ...world, syncWorld };
}

test.each([
  ['CLIENT_TOO_OLD', 'appOutdated'],
  ['SERVER_TOO_OLD', 'serverOutdated'],
])('%s shows as %s, and is reported once', async (code, expectedResult) => {
  const { owner, worldId } = await createPausedWorld(code);
  expect(owner.engine.state.getState().worldResults[worldId]).toBe(expectedResult);
  expect(owner.reportedFailures).toMatchObject([{ code }]);
});

test('a paused outbox is sent once the versions match', async () => {
  const { scheduler, syncWorld, readServerLine } = await createPausedWorld('SERVER_TOO_OLD');
  syncWorld.mockRestore();
  await scheduler.advanceTime(2 * MINUTE_MS);
  expect(readServerLine().have).toBe(16);
});

test('a first share waits for a newer server instead of becoming local', async () => {
  const { owner, backend, scheduler, worldId, readServerLine } = await createLocalWorld();
  vi.spyOn(backend.api, 'uploadSnapshotChunk').mockRejectedValueOnce(createError('SERVER_TOO_OLD'));
  await expect(
    scheduler.runUntilSettled(owner.engine.worlds.shareWorld(worldId)),
  ).rejects.toThrow();
  await scheduler.advanceTime(2 * MINUTE_MS);
  expect(readServerLine().target).toBe(72);
});

/** The server, as if rolled back, does not know the second of the owner's three ops. */
async function createWorldWithUnknownOp() {
  const world = await createSharedWorld();
  const { owner, backend } = world;
  const { syncWorld } = backend.api;
  const renameKind = (op) => (op.kind === 'storage.collect' ? { ...op, kind: 'future.op' } : op);
  const rollback = vi
    .spyOn(backend.api, 'syncWorld')
    .mockImplementation((token, id, request) =>
      syncWorld(token, id, { ...request, ops: request.ops.map(renameKind) }),
    );
  owner.setOnline(false);
  for (const kind of ['line.collect', 'storage.collect', 'line.collect'])
    await owner.dispatchOp(kind, { amount: 1 });
  await world.reconnectDevice(owner);
  return { ...world, rollback };
}

test('an op that the server does not know waits, with the ops behind it', async () => {
  const { friend, scheduler, rollback, readServerLine } = await createWorldWithUnknownOp();
  const haveWhileWaiting = readServerLine().have;
  rollback.mockRestore();
  await scheduler.advanceTime(2 * MINUTE_MS);
  expect([haveWhileWaiting, readServerLine().have]).toEqual([1, 2]);
  expect(friend.readTable('storageItems')).toMatchObject([{ have: 1 }]);
});

test("a friend's entries arrive while an op waits", async () => {
  const { owner, friend, scheduler } = await createWorldWithUnknownOp();
  await friend.dispatchOp('line.collect', { amount: 16 });
  await scheduler.advanceTime(2 * MINUTE_MS);
  expect(owner.readLine().have).toBe(18);
});
