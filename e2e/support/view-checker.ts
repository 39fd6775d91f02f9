import { expect, test, type Locator, type Page } from '@playwright/test';

type CheckPage = (page: Page, viewName: string) => Promise<void>;

/** Runs `checkPage` on each screen or sheet that a scenario names, as a step of the test. */
export function createViewChecker(checkPage: CheckPage) {
  /** `content` must match only once the view has loaded. */
  async function checkView(viewName: string, content: Locator) {
    await test.step(viewName, async () => {
      await content.filter({ visible: true }).first().waitFor();
      await checkPage(content.page(), viewName);
    });
  }

  /** Checks the open sheet titled `title`, then closes it. */
  async function checkSheet(page: Page, title: string) {
    const sheet = page.getByRole('dialog', { name: title });
    await checkView(title, sheet);
    await sheet.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(sheet).toBeHidden();
  }

  return { checkView, checkSheet };
}

export type ViewChecker = ReturnType<typeof createViewChecker>;
