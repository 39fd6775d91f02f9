import { WIRE_LIMITS } from '@village-planner/domain/wire';
import { expect, test } from 'vitest';
import { describeContract } from '../test-support/test-backends.ts';
import { createDevice, shareWorld } from '../test-support/test-device.ts';

const LINE_COUNT = 1_500;
const LAST_ITEM_ID = `test:item_${LINE_COUNT - 1}`;

/** Returns a second device of the owner of a world that takes several pages, before its first pull. */
async function createDeviceOfLargeWorld(backend) {
  const owner = await shareWorld(backend);
  const ops = [
    ...Array.from({ length: 500 }, () => owner.createOp('line.collect', { amount: 1 })),
    ...Array.from({ length: LINE_COUNT }, (_, index) =>
      owner.createOp('line.add', { itemId: `test:item_${index}`, amount: 64 }),
    ),
  ];
  while (ops.length > 0) await owner.syncOnce(ops.splice(0, WIRE_LIMITS.opsPerExchange));
  return { owner, device: createDevice(backend, owner, owner) };
}

describeContract('cursors', (backend) => {
  test('an up-to-date device receives no rows', async () => {
    const owner = await shareWorld(backend);

    const { rows, hasMore } = await owner.syncOnce();

    expect(Object.values(rows).flat()).toEqual([]);
    expect(hasMore).toBe(false);
  });

  test('a first pull delivers the current state before the history, and misses no row', async () => {
    const { device } = await createDeviceOfLargeWorld(backend);

    const pages = await device.pullAllPages();

    expect(pages.map(({ rows }) => rows.materialLines.length)).toEqual([997, 504, 0, 0, 0, 0]);
    expect(pages.map(({ rows }) => rows.counterEntries.length)).toEqual([0, 496, 1000, 504, 0, 0]);
    expect(device.listEvents('collected')).toHaveLength(500);
    expect(device.listEvents('requested')).toHaveLength(LINE_COUNT + 1);
  });

  test('the first page of a large world carries the newest events', async () => {
    const { device } = await createDeviceOfLargeWorld(backend);

    const [firstPage] = await device.pullAllPages();

    const eventsByRecency = device.listRows('activityEvents').sort((a, b) => b.order - a.order);
    expect(firstPage.rows.activityEvents).toEqual(eventsByRecency.slice(0, 100));
  });

  test('a row that changes between two pages arrives in its new state', async () => {
    const { owner, device } = await createDeviceOfLargeWorld(backend);
    await device.syncOnce();
    await device.syncOnce();

    await owner.sendOp('line.collect', { amount: 16 });
    await device.pullAllPages();

    expect(device.getLine().have).toBe(516);
  });

  test('an answered op adds no rows to a full page', async () => {
    const { device } = await createDeviceOfLargeWorld(backend);
    await device.syncOnce();

    const { rows } = await device.syncOnce([device.createOp('line.collect', { amount: 16 })]);

    expect(Object.values(rows).flat()).toHaveLength(WIRE_LIMITS.rowsPerPage);
  });

  test('the rows of an op that the first page answers arrive by the last page', async () => {
    const { device } = await createDeviceOfLargeWorld(backend);
    await device.sendOp('line.collect', { itemId: LAST_ITEM_ID, amount: 16 });

    await device.pullAllPages();

    expect(device.getLine(LAST_ITEM_ID).have).toBe(16);
  });

  test('a restored server rejects a newer cursor, even after it reaches the same version', async () => {
    const owner = await shareWorld(backend);
    const backup = await backend.createBackup();
    await owner.sendOp('line.collect', { amount: 16 });
    await backend.restoreBackup(backup);
    const otherDevice = createDevice(backend, owner, owner);
    await otherDevice.sendOp('line.collect', { amount: 1 });

    await expect(owner.sendOp('line.collect', { amount: 64 })).rejects.toMatchObject({
      code: 'CURSOR_MISMATCH',
    });

    await otherDevice.syncOnce();
    expect(otherDevice.getLine().have).toBe(1);
  });

  test('a restore is detected in the middle of paging', async () => {
    const { device } = await createDeviceOfLargeWorld(backend);
    const backup = await backend.createBackup();
    await device.sendOp('line.collect', { amount: 16 });
    await backend.restoreBackup(backup);

    await expect(device.syncOnce()).rejects.toMatchObject({ code: 'CURSOR_MISMATCH' });
  });

  test('ops that are resent after a restore count once each', async () => {
    const owner = await shareWorld(backend);
    const keptOp = owner.createOp('line.collect', { amount: 1 });
    const lostOp = owner.createOp('line.collect', { amount: 16 });
    await owner.syncOnce([keptOp]);
    const backup = await backend.createBackup();
    await owner.syncOnce([lostOp]);
    await backend.restoreBackup(backup);

    owner.cursor = null;
    await owner.syncOnce([keptOp, lostOp]);

    expect(owner.getLine().have).toBe(17);
  });

  test('a backend that restarts empty reports the account as unknown', async () => {
    const owner = await shareWorld(backend);

    await backend.restartEmpty();

    await expect(owner.syncOnce()).rejects.toMatchObject({ code: 'ACCOUNT_UNKNOWN' });
    await expect(owner.refreshSession()).rejects.toMatchObject({ code: 'ACCOUNT_UNKNOWN' });
  });
});
