import { randomUUID } from 'node:crypto';
import { takeOpBatch } from '@village-planner/domain/wire';
import { SERVICE_LIMITS } from '@village-planner/server/service/limits.ts';
import { expect, test } from 'vitest';
import { DAY_MS, describeContract, MINUTE_MS } from '../test-support/test-backends.ts';
import { joinWorld, shareWorld, signInNewPlayer } from '../test-support/test-device.ts';

const limits = { ...SERVICE_LIMITS, worlds: 2, requestsPerMinute: 30 };

function defineTests(backend) {
  async function fillAccount() {
    return shareWorld(backend, await shareWorld(backend));
  }

  function uploadChunk({ accessToken }, worldId = randomUUID(), chunkIndex = 0) {
    const chunk = { uploadId: worldId, chunkIndex, chunkCount: 3, rows: {} };
    return backend.api.uploadSnapshotChunk(accessToken, worldId, chunk);
  }

  async function startUploadsUpToLimit(session) {
    const worldIds = Array.from({ length: limits.unfinishedUploads }, () => randomUUID());
    for (const worldId of worldIds) await uploadChunk(session, worldId);
    return worldIds;
  }

  async function sendRequestsUpToLimit({ accessToken }) {
    for (let count = 0; count < limits.requestsPerMinute; count++) {
      await backend.api.listWorlds(accessToken);
    }
  }

  function createLargeCraftOps(device) {
    const changes = Array.from({ length: 500 }, (_, index) => ({
      itemId: `test:${index}`,
      delta: 1,
    }));
    const args = { amount: 1, craft: { amount: 1, changes } };
    return Array.from({ length: 10 }, () => device.createOp('line.collect', args));
  }

  test('an account at its world limit cannot share a world', async () => {
    const session = await fillAccount();

    await expect(shareWorld(backend, session)).rejects.toMatchObject({ code: 'WORLD_LIMIT' });
  });

  test('an account at its world limit can join a world only after leaving one', async () => {
    const session = await fillAccount();
    const owner = await shareWorld(backend);

    await expect(joinWorld(backend, owner, session)).rejects.toMatchObject({ code: 'WORLD_LIMIT' });
    await backend.api.leaveWorld(session.accessToken, session.worldId);
    await expect(joinWorld(backend, owner, session)).resolves.toHaveProperty('cursor');
  });

  test('an upload past the limit waits until an unfinished one expires', async () => {
    const session = await signInNewPlayer(backend);
    await startUploadsUpToLimit(session);

    await expect(uploadChunk(session)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    backend.now += DAY_MS;
    const renewedSession = await backend.api.refreshSession(session.refreshToken);
    expect(await uploadChunk(renewedSession)).toEqual({ nextChunkIndex: 1 });
  });

  test('an unfinished upload continues at the limit', async () => {
    const session = await signInNewPlayer(backend);
    const [worldId] = await startUploadsUpToLimit(session);

    expect(await uploadChunk(session, worldId, 1)).toEqual({ nextChunkIndex: 2 });
  });

  test('a refused upload no longer counts as unfinished', async () => {
    const session = await signInNewPlayer(backend);
    const [worldId] = await startUploadsUpToLimit(session);
    await uploadChunk(session, worldId, 1);
    await expect(uploadChunk(session, worldId, 2)).rejects.toMatchObject({
      code: 'SNAPSHOT_REFUSED',
    });

    expect(await uploadChunk(session)).toEqual({ nextChunkIndex: 1 });
  });

  test('a request with too many entries is refused whole', async () => {
    const owner = await shareWorld(backend);

    await expect(owner.syncOnce(createLargeCraftOps(owner))).rejects.toMatchObject({
      code: 'TOO_LARGE',
    });
    expect((await owner.syncOnce()).rows.materialLines).toEqual([]);
  });

  test('a batch from takeOpBatch stays within the entry limit', async () => {
    const owner = await shareWorld(backend);

    await owner.syncOnce(takeOpBatch(createLargeCraftOps(owner)));

    expect(owner.getLine().have).toBe(4);
  });

  test('requests past the rate wait for the next minute', async () => {
    const session = await signInNewPlayer(backend);
    await sendRequestsUpToLimit(session);

    await expect(backend.api.listWorlds(session.accessToken)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      retryAfterSeconds: 60,
    });
    backend.now += MINUTE_MS;
    expect(await backend.api.listWorlds(session.accessToken)).toEqual([]);
  });

  test("one account's rate does not limit another", async () => {
    const otherSession = await signInNewPlayer(backend);

    await sendRequestsUpToLimit(await signInNewPlayer(backend));

    expect(await backend.api.listWorlds(otherSession.accessToken)).toEqual([]);
  });
}

describeContract('limits', defineTests, { limits });
