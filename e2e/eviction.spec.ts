import type { Page } from '@playwright/test';
import { DESKTOP_VIEWPORT } from './support/chromium.ts';
import { downloadFile } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount } from './support/lists.ts';
import { createPlayerName, readInviteCode, signIn } from './support/sharing.ts';
import { createWorld, getButton } from './support/worlds.ts';

const NOTICE = 'Your browser may erase this world';
const DAY_MS = 24 * 60 * 60 * 1000;

async function openWorldCard(page: Page) {
  await page.goto('/');
  await page.getByTestId('world-card').waitFor();
  return page.getByTestId('world-card');
}

async function chooseProtection(page: Page, name: string) {
  await createListWithItems(page, { Glass: 100 });
  await getButton(page, NOTICE).click();
  await page.getByRole('button', { name }).click();
}

test('a world in persistent storage is not at risk', async ({ page }) => {
  await page.addInitScript('navigator.storage.persist = async () => true');
  await createListWithItems(page, { Glass: 100 });
  await getAmount(page, 'Glass').waitFor();
  await expect(getButton(page, NOTICE)).toBeHidden();
});

test.describe('when the browser refuses persistent storage', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript('navigator.storage.persist = async () => false'),
  );

  test('an empty world is not at risk', async ({ page }) => {
    await createWorld(page);
    await expect(await openWorldCard(page)).not.toContainText('At risk');
  });

  test("a list's table ends with the notice", async ({ page }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await createListWithItems(page, { Glass: 100 });
    await expect(page.getByRole('table')).toContainText(NOTICE);
  });

  test('a backup covers a world for two weeks', async ({ page }) => {
    await chooseProtection(page, 'Back it up to a file');
    await downloadFile(page, 'Save a backup');
    await expect(await openWorldCard(page)).not.toContainText('At risk');

    await page.clock.setFixedTime(Date.now() + 15 * DAY_MS);
    await expect(await openWorldCard(page)).toContainText('At risk');
  });

  test('a world on the server is not at risk', async ({ page }) => {
    await chooseProtection(page, 'Keep it on the server');
    await page.waitForURL(/\/share$/);
    await signIn(page, createPlayerName('Owner'));
    await getButton(page, 'Share this world').click();
    await readInviteCode(page);
    await expect(await openWorldCard(page)).not.toContainText('At risk');
  });
});
