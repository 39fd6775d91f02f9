import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

interface Fixtures {
  /** Uncaught errors of every page. The test fails unless it is empty at the end. */
  pageErrors: Error[];
  /** Opens a page with storage of its own, as a second device would have. */
  openDevice: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_BASE_URL,

  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: Error[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await provide(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
