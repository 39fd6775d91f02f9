import { getEndpointPath } from '@village-planner/domain/wire';
import { beforeEach, expect, test, vi } from 'vitest';
import { setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import { shareSampleWorld, waitUntil } from '../../../../dev/server/test-support/test-device.ts';

const logLines = [];
const backend = setUpHttpBackend({
  log: { level: 'debug', stream: { write: (line) => logLines.push(line) } },
});

beforeEach(() => {
  logLines.length = 0;
});

function waitForLogEntry(fields) {
  return waitUntil(() =>
    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

test('a request is logged by its route pattern', async () => {
  await shareSampleWorld(backend);

  await waitForLogEntry({ method: 'POST', route: getEndpointPath('syncWorld'), status: 200 });
});

test('logs hold no token, id, invite code or user text', async () => {
  const { owner, ids } = await shareSampleWorld(backend);
  await owner.sendOp('line.update', { note: 'Private note' });
  await backend.api.refreshSession(owner.refreshToken);
  await fetch(`${backend.url}/join/${ids.inviteCode}`);
  await waitForLogEntry({ status: 404 });

  const privateValues = [
    owner.accessToken,
    owner.refreshToken,
    owner.displayName,
    'Private note',
    ...Object.values(ids),
  ];
  expect(privateValues.filter((value) => logLines.join().includes(value))).toEqual([]);
});

test("an unexpected error's stack is logged, and its message is neither logged nor sent", async () => {
  vi.spyOn(backend.context.store, 'runTransaction').mockRejectedValueOnce(
    new TypeError('Private note'),
  );

  await expect(backend.api.createNonce()).rejects.toMatchObject({
    code: 'INTERNAL',
    message: 'The server failed to handle the request.',
  });

  expect(logLines.join()).toContain('logging.test.ts');
  expect(logLines.join()).not.toContain('Private note');
});
