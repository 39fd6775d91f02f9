import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '@village-planner/domain/wire';
import { expect, test } from 'vitest';
import {
  describeContract,
  MINUTE_MS,
  setUpHttpBackend,
} from '../../../../dev/server/test-support/test-backends.ts';
import { shareWorld, signInNewPlayer } from '../../../../dev/server/test-support/test-device.ts';
import { sendRawRequest } from '../../../../dev/server/sample-requests.ts';
import { createService } from '../service/service.ts';

describeContract('endpoints outside SyncApi', (backend) => {
  function callRoute(name, { accessToken }, input) {
    return createService(backend.context).handleRequest(name, {
      ...input,
      accessToken,
      address: 'test',
    });
  }

  test('applyDelta is idempotent on clientEventId', async () => {
    const owner = await shareWorld(backend);
    const body = { lineId: owner.getLine().id, delta: 16, clientEventId: randomUUID() };
    const firstResponse = await callRoute('applyDelta', owner, { body });

    const secondResponse = await callRoute('applyDelta', owner, { body });

    expect(secondResponse).toEqual(firstResponse);
    expect(secondResponse.line.have).toBe(16);
  });

  test('setHave is last-write-wins by timestamp', async () => {
    const owner = await shareWorld(backend);
    const setHave = (fields) =>
      callRoute('setHave', owner, {
        body: { lineId: owner.getLine().id, clientEventId: randomUUID(), ...fields },
      });
    backend.now += MINUTE_MS;
    await setHave({ have: 50 });

    const { line } = await setHave({ have: 5, at: backend.now - 1 });

    expect(line.have).toBe(50);
  });

  test('lists come in order, without deleted ones', async () => {
    const owner = await shareWorld(backend);
    for (const name of ['Farm', 'Bridge']) {
      await owner.sendOp('list.create', { listId: randomUUID(), kind: 'tasks', name });
    }
    await owner.sendOp('list.delete');

    const { lists } = await callRoute('listLists', owner, { params: { id: owner.worldId } });

    expect(lists.map((list) => list.name)).toEqual(['Farm', 'Bridge']);
  });

  test('lines come without removed ones', async () => {
    const owner = await shareWorld(backend);
    await owner.sendOp('line.replace', { newItemId: 'minecraft:stone' });
    const params = { id: owner.worldId, listId: owner.listId };

    const lines = await callRoute('listLines', owner, { params });

    expect(lines).toMatchObject({
      materialLines: [owner.getLine('minecraft:stone')],
      taskLines: [],
    });
  });

  test('a line names the member with a job on it as claimedBy', async () => {
    const owner = await shareWorld(backend);
    await owner.sendOp('job.assign', { taskId: null, memberId: owner.userId, amount: null });
    const params = { id: owner.worldId, listId: owner.listId };

    const { materialLines } = await callRoute('listLines', owner, { params });

    expect(materialLines).toMatchObject([{ claimedBy: owner.userId }]);
  });

  test.each([
    [{}, ['collected']],
    [{ types: 'all' }, ['collected', 'requested', 'listCreated']],
  ])('activity with the query %j has the types %j', async (query, expectedTypes) => {
    const owner = await shareWorld(backend);
    await owner.sendOp('line.collect', { amount: 16 });

    const { events } = await callRoute('listActivity', owner, {
      params: { id: owner.worldId },
      query,
    });

    expect(events.map((event) => event.type)).toEqual(expectedTypes);
  });

  test('activity pages run newest first, across events with one timestamp', async () => {
    const owner = await shareWorld(backend);
    await owner.syncOnce([1, 2, 3, 4].map((amount) => owner.createOp('line.collect', { amount })));
    const listPage = (query) =>
      callRoute('listActivity', owner, {
        params: { id: owner.worldId },
        query: { limit: '2', ...query },
      });

    const firstPage = await listPage();
    const lastPage = await listPage({ cursor: firstPage.nextCursor });

    expect([...firstPage.events, ...lastPage.events].map((event) => event.delta)).toEqual([
      4, 3, 2, 1,
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });
});

const httpBackend = setUpHttpBackend();

test('the OpenAPI document lists every endpoint', async () => {
  const { paths } = await (await fetch(`${httpBackend.url}/openapi.json`)).json();

  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(ENDPOINTS).sort(),
  );
});

test("the OpenAPI document carries the schemas' limits", async () => {
  const { paths } = await (await fetch(`${httpBackend.url}/openapi.json`)).json();

  const { schema } = paths['/lines/applyDelta'].post.requestBody.content['application/json'];
  expect(schema.properties.delta).toEqual({ type: 'integer', minimum: 0, maximum: 1_000_000 });
});

test('X-Forwarded-For from an untrusted peer does not change the rate-limited address', async () => {
  const { accessToken } = await signInNewPlayer(httpBackend);
  const headers = { 'X-Forwarded-For': '192.0.2.1' };

  await sendRawRequest(
    httpBackend.url,
    'redeemInvite',
    { body: { code: '' } },
    accessToken,
    headers,
  );

  const counters = await httpBackend.database.runQuery('select key from attempts');
  expect(counters).toContainEqual({ key: 'invalidInvitesPerAddress 127.0.0.1' });
});
