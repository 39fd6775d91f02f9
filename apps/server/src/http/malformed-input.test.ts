import { randomUUID } from 'node:crypto';
import { LOCAL_MEMBER_ID } from '@village-planner/domain';
import { ENDPOINTS, errorResponseSchema, WIRE_LIMITS } from '@village-planner/domain/wire';
import { expect, test } from 'vitest';
import { createSampleInputs, sendRawRequest } from '../../../../dev/server/sample-requests.ts';
import { createSampleSnapshot } from '../../../../dev/server/sample-world.ts';
import { createOpsForEveryTable } from '../../../../dev/server/test-support/sample-ops.ts';
import { setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import {
  shareSampleWorld,
  shareWorld,
  signInNewPlayer,
} from '../../../../dev/server/test-support/test-device.ts';

const EDGE_VALUES = [
  'a\u0000b',
  '\ud800',
  'x'.repeat(5_000),
  1e300,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  -1,
  0.5,
  null,
  [],
  { '\u0000': 1 },
];

const backend = setUpHttpBackend();

/** Yields copies of `value` in which one leaf is replaced by one of `EDGE_VALUES`. */
function* generateMutations(value) {
  if (value === null || typeof value !== 'object' || Object.keys(value).length === 0) {
    yield* EDGE_VALUES;
    return;
  }
  for (const [key, child] of Object.entries(value)) {
    for (const mutation of generateMutations(child)) {
      yield Object.assign(structuredClone(value), { [key]: mutation });
    }
  }
}

function expectSuccessOrTypedError({ status, body }, input) {
  const isTypedError = status >= 400 && status < 500 && errorResponseSchema.allows(body);
  expect(status === 200 || isTypedError, `${status} for ${JSON.stringify(input)}`).toBe(true);
}

test.each(Object.keys(ENDPOINTS).filter((name) => ENDPOINTS[name].body || ENDPOINTS[name].params))(
  'no edge value in any field of %s causes a server error',
  async (name) => {
    const { owner, ids } = await shareSampleWorld(backend);

    for (const input of generateMutations(createSampleInputs(ids)[name])) {
      expectSuccessOrTypedError(
        await sendRawRequest(backend.url, name, input, owner.accessToken),
        input,
      );
    }
  },
);

test('no edge value in any argument of an op fails its exchange', async () => {
  const owner = await shareWorld(backend);
  const ops = createOpsForEveryTable(owner.listId, owner.userId).flatMap(({ kind, args }) =>
    [...generateMutations(args), args].map((opArgs) => owner.createOp(kind, opArgs)),
  );

  const { results } = await owner.syncOnce(ops);

  expect(results).toHaveLength(ops.length);
});

test('a snapshot with an edge value in any field is either refused or usable', async () => {
  const { accessToken } = await signInNewPlayer(backend);
  const listId = randomUUID();
  const snapshot = await createSampleSnapshot(
    listId,
    createOpsForEveryTable(listId, LOCAL_MEMBER_ID),
  );

  snapshot.activityEvents.splice(1);

  for (const rows of generateMutations(snapshot)) {
    const id = randomUUID();
    const chunk = { uploadId: id, chunkIndex: 0, chunkCount: 1, rows };
    const input = {
      params: { id },
      body: JSON.stringify(chunk).replaceAll(snapshot.worlds[0].id, id),
    };
    const response = await sendRawRequest(backend.url, 'uploadSnapshotChunk', input, accessToken);
    expectSuccessOrTypedError(response, rows);
    if (response.status === 200)
      await backend.api.syncWorld(accessToken, id, { cursor: null, ops: [] });
  }
});

test.each([
  ['truncated JSON', '{"displayName":', {}],
  ['an empty body', '', {}],
  ['a JSON null', 'null', {}],
  ['a raw NUL byte', '{"displayName":"a\u0000"}', {}],
  ['an escaped NUL byte', '{"displayName":"a\\u0000b"}', {}],
  ['a __proto__ key', '{"displayName":"A","__proto__":{}}', {}],
  ['deeply nested JSON', `{"displayName":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, {}],
  ['a form', 'displayName=A', { 'Content-Type': 'application/x-www-form-urlencoded' }],
])('%s is an invalid request', async (_title, body, headers) => {
  const { accessToken } = await signInNewPlayer(backend);

  const response = await sendRawRequest(
    backend.url,
    'renameAccount',
    { body },
    accessToken,
    headers,
  );

  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
});

test.each([1_000_001, 1e300, -1, 0.5, '16'])('a delta of %j is refused by name', async (delta) => {
  const { owner, ids } = await shareSampleWorld(backend);
  const body = { ...createSampleInputs(ids).applyDelta.body, delta };

  expect(await sendRawRequest(backend.url, 'applyDelta', { body }, owner.accessToken)).toEqual({
    status: 400,
    body: { code: 'INVALID_REQUEST', message: 'body.delta is missing or invalid.' },
  });
});

test('an oversized body is too large', async () => {
  const payload = { refreshToken: 'x'.repeat(WIRE_LIMITS.requestBytes) };

  // Injected, because over TCP the server's early close races with the rest of the upload.
  const response = await backend.app.inject({ method: 'POST', url: '/auth/refresh', payload });

  expect([response.statusCode, response.json().code]).toEqual([413, 'TOO_LARGE']);
});

test.each([
  ['/worlds/%zz/lists', 400, 'INVALID_REQUEST'],
  ['/unknown', 404, 'NOT_FOUND'],
])('the URL %s gets a typed error', async (path, status, code) => {
  const response = await fetch(backend.url + path);

  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});
