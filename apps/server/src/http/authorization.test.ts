import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '@village-planner/domain/wire';
import { describe, expect, test } from 'vitest';
import { createSampleInputs, sendRawRequest } from '../../../../dev/server/sample-requests.ts';
import {
  dumpDatabase,
  setUpHttpBackend,
} from '../../../../dev/server/test-support/test-backends.ts';
import {
  shareSampleWorld,
  shareWorld,
  signInNewPlayer,
} from '../../../../dev/server/test-support/test-device.ts';
import { ROUTES } from '../service/routes.ts';

const FORBIDDEN_BODY = { code: 'FORBIDDEN', message: 'The caller has no access to this resource.' };

const backend = setUpHttpBackend();

function listRouteNames(...accessLevels) {
  return Object.keys(ROUTES).filter((name) => accessLevels.includes(ROUTES[name].access));
}

function createUnknownIds() {
  return {
    worldId: randomUUID(),
    listId: randomUUID(),
    memberId: randomUUID(),
    inviteCode: 'ZZZZZZZZ',
  };
}

/** Whether the route's input depends on any of `idNames`. */
function takesAnyId(name, idNames) {
  const ids = createUnknownIds();
  const input = createSampleInputs(ids)[name];
  return (
    'lineId' in (input.body ?? {}) ||
    idNames.some((idName) => JSON.stringify(input).includes(ids[idName]))
  );
}

function callRoute(name, ids, caller) {
  return sendRawRequest(backend.url, name, createSampleInputs(ids)[name], caller?.accessToken);
}

async function expectForbidden(name, ids, caller, expectedBody = FORBIDDEN_BODY) {
  const rowsBefore = await dumpDatabase(backend.database);
  expect(await callRoute(name, ids, caller)).toEqual({ status: 403, body: expectedBody });
  expect(await dumpDatabase(backend.database)).toEqual(rowsBefore);
}

test('only the sign-in routes are public', () => {
  const publicPaths = listRouteNames('public').map((name) => ENDPOINTS[name].path);

  expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual([]);
});

describe.each(listRouteNames('account', 'member', 'owner'))('%s', (name) => {
  test('requires an access token', async () => {
    const response = await callRoute(name, createUnknownIds());

    expect(response).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  test("refuses a signed-out session's access token", async () => {
    const session = await signInNewPlayer(backend);
    await backend.api.signOut(session.refreshToken);

    const response = await callRoute(name, createUnknownIds(), session);

    expect(response).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  test('answers the owner with its documented response', async () => {
    const { owner, ids } = await shareSampleWorld(backend);
    const worldId = name === 'uploadSnapshotChunk' ? randomUUID() : ids.worldId;

    const { status, body } = await callRoute(name, { ...ids, worldId }, owner);

    expect(status).toBe(200);
    expect(ENDPOINTS[name].response.assert(body)).toEqual(body);
  });
});

describe.each(Object.keys(ROUTES).filter((name) => takesAnyId(name, ['worldId'])))('%s', (name) => {
  test('forbids a non-member who owns another world', async () => {
    const { ids } = await shareSampleWorld(backend);

    await expectForbidden(name, ids, await shareWorld(backend));
  });

  test('forbids a removed member', async () => {
    const { owner, friend, ids } = await shareSampleWorld(backend);
    await backend.api.removeMember(owner.accessToken, owner.worldId, friend.userId);

    await expectForbidden(name, ids, friend, expect.objectContaining(FORBIDDEN_BODY));
  });
});

test.each(listRouteNames('member', 'owner'))(
  '%s answers for an unknown world as it answers a non-member',
  async (name) => {
    await expectForbidden(name, createUnknownIds(), await shareWorld(backend));
  },
);

test.each(listRouteNames('member'))('%s allows a collaborator', async (name) => {
  const { friend, ids } = await shareSampleWorld(backend);

  expect((await callRoute(name, ids, friend)).status).toBe(200);
});

test.each(listRouteNames('owner'))('%s forbids a collaborator', async (name) => {
  const { friend, ids } = await shareSampleWorld(backend);

  await expectForbidden(name, ids, friend, { ...FORBIDDEN_BODY, reason: 'OWNER_ONLY' });
});

// syncWorld refuses each op on its own, which the next test covers.
test.each(
  listRouteNames('member', 'owner').filter(
    (name) => name !== 'syncWorld' && takesAnyId(name, ['listId', 'memberId', 'inviteCode']),
  ),
)("%s forbids another world's ids under the caller's own world", async (name) => {
  const { ids } = await shareSampleWorld(backend);
  const caller = await shareWorld(backend);

  await expectForbidden(name, { ...ids, worldId: caller.worldId }, caller);
});

test("ops that name another world's list or op are refused as if those did not exist", async () => {
  const otherOwner = await shareWorld(backend);
  const otherOp = otherOwner.createOp('line.collect', { amount: 16 });
  await otherOwner.syncOnce([otherOp]);
  const caller = await shareWorld(backend);

  const { results, rows } = await caller.syncOnce([
    otherOp,
    caller.createOp('undo', { opId: otherOp.id }),
  ]);

  expect(results.map(({ outcome }) => outcome.reason)).toEqual(['GONE', 'GONE']);
  expect(Object.values(rows).flat()).toEqual([]);
});

test('the actor comes from the token, not from the body', async () => {
  const { owner, friend } = await shareSampleWorld(backend);
  const request = { cursor: null, ops: [friend.createOp('world.delete')], userId: owner.userId };

  const { results } = await backend.api.syncWorld(friend.accessToken, owner.worldId, request);

  expect(results[0].outcome).toEqual({ status: 'refused', reason: 'FORBIDDEN' });
});
