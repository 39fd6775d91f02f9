import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '../dev/web-export.ts';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount, tapQuickButton } from './support/lists.ts';
import { waitForServiceWorker } from './support/service-worker.ts';
import { createPlayerName, signIn } from './support/sharing.ts';
import { createWorld, getButton, openTab } from './support/worlds.ts';

test.describe('before the scripts run', () => {
  test.use({ javaScriptEnabled: false });

  for (const [colorScheme, color] of [
    ['light', 'rgb(245, 244, 239)'],
    ['dark', 'rgb(18, 20, 18)'],
  ] as const) {
    test(`the page has the ${colorScheme} background`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto('/');
      await expect(page.locator('html')).toHaveCSS('background-color', color);
    });
  }
});

test('asks for persistent storage once a world exists', async ({ page }) => {
  let requestCount = 0;
  await page.exposeFunction('countPersistRequest', () => (requestCount += 1));
  await page.addInitScript('navigator.storage.persist = () => countPersistRequest()');
  await page.goto('/');
  await expect(getButton(page, 'New world')).toBeVisible();
  expect(requestCount).toBe(0);

  await createWorld(page);
  await expect.poll(() => requestCount).toBe(1);
});

test('Chromium finds the app installable', async ({ playwright, baseURL }, testInfo) => {
  // An ordinary test context is incognito, where nothing can be installed.
  const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'));
  const page = await context.newPage();
  await page.goto(`${baseURL}/`);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  const { errors: manifestErrors, manifest } = await session.send('Page.getAppManifest');
  await context.close();

  expect([...installabilityErrors, ...manifestErrors]).toEqual([]);
  expect(manifest.name).toBe('Village Planner');
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page, context }) => {
    await page.goto('/');
    await waitForServiceWorker(page);
    // Otherwise the HTTP cache would answer for a file that the service worker lacks.
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  });

  test('every exported file is precached', async ({ page }) => {
    const entries = await readdir(WEB_EXPORT_DIRECTORY, { recursive: true, withFileTypes: true });
    const exportedPaths = entries
      .filter((entry) => entry.isFile() && entry.name !== 'service-worker.js')
      .map((entry) => path.join(entry.parentPath, entry.name).replace(WEB_EXPORT_DIRECTORY, ''));
    const cachedPaths = await page.evaluate(async () => {
      const [cacheName] = await caches.keys();
      const requests = await (await caches.open(cacheName)).keys();
      return requests.map((request) => new URL(request.url).pathname);
    });
    expect(cachedPaths.sort()).toEqual(exportedPaths.sort());
  });

  test('the app starts offline and keeps what is logged there', async ({ page, context }) => {
    await context.setOffline(true);
    await createListWithItems(page, { 'Nether Quartz': 72 });
    await tapQuickButton(page, 'Nether Quartz', '+64');
    await expect(getAmount(page, 'Nether Quartz')).toHaveText('64/72');

    await page.reload();
    await expect(getAmount(page, 'Nether Quartz')).toHaveText('64/72');
  });

  test('the catalog, its icons, recipes and guides load offline', async ({ page, context }) => {
    const failedUrls: string[] = [];
    page.on('requestfailed', (request) => failedUrls.push(request.url()));
    await context.setOffline(true);

    await page.goto('/catalog');
    await page.getByRole('searchbox', { name: 'Search items' }).fill('cogwheel');
    await page.getByText('Cogwheel', { exact: true }).click();
    await expect(page.getByRole('button', { name: 'Add ingredients' }).first()).toBeVisible();
    await openTab(page, 'Catalog');
    await getButton(page, 'Ponder guides').click();
    await expect(page.getByText('New to Create? Start here')).toBeVisible();
    expect(failedUrls).toEqual([]);
  });

  test("the server's own pages still come from the server", async ({ page }) => {
    for (const serverPath of ['/health', '/openapi.json', '/auth/apple/callback']) {
      const response = await page.goto(serverPath);
      expect(response?.fromServiceWorker(), serverPath).toBe(false);
    }
  });

  test('an API call fails offline instead of receiving the app', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(page.evaluate(() => fetch('/worlds/mine'))).rejects.toThrow('Failed to fetch');
  });

  test('signing in returns to the app', async ({ page }) => {
    await page.goto('/settings');
    await signIn(page, createPlayerName('Player'));
    await expect(getButton(page, 'Sign out')).toBeVisible();
  });
});
