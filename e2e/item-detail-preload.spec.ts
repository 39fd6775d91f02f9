import { expect, test } from './support/fixtures.ts';
import { ADD_ACTION, getTitle } from './support/item-detail.ts';
import { createList, createWorld, getButton } from './support/worlds.ts';

function getItemRow(page, itemName) {
  return page.getByRole('button', { name: new RegExp(`^${itemName} Base game`) });
}

async function waitForPreloadedItem(page, itemName = 'Bookshelf') {
  await expect(page.locator('h1', { hasText: itemName }).filter({ visible: false })).toBeAttached();
}

async function openFromCatalog(page, itemName) {
  await page.getByRole('searchbox').fill(itemName);
  await getItemRow(page, itemName).click();
  await expect(getTitle(page)).toHaveText(itemName);
}

async function pressAndCancel(page, itemName) {
  await page.getByRole('searchbox').fill(itemName);
  await getItemRow(page, itemName).hover();
  await page.mouse.down();
  await page.mouse.move(0, 0);
  await page.mouse.up();
}

test.describe('with a preloaded Item Detail', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/catalog');
    await waitForPreloadedItem(page);
  });

  test('a cancelled press preloads its item and stays on the Catalog', async ({ page }) => {
    await pressAndCancel(page, 'Piston');
    await waitForPreloadedItem(page, 'Piston');
    await expect(getTitle(page)).toHaveText('Catalog');
    await expect(page).toHaveURL('/catalog');
    await expect(page).toHaveTitle(/^Catalog/);
  });

  test('an item opened after a cancelled press shows its own recipe', async ({ page }) => {
    await pressAndCancel(page, 'Piston');
    await openFromCatalog(page, 'Hopper');
    await expect(getButton(page, 'Chest, row 2, column 2')).toBeVisible();
    await expect(page.getByRole('button', { name: /, row \d/ })).toHaveCount(6);
  });

  test('the opened screen follows changes to the store', async ({ page }) => {
    await openFromCatalog(page, 'Hopper');
    await getButton(page, 'Add Hopper to favorites').click();
    await expect(getButton(page, 'Remove Hopper from favorites')).toBeVisible();
  });

  test("the browser's Forward button returns to the item", async ({ page }) => {
    await openFromCatalog(page, 'Hopper');
    await waitForPreloadedItem(page);
    await page.goBack();
    await pressAndCancel(page, 'Piston');
    await page.goForward();
    await expect(getTitle(page)).toHaveText('Hopper');
  });

  test('a jump back over two screens discards their state', async ({ page }) => {
    await openFromCatalog(page, 'Piston');
    await page.getByRole('radio', { name: 'Used in' }).click();
    await page.getByRole('button', { name: 'Sticky Piston' }).click();
    await expect(page).toHaveURL(/sticky_piston/);
    await page.evaluate(() => history.go(-2));

    await openFromCatalog(page, 'Piston');
    await expect(page.getByRole('radio', { name: 'Recipes' })).toBeChecked();
  });
});

test("a preloaded Item Detail shows the world's total once it opens", async ({ page }) => {
  const worldId = await createWorld(page);
  await createList(page);
  await page.goto(`/catalog/items/minecraft:hopper?worldId=${worldId}`);
  await waitForPreloadedItem(page);
  await getButton(page, ADD_ACTION).click();
  await getButton(page, 'Add to list').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Iron Ingot, row 1, column 1').click();
  await expect(page.getByRole('button', { name: /^Town hall/ })).toContainText('0/5');
});

test('recipes that failed to load in the background load when an item opens', async ({ page }) => {
  const recipeFilePattern = /-recipes-/;
  await page.route(recipeFilePattern, (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed');
  await page.goto('/catalog');
  await failedRequest;
  await pressAndCancel(page, 'Piston');
  await page.unroute(recipeFilePattern);

  await openFromCatalog(page, 'Hopper');
  await expect(getButton(page, ADD_ACTION)).toBeVisible();
});
