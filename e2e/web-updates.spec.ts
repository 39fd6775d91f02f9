import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { startDevBackend } from '../dev/server/index.ts';
import { WEB_EXPORT_DIRECTORY } from '../dev/web-export.ts';
import { writeServiceWorker } from '../tools/web/build-web-app.ts';
import { expectAccessible } from './support/accessibility.ts';
import { test as base, expect } from './support/fixtures.ts';
import { waitForServiceWorker } from './support/service-worker.ts';
import { createWorld, getButton, openTab } from './support/worlds.ts';

const UPDATE_MESSAGE = 'A new version is ready.';
const OLD_SCRIPT_PATH = '_expo/static/js/web';
const NEW_SCRIPT_PATH = '_expo/static/js/next';

/** Gives every script a new URL and removes the old ones, as a release does. */
async function releaseNewVersion(webDirectory: string) {
  await rename(path.join(webDirectory, OLD_SCRIPT_PATH), path.join(webDirectory, NEW_SCRIPT_PATH));
  await rm(path.join(webDirectory, 'service-worker.js'));
  const fileNames = await readdir(webDirectory, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|html)$/.test(name))) {
    const filePath = path.join(webDirectory, fileName);
    const text = await readFile(filePath, 'utf8');
    await writeFile(filePath, text.replaceAll(OLD_SCRIPT_PATH, NEW_SCRIPT_PATH));
  }
  await writeServiceWorker(webDirectory);
}

/** The app checks for a new version when the connection returns. */
async function reconnectPage(page: Page) {
  await page.evaluate(() => dispatchEvent(new Event('online')));
}

function getNewScript(page: Page) {
  return page.locator(`script[src*="${NEW_SCRIPT_PATH}"]`).first();
}

/** Each test has its own server and its own copy of the export. */
const test = base.extend<{ webDirectory: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  webDirectory: async ({}, provide, testInfo) => {
    const webDirectory = testInfo.outputPath('web');
    await cp(WEB_EXPORT_DIRECTORY, webDirectory, { recursive: true });
    await provide(webDirectory);
    await rm(webDirectory, { recursive: true });
  },
  baseURL: async ({ webDirectory }, provide) => {
    const server = await startDevBackend({ webDirectory });
    await provide(server.url);
    await server.close();
  },
});

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page, webDirectory }) => {
    await createWorld(page);
    await waitForServiceWorker(page);
    await expect(page.getByText(UPDATE_MESSAGE)).toBeHidden();
    await releaseNewVersion(webDirectory);
    await reconnectPage(page);
    await expect(page.getByText(UPDATE_MESSAGE)).toBeVisible({ timeout: 60_000 });
  });

  test("an open tab still loads its own version's screens", async ({ page, context }) => {
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await getButton(page, 'Later').click();
    await openTab(page, 'Catalog');
    await page.getByRole('searchbox', { name: 'Search items' }).fill('quartz');
    await expect(page.getByText('Nether Quartz', { exact: true })).toBeVisible();
  });

  test('Reload starts the new version with the same data', async ({ page }) => {
    await getButton(page, 'Reload').click();
    await expect(getNewScript(page)).toBeAttached();
    await expect(page.getByRole('heading', { name: 'Survival', level: 1 })).toBeVisible();
  });

  test('the offer is accessible', async ({ page }) => {
    await expectAccessible(page);
  });
});

test('a tab without a service worker is offered a reload when a screen is gone', async ({
  page,
  webDirectory,
}) => {
  await page.goto('/');
  await expect(getButton(page, 'New world')).toBeVisible();
  await releaseNewVersion(webDirectory);

  await openTab(page, 'Settings');
  await getButton(page, 'Reload').click();
  await expect(getNewScript(page)).toBeAttached();
  await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toBeVisible();
});
