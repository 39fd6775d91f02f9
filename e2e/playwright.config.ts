import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_VIEWPORT } from './support/chromium.ts';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/global-setup.ts',
  // Playwright's Babel rewrites `schema?.(value)` to `schema.call(…)`, which arktype's types lack.
  build: { external: ['**/apps/server/**', '**/packages/domain/**'] },
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    // Precaching downloads the whole app. A spec that needs it sets serviceWorkers: 'allow'.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
