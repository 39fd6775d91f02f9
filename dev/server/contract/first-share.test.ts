import { randomUUID } from 'node:crypto';
import { getLineId, LIMITS } from '@village-planner/domain';
import { splitSnapshot } from '@village-planner/domain/wire';
import { expect, test } from 'vitest';
import { createSampleSnapshot, QUARTZ, uploadSnapshot } from '../sample-world.ts';
import { describeContract } from '../test-support/test-backends.ts';
import { createDevice, shareWorld, signInNewPlayer } from '../test-support/test-device.ts';

const TWO_CHUNK_LINE_COUNT = 2_100;

async function createLocalWorld(backend, lineCount = 1, listId = randomUUID()) {
  const itemIds = [QUARTZ, ...Array.from({ length: lineCount - 1 }, (_, index) => `test:${index}`)];
  const snapshot = await createSampleSnapshot(listId, [
    ...itemIds.map((itemId) => ({ kind: 'line.add', args: { listId, itemId, amount: 72 } })),
    { kind: 'line.collect', args: { listId, itemId: QUARTZ, amount: 16 } },
  ]);
  // Only the collection's event stays, so that the lines decide the number of chunks.
  snapshot.activityEvents = snapshot.activityEvents.slice(-1);
  const worldId = snapshot.worlds[0].id;
  const device = createDevice(backend, await signInNewPlayer(backend), { worldId, listId });
  const chunks = splitSnapshot(snapshot);
  const upload = { uploadId: randomUUID(), chunkCount: chunks.length };
  return {
    device,
    snapshot,
    uploadAll: (changes = {}) =>
      uploadSnapshot(backend.api, device.accessToken, { ...snapshot, ...changes }),
    uploadChunk: (chunkIndex) =>
      backend.api.uploadSnapshotChunk(device.accessToken, worldId, {
        ...upload,
        chunkIndex,
        rows: chunks[chunkIndex],
      }),
  };
}

describeContract('first share', (backend) => {
  test("the local player's amounts and activity become the owner's", async () => {
    const { device, uploadAll } = await createLocalWorld(backend);

    await uploadAll();
    await device.pullAllPages();

    expect(device.listRows('worlds')).toMatchObject([{ shared: true, ownerId: device.userId }]);
    expect(device.getLine()).toMatchObject({ have: 16, updatedBy: device.userId });
    expect(device.listEvents('collected')).toMatchObject([{ memberId: device.userId }]);
  });

  test('the world appears only with its last chunk, whatever their order', async () => {
    const { device, uploadChunk } = await createLocalWorld(backend, TWO_CHUNK_LINE_COUNT);

    expect(await uploadChunk(1)).toEqual({ nextChunkIndex: 0 });
    expect(await backend.api.listWorlds(device.accessToken)).toEqual([]);

    expect(await uploadChunk(0)).toEqual({ nextChunkIndex: null });
    expect(await backend.api.listWorlds(device.accessToken)).toHaveLength(1);
  });

  test('a chunk that is repeated after completion changes nothing', async () => {
    const { device, uploadChunk } = await createLocalWorld(backend);
    await uploadChunk(0);
    await device.sendOp('line.collect', { amount: 1 });

    expect(await uploadChunk(0)).toEqual({ nextChunkIndex: null });

    await device.syncOnce();
    expect(device.getLine().have).toBe(17);
  });

  test('a list with the maximum number of lines can be shared', async () => {
    const { device, uploadAll } = await createLocalWorld(backend, LIMITS.linesPerList);

    await uploadAll();
    await device.pullAllPages();

    expect(device.listRows('lists')).toMatchObject([{ lineCount: LIMITS.linesPerList }]);
    expect(device.listRows('materialLines')).toHaveLength(LIMITS.linesPerList);
  });

  test('a list that exceeds the limit across chunks is refused, and nothing is stored', async () => {
    const { device, snapshot, uploadAll } = await createLocalWorld(backend, LIMITS.linesPerList);
    const itemId = 'test:extra';
    const extraLine = {
      ...snapshot.materialLines[0],
      itemId,
      id: getLineId(device.listId, itemId),
    };

    const upload = uploadAll({ materialLines: [...snapshot.materialLines, extraLine] });

    await expect(upload).rejects.toMatchObject({ code: 'SNAPSHOT_REFUSED' });
    await expect(device.syncOnce()).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('a row that occurs in two chunks is refused', async () => {
    const { snapshot, uploadAll } = await createLocalWorld(backend, TWO_CHUNK_LINE_COUNT);
    const materialLines = [...snapshot.materialLines, snapshot.materialLines[0]];

    await expect(uploadAll({ materialLines })).rejects.toMatchObject({ code: 'SNAPSHOT_REFUSED' });
  });

  test('a row that names another world is refused', async () => {
    const otherOwner = await shareWorld(backend);
    const { uploadAll } = await createLocalWorld(backend, 1, otherOwner.listId);

    const upload = uploadAll({ materialLines: [{ ...otherOwner.getLine(), have: 999 }] });

    await expect(upload).rejects.toMatchObject({ code: 'SNAPSHOT_REFUSED' });
  });

  test('two worlds with the same list, line and op ids stay independent', async () => {
    const otherOwner = await shareWorld(backend);
    const { device, uploadAll } = await createLocalWorld(backend, 1, otherOwner.listId);
    await uploadAll();
    const op = device.createOp('line.collect', { amount: 1 });

    await device.syncOnce([op]);
    await otherOwner.syncOnce([op]);

    expect([device.getLine().have, otherOwner.getLine().have]).toEqual([17, 1]);
  });

  test('a second upload cannot replace a shared world', async () => {
    const { uploadAll } = await createLocalWorld(backend);
    await uploadAll();

    await expect(uploadAll()).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });
});
