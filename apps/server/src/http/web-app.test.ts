import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevBackend } from '../../../../dev/server/index.ts';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const WASM_PATH = `/assets/wa-sqlite.${HASH}.wasm`;
const FILES = {
  '/index.html': '<!doctype html><title>App</title>',
  '/service-worker.js': '// Service worker',
  [BUNDLE_PATH]: '// Bundle\n'.repeat(5_000),
  [WASM_PATH]: 'wasm'.repeat(10_000),
};
const NAVIGATION_HEADERS = { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

const webDirectory = mkdtempSync(join(tmpdir(), 'web-app-'));
let backend;

beforeAll(async () => {
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(webDirectory, path)), { recursive: true });
    writeFileSync(join(webDirectory, path), content);
  }
  backend = await startDevBackend({ webDirectory });
});

afterAll(async () => {
  await backend.close();
  rmSync(webDirectory, { recursive: true });
});

async function fetchPath(path, requestHeaders) {
  const response = await fetch(backend.url + path, { headers: requestHeaders });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.text(),
  };
}

test.each([BUNDLE_PATH, WASM_PATH])('%s is compressed and immutable', async (path) => {
  expect(await fetchPath(path, { 'Accept-Encoding': 'br' })).toMatchObject({
    headers: { 'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable' },
    body: FILES[path],
  });
});

test.each(['/', '/index.html', '/service-worker.js'])('%s is revalidated', async (path) => {
  expect(await fetchPath(path)).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-cache', etag: expect.any(String) },
  });
});

test.each(['/settings', '/items/minecraft:quartz/1.21.1', `/worlds/${randomUUID()}/activity`])(
  'a navigation to %s gets the app',
  async (path) => {
    expect(await fetchPath(path, NAVIGATION_HEADERS)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-cache', 'content-security-policy': expect.any(String) },
      body: FILES['/index.html'],
    });
  },
);

test("a fetch of a screen's path still reaches the API", async () => {
  expect((await fetchPath(`/worlds/${randomUUID()}/activity`)).status).toBe(401);
});

test.each([
  ['/_expo/static/js/web/missing.js', NAVIGATION_HEADERS],
  ['/missing.js', {}],
])('the missing file %s is a 404 that is not cached', async (path, headers) => {
  expect(await fetchPath(path, headers)).toMatchObject({
    status: 404,
    headers: { 'cache-control': 'no-store' },
  });
});

test("the content security policy allows only the app's own scripts and WebAssembly", async () => {
  const { headers } = await fetchPath('/');

  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self' 'wasm-unsafe-eval'"]),
  );
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://other.invalid', undefined],
])('the CORS origin allowed for %s is %s', async (origin, expectedOrigin) => {
  const { headers } = await fetchPath('/worlds/mine', { Origin: origin });

  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});
