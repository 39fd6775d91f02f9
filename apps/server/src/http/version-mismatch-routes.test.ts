import { PROTOCOL_VERSION } from '@village-planner/domain/wire';
import { expect, test } from 'vitest';
import { setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import { shareWorld } from '../../../../dev/server/test-support/test-device.ts';

const NEXT_PREFIX = `/v${PROTOCOL_VERSION + 1}`;

const backend = setUpHttpBackend();

async function sendRequest({ accessToken, worldId }, method, path, payload) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const url = path.replace(':id', worldId);
  return (await backend.app.inject({ method, url, headers, payload })).json();
}

test.each([
  ['POST', '/worlds/:id/sync', 'CLIENT_TOO_OLD'],
  ['PUT', '/worlds/:id/snapshot', 'CLIENT_TOO_OLD'],
  ['POST', '/v1/worlds/:id/sync', 'CLIENT_TOO_OLD'],
  ['POST', `${NEXT_PREFIX}/worlds/:id/sync`, 'SERVER_TOO_OLD'],
  ['POST', `/v${PROTOCOL_VERSION}0/worlds/:id/sync`, 'SERVER_TOO_OLD'],
  ['POST', `${NEXT_PREFIX}/invites/redeem`, 'SERVER_TOO_OLD'],
])('%s %s answers %s and changes nothing', async (method, path, code) => {
  const owner = await shareWorld(backend);
  const request = { cursor: null, ops: [owner.createOp('line.collect', { amount: 16 })] };
  const rowsBefore = await backend.createBackup();

  expect(await sendRequest(owner, method, path, request)).toMatchObject({ code });
  expect(await backend.createBackup()).toEqual(rowsBefore);
});

test('GET /worlds/mine needs no version', async () => {
  const owner = await shareWorld(backend);

  const { worlds } = await sendRequest(owner, 'GET', '/worlds/mine');

  expect(worlds).toMatchObject([{ id: owner.worldId }]);
});
