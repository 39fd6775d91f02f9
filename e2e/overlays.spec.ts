import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, requestItems, tapQuickButton } from './support/lists.ts';
import { createList, createWorld, getButton, openTab } from './support/worlds.ts';

function getBounds(element: Locator) {
  return element.evaluate((node) => node.getBoundingClientRect().toJSON());
}

/** Negative when `upper` reaches into `lower`. */
async function getVerticalGap(upper: Locator, lower: Locator) {
  return Math.round((await getBounds(lower)).top) - Math.round((await getBounds(upper)).bottom);
}

/** The request's toast is still on screen when the amount is tapped. */
async function logAndWaitForToast(page: Page, itemName: string) {
  await tapQuickButton(page, itemName, '+16');
  await expect(page.getByTestId('toast')).toContainText('+16');
}

async function expectToastBetweenTitleAndControls(page: Page) {
  const toast = page.getByTestId('toast');
  const title = page.getByRole('heading', { level: 1 });
  await expect.poll(() => getVerticalGap(title, toast)).toBeGreaterThanOrEqual(0);
  expect(await getVerticalGap(toast, page.getByRole('radio').first())).toBeGreaterThan(0);
}

test.describe('a toast', () => {
  const LONG_NAME = 'The Grand Central Overworld Rail Station';

  for (const listName of ['Town hall', LONG_NAME]) {
    test(`lies between the name "${listName}" and the list's controls`, async ({ page }) => {
      await createWorld(page);
      await createList(page, listName);
      await requestItems(page, { Glass: 100 });
      await logAndWaitForToast(page, 'Glass');

      await expectToastBetweenTitleAndControls(page);
    });
  }

  test('confirms a request to a list with a long name without covering its controls', async ({
    page,
  }) => {
    await createWorld(page);
    await createList(page, LONG_NAME);
    await requestItems(page, { Glass: 100 });

    await expectToastBetweenTitleAndControls(page);
  });

  test("keeps Undo off the header's buttons on a small phone", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await createListWithItems(page, { 'Light Gray Stained Glass': 100 });
    await logAndWaitForToast(page, 'Light Gray Stained Glass');

    const { right } = await getBounds(page.getByTestId('toast').getByRole('button'));
    expect(right).toBeLessThanOrEqual((await getBounds(getButton(page, 'List options'))).left);
  });

  test('stays above the title of a sheet that fills the window', async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 420 });
    await createListWithItems(page, { Glass: 100 });
    await logAndWaitForToast(page, 'Glass');
    await getButton(page, 'Options for Glass').click();

    const title = page.getByRole('dialog').getByRole('heading');
    await title.hover();
    expect(await getVerticalGap(page.getByTestId('toast'), title)).toBeGreaterThanOrEqual(0);
  });

  test('does not follow the player to another tab', async ({ page }) => {
    await createListWithItems(page, { Glass: 100 });
    await logAndWaitForToast(page, 'Glass');
    await openTab(page, 'Favorites');
    await page.getByText('No favorites yet').waitFor();

    expect(await page.getByTestId('toast').count()).toBe(0);
  });

  test('is not shown on the tab that the player opened during the save', async ({ page }) => {
    await createListWithItems(page, { Glass: 100 });
    // Both clicks run in one task, so the save cannot end between them.
    await getButton(page, '+16, Glass')
      .or(page.getByRole('tab', { name: 'Settings' }))
      .evaluateAll((elements) => elements.forEach((element) => element.click()));
    // This write is queued behind the amount's.
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();

    expect(await page.getByTestId('toast').count()).toBe(0);
  });

  test('is not brought back by closing a sheet', async ({ page }) => {
    await createListWithItems(page, { Glass: 100 });
    await logAndWaitForToast(page, 'Glass');

    await expect(async () => {
      await getButton(page, 'List options').click();
      await getButton(page, 'Close').click();
      await expect(page.getByRole('dialog')).toBeHidden();
      expect(await page.getByTestId('toast').count()).toBe(0);
    }).toPass({ intervals: [100] });
  });
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await getButton(page, 'New list').click();
  });

  test('keeps the caret where the player types', async ({ page }) => {
    const nameField = page.getByRole('textbox', { name: 'Name' });
    await nameField.fill('hall');
    await nameField.press('Home');
    await page.keyboard.type('Town ');

    await expect(nameField).toHaveValue('Town hall');
  });

  test('stays above a keyboard that shrinks only the visual viewport', async ({ page }) => {
    const visibleHeight = 500;
    await page.evaluate((height) => {
      Object.defineProperty(visualViewport, 'height', { value: height });
      visualViewport.dispatchEvent(new Event('resize'));
    }, visibleHeight);

    await expect
      .poll(async () => (await getBounds(getButton(page, 'Create list'))).bottom)
      .toBeLessThan(visibleHeight);
  });
});
