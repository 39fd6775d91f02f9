import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount, getLine } from './support/lists.ts';
import { getButton, openTab } from './support/worlds.ts';

async function pickCustomItem(page, name) {
  await getButton(page, 'Quick Request').click();
  await page.getByRole('searchbox', { name: 'Search items' }).fill(name);
  await page.getByTestId('item-choice').filter({ hasText: name }).click();
}

async function submitRequest(page) {
  await getButton(page, 'Add 1 item').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The atlas of the line's icon and the icon's offset in it. */
function readIconLocation(page, itemName) {
  return getLine(page, itemName)
    .locator('img')
    .evaluate(({ src, parentElement }) => `${src} ${parentElement.style.cssText}`);
}

test.beforeEach(({ page }) => createListWithItems(page, { Piston: 4 }));

test('Quick Request offers favorites and then recent items', async ({ page }) => {
  await openTab(page, 'Catalog');
  await page.getByRole('searchbox').fill('beacon');
  await page
    .getByTestId('item-row')
    .first()
    .getByLabel(/favorite/i)
    .click();
  await openTab(page, 'Worlds');
  await getButton(page, 'Quick Request').click();

  await expect(page.getByRole('dialog')).toContainText(/FavoritesBeacon.*RecentPiston/);
});

test('"Widget" and "widget" are one custom item', async ({ page }) => {
  for (const name of ['Widget', 'widget']) {
    await pickCustomItem(page, name);
    await submitRequest(page);
  }

  await expect(getAmount(page, 'Widget')).toHaveText('0/2');
});

test('a custom item is drawn with the icon chosen for it', async ({ page }) => {
  await pickCustomItem(page, 'Widget');
  await getButton(page, 'Choose an icon for Widget').click();
  const picker = page.getByRole('dialog', { name: 'Choose an icon' });
  await picker.getByRole('searchbox').fill('piston');
  await picker.getByText('Piston', { exact: true }).click();
  await submitRequest(page);

  expect(await readIconLocation(page, 'Widget')).toBe(await readIconLocation(page, 'Piston'));
});
