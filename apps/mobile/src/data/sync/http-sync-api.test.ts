import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';
import { openLiveListener, waitUntil } from '../../../../../dev/server/test-support/test-device.ts';
import { createHttpSyncApi } from './http-sync-api.ts';

async function startMockServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${server.address().port}/` };
}

test.each([
  ["a captive portal's page", 'NETWORK', 200, '<html>Log in to Wi-Fi</html>'],
  ["a captive portal's 511", 'NETWORK', 511, '<html>Log in to Wi-Fi</html>'],
  ['JSON of another shape', 'UNEXPECTED_RESPONSE', 200, '{}'],
  ["a proxy's own 403", 'UNEXPECTED_RESPONSE', 403, '{"message":"Forbidden"}'],
  ["a proxy's own 429", 'RATE_LIMITED', 429, 'Too many requests'],
  ['an empty 502', 'UNAVAILABLE', 502, ''],
])('%s is %s, not a success or a refusal', async (_title, code, status, body) => {
  const { url } = await startMockServer((_request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(createHttpSyncApi(url).deleteAccount('token')).rejects.toMatchObject({ code });
});

test.each([
  [
    'a reply with a row of an unknown shape',
    200,
    { worlds: [{ kind: 'realm' }] },
    'CLIENT_TOO_OLD',
  ],
  ['a route that the server lacks', 404, { code: 'NOT_FOUND', message: '' }, 'SERVER_TOO_OLD'],
])('%s is a version mismatch', async (_title, status, body, code) => {
  const { url } = await startMockServer((_request, response) =>
    response.writeHead(status).end(JSON.stringify(body)),
  );

  await expect(createHttpSyncApi(url).listWorlds('token')).rejects.toMatchObject({ code });
});

test('a response that stalls after its headers times out', async () => {
  const { url } = await startMockServer((_request, response) => response.write('{'));
  const api = createHttpSyncApi(url, { requestTimeoutMs: 200 });

  await expect(api.listWorlds('token')).rejects.toMatchObject({
    code: 'NETWORK',
    message: 'Request listWorlds failed: timeout.',
  });
});

test('a silent socket is reported as closed', async () => {
  const { server, url } = await startMockServer();
  new WebSocketServer({ server });

  const listener = openLiveListener(createHttpSyncApi(url, { socketIdleTimeoutMs: 200 }), 'token');

  await waitUntil(() => expect(listener.onClose.mock.calls).toEqual([['NETWORK']]));
});

test('a message of an unknown type is ignored', async () => {
  const { server, url } = await startMockServer();
  new WebSocketServer({ server }).on('connection', (socket) => {
    socket.send('{"type":"presence"}');
    socket.send('{"type":"ready"}');
  });

  const listener = openLiveListener(createHttpSyncApi(url), 'token');

  await waitUntil(() => expect(listener.onReady).toHaveBeenCalledOnce());
  expect(listener.onClose).not.toHaveBeenCalled();
});
