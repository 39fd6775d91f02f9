import path from 'node:path';
import { startDevBackend } from '../dev/server/index.ts';
import { MOBILE_DIRECTORY } from '../tools/expo-cli.ts';
import { buildWebApp } from '../tools/web/build-web-app.ts';
import { test as base, expect } from './support/fixtures.ts';
import { createListWithItems, getAmount, tapQuickButton } from './support/lists.ts';
import { waitForServiceWorker } from './support/service-worker.ts';
import { shareWorld } from './support/sharing.ts';
import { createWorld } from './support/worlds.ts';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, '.cache/web');
const EXPORT_TIMEOUT_MS = 900_000;

/** Serves the export of the production entry, built with no settings. */
const test = base.extend<object, { productionUrl: string }>({
  productionUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const env = { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: undefined };
      await buildWebApp({ directory: MOBILE_DIRECTORY, env }, OUTPUT_DIRECTORY);
      const server = await startDevBackend({ webDirectory: OUTPUT_DIRECTORY });
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
  baseURL: ({ productionUrl }, provide) => provide(productionUrl),
});

// One worker runs the whole file, so the app is exported once.
test.describe.configure({ mode: 'default' });
test.use({ serviceWorkers: 'allow' });

test('the production build keeps a logged amount across an offline restart', async ({ page }) => {
  await createListWithItems(page, { 'Nether Quartz': 72 });
  await tapQuickButton(page, 'Nether Quartz', '+16');
  await expect(getAmount(page, 'Nether Quartz')).toHaveText('16/72');
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(getAmount(page, 'Nether Quartz')).toHaveText('16/72');
});

test('the production build shares through the origin that serves it', async ({ page }) => {
  await createWorld(page);
  expect(await shareWorld(page)).toMatch(/^\w{4}\W?\w{4}$/);
});

test('the production build obeys the content security policy', async ({ page }) => {
  const violations: string[] = [];
  await page.exposeFunction('recordViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
    recordViolation([event.violatedDirective, event.blockedURI, event.sourceFile].join(' ')))`);

  await createListWithItems(page, { 'Nether Quartz': 72 });
  await shareWorld(page);
  await page.goto('/catalog/items/create:cogwheel');
  await expect(page.getByRole('button', { name: 'Add ingredients' }).first()).toBeVisible();
  await waitForServiceWorker(page);
  const response = await page.goto('/catalog/guides');
  await expect(page.getByText('New to Create? Start here')).toBeVisible();

  expect(response?.headers()['content-security-policy']).toContain("default-src 'none'");
  expect(violations).toEqual([]);
});
