import type { Locator, Page } from '@playwright/test';
import { DESKTOP_VIEWPORT } from './support/chromium.ts';
import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import { createListWithItems, getAmount } from './support/lists.ts';
import { createWorld, getButton } from './support/worlds.ts';

const MAX_TAB_COUNT = 40;

test.use({ viewport: DESKTOP_VIEWPORT });

/** Presses `key` until `control` has the focus. */
async function tabTo(control: Locator, key = 'Tab') {
  await control.waitFor();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_COUNT} presses of ${key}.`);
}

async function activateControl(control: Locator, key = 'Tab') {
  await tabTo(control, key);
  await control.page().keyboard.press('Enter');
}

async function typeInFocusedField(page: Page, label: string, text: string) {
  await expect(page.getByRole('dialog').getByLabel(label, { exact: true })).toBeFocused();
  await page.keyboard.type(text);
}

test('a player creates a world, requests an item and logs it', async ({ page }) => {
  await page.goto('/');
  await activateControl(getButton(page, 'New world'));
  await typeInFocusedField(page, 'Name', 'Survival\n');
  await activateControl(getButton(page, 'New list'));
  await typeInFocusedField(page, 'Name', 'Barn\n');
  await page.getByText('Nothing to collect yet').waitFor();

  await activateControl(getButton(page, 'Quick Request'));
  await typeInFocusedField(page, 'Search items', 'lantern');
  await page.getByTestId('item-choice').getByText('Lantern', { exact: true }).waitFor();
  await page.keyboard.press('Enter');
  await typeInFocusedField(page, 'Quantity of Lantern', '100\n');
  await typeInFocusedField(page, 'Search items', '\n');

  await activateControl(getButton(page, '+16, Lantern'));
  await activateControl(getAmount(page, 'Lantern'), 'Shift+Tab');
  await typeInFocusedField(page, 'Amount', '4\n');

  await expect(getAmount(page, 'Lantern')).toHaveText('20/100');
});

test('a player finds an item and adds its ingredients', async ({ page }) => {
  await createWorld(page);
  await activateControl(page.getByRole('tab', { name: 'Catalog' }));
  await tabTo(page.getByRole('searchbox'));
  await page.keyboard.type('sticky piston');
  await activateControl(page.getByRole('button', { name: /^Sticky Piston/ }));
  await activateControl(getButton(page, 'Add ingredients to list'));
  await typeInFocusedField(page, 'How many do you want?', '3\n');

  await expect(page.getByTestId('toast')).toContainText('2 items added');
});

test('Tab visits the rows of a long list in order', async ({ page }) => {
  const colors = [
    'White',
    'Gray',
    'Black',
    'Brown',
    'Red',
    'Orange',
    'Yellow',
    'Lime',
    'Green',
    'Cyan',
  ];
  const itemNames = ['Wool', 'Concrete', 'Terracotta'].flatMap((block) =>
    colors.map((color) => `${color} ${block}`),
  );
  await createWorld(page);
  await importList(page, itemNames.map((name) => `10 ${name}`).join('\n'));

  await tabTo(getAmount(page, itemNames[0]));
  for (const name of itemNames.slice(1)) {
    const controlCount = 6;
    for (let count = 0; count < controlCount; count += 1)
      await page.keyboard.press('Tab', { delay: 20 });
    await expect(getAmount(page, name)).toBeFocused();
  }
});

test('a sheet holds the focus and returns it', async ({ page }) => {
  await createWorld(page);
  await getButton(page, 'New list').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  for (let count = 0; count < 8; count += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'New list')).toBeFocused();
});

test("a sheet opened from a menu returns the focus to the menu's button", async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await activateControl(getButton(page, 'Options for Glass'));
  await activateControl(getButton(page, 'Edit target'));
  await typeInFocusedField(page, 'Target', '250\n');

  await expect(getButton(page, 'Options for Glass')).toBeFocused();
});

test('a nested sheet returns the focus to its parent', async ({ page }) => {
  await createWorld(page);
  await activateControl(getButton(page, 'New list'));
  await typeInFocusedField(page, 'Name', 'Barn');
  await page.keyboard.press('Escape');
  await activateControl(getButton(page, 'Keep editing'));

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});

test('Tab continues with the next row after Mark done', async ({ page }) => {
  await createListWithItems(page, { Glass: 100, Stone: 5 });
  await activateControl(getButton(page, 'Mark done, Glass'));
  await expect(getAmount(page, 'Glass')).toHaveText('100/100');
  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Options for Stone')).toBeFocused();
});

test('the space bar toggles a checkbox', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'New world').press('Space');
  await page.getByRole('checkbox', { name: 'Create' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'Create' })).toBeChecked();
});
