import type { Page } from '@playwright/test';

const PRECACHE_TIMEOUT_MS = 90_000;

/**
 * Waits until the whole app is stored for offline use.
 * The spec must set `test.use({ serviceWorkers: 'allow' })`.
 */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    {
      timeout: PRECACHE_TIMEOUT_MS,
    },
  );
}
