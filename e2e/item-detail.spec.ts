import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { ADD_ACTION, getTitle } from './support/item-detail.ts';
import { createList, createWorld, getButton, openTab } from './support/worlds.ts';

function openItem(page: Page, itemId: string, params: Record<string, string> = {}) {
  return page.goto(`/catalog/items/${itemId}?${new URLSearchParams(params)}`);
}

function getPreview(page: Page) {
  return page.getByRole('group', { name: 'Goes on the list' });
}

async function requestCount(page: Page, count: string) {
  await getButton(page, ADD_ACTION).first().click();
  await page.getByRole('textbox', { name: 'How many do you want?' }).fill(count);
}

async function createWorldFromSheet(page: Page) {
  await getButton(page, 'New world').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Survival');
  await getButton(page, 'Save').click();
}

async function submitRequest(page: Page) {
  await getButton(page, 'Add to list').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 6: ten of a recipe that makes four adds three crafts to an existing line', async ({
  page,
}) => {
  const worldId = await createWorld(page);
  await createList(page);
  await openItem(page, 'minecraft:stick', { worldId });
  await requestCount(page, '4');
  await submitRequest(page);

  await requestCount(page, '10');
  await expect(page.getByText('3 crafts make 12')).toBeVisible();
  await expect(getPreview(page)).toContainText(/Oak Planks.*2 on the list becomes 8.*×6/);
  await submitRequest(page);

  await getButton(page, 'Open').click();
  await expect(page.getByTestId('material-line')).toHaveText([/Oak Planks.*0\/8/]);
});

test('acceptance 7: a dynamic recipe has a note and no add action', async ({ page }) => {
  await openItem(page, 'minecraft:chainmail_helmet', { gameVersion: '26.2' });
  await expect(page.getByText('See original requirements').first()).toBeVisible();
  await expect(page.getByText('Combine a trim template, a piece of armor')).toBeVisible();
  await expect(getButton(page, ADD_ACTION)).toHaveCount(0);
});

test('adds a picked alternative to a new list', async ({ page }) => {
  await createWorld(page);
  await openItem(page, 'minecraft:stick');
  await requestCount(page, '10');
  await getPreview(page).getByRole('button').click();
  await page.getByRole('radio', { name: 'Spruce Planks' }).click();
  await submitRequest(page);

  await getButton(page, 'Open').click();
  await expect(page.getByTestId('material-line')).toHaveText([/Spruce Planks.*0\/6/]);
});

test('creates the first world without leaving the sheet', async ({ page }) => {
  await openItem(page, 'minecraft:stick');
  await requestCount(page, '10');
  await createWorldFromSheet(page);
  await submitRequest(page);

  await getButton(page, 'Open').click();
  await expect(page.getByTestId('material-line')).toHaveText([/Oak Planks.*0\/6/]);
});

test('totals mana apart from the items', async ({ page }) => {
  await openItem(page, 'botania:rune_spring');
  await requestCount(page, '2');
  await expect(page.getByRole('group', { name: 'Also needed' })).toContainText('Mana16,000');
  await expect(getPreview(page)).not.toContainText('Mana');
});

test('refuses a count whose ingredients exceed the limit of a line', async ({ page }) => {
  await createWorld(page);
  await openItem(page, 'minecraft:chest');
  await requestCount(page, '200000');
  await expect(page.getByText('more than 1,000,000 of Oak Planks')).toBeVisible();
  await expect(getButton(page, 'Add to list')).toBeDisabled();
});

test("shows only a world's packs in recipes and alternatives", async ({ page }) => {
  const worldId = await createWorld(page, 'Survival', { gameVersion: '1.20.1' });
  await openItem(page, 'minecraft:stick', { worldId });
  await expect(page.getByRole('radio', { name: 'Recipes 2', exact: true })).toBeVisible();
  await expect(page.getByText('or 10 other planks')).toBeVisible();
});

test('leads from an item of a disabled pack to its recipes', async ({ page }) => {
  await openItem(page, 'create:cogwheel', { worldId: await createWorld(page) });
  await expect(page.getByText('Its pack is off in this world')).toBeVisible();
  await getButton(page, 'See all packs and versions').click();
  await expect(getButton(page, ADD_ACTION).first()).toBeVisible();
});

test('switches to the recipes of another game version', async ({ page }) => {
  await openItem(page, 'minecraft:saddle');
  await expect(getButton(page, ADD_ACTION)).toBeVisible();
  await page.getByRole('button', { name: 'Version 26.4' }).click();
  await page.getByRole('radio', { name: '1.20.3 – 1.20.4' }).click();
  await expect(page.getByText('No recipe makes this')).toBeVisible();
});

test('opens an ingredient from the grid', async ({ page }) => {
  await openItem(page, 'minecraft:piston');
  await getButton(page, 'Iron Ingot, row 2, column 2').click();
  await expect(getTitle(page)).toHaveText('Iron Ingot');
});

test('keeps the arrow beside the output when a wide grid pushes it down', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 812 });
  await openItem(page, 'create:crushing_wheel');
  const card = page.getByRole('group', { name: 'Mechanical Crafting' });
  const arrowBox = await card.locator('svg').boundingBox();
  const outputBox = await card.getByRole('button', { name: /Crushing Wheel/ }).boundingBox();
  expect(arrowBox.y + arrowBox.height / 2).toBeCloseTo(outputBox.y + outputBox.height / 2, 0);
});

test('keeps the page of a chemical across a reload', async ({ page }) => {
  await openItem(page, 'mekanism:hdpe_pellet');
  await page.getByRole('button', { name: /^Oxygen/ }).click();
  await expect(page).toHaveURL(/oxygen/);
  await page.reload();
  await expect(getTitle(page)).toHaveText('Oxygen');
});

test('filters uses by station and opens the product', async ({ page }) => {
  await openItem(page, 'minecraft:iron_ingot', { gameVersion: '1.20.1' });
  await page.getByRole('radio', { name: 'Used in' }).click();
  await page.getByRole('radio', { name: 'Pressing' }).click();
  await page.getByRole('button', { name: 'Iron Sheet' }).click();
  await expect(getTitle(page)).toHaveText('Iron Sheet');
});

test("opens the tapped use as the product's first recipe", async ({ page }) => {
  await openItem(page, 'minecraft:iron_nugget', { gameVersion: '26.2' });
  await page.getByRole('radio', { name: 'Used in' }).click();
  await page.getByRole('button', { name: 'Iron Ingot' }).click();
  await expect(page.getByRole('button', { name: /^Iron Nugget.*×9/ })).toBeInViewport();
});

test('finds a chemical, whose page and card name their version of the pack', async ({ page }) => {
  await page.goto('/catalog');
  await page.getByRole('searchbox').fill('fissile fuel');
  await page.getByRole('button', { name: /^Fissile Fuel/ }).click();
  await expect(page.getByText('Chemical · Mekanism 10.8.1 · 26.4')).toBeVisible();
  await expect(page.getByTestId('recipe-card').first()).toContainText('Mekanism 10.8.1');
});

test('leads to the recipes of a mod that this version lacks', async ({ page }) => {
  await openItem(page, 'minecraft:gravel', { gameVersion: '26.2' });
  await getButton(page, 'Create 6.0.10 · 1.21.1').click();
  await expect(page.getByRole('radio', { name: 'Milling' })).toBeVisible();
});

test('counts neither repairs nor trims as recipes', async ({ page }) => {
  await openItem(page, 'minecraft:chainmail_helmet', { gameVersion: '26.2' });
  await expect(page.getByRole('radio', { name: 'Recipes 0' })).toBeVisible();
});

test("filters an item's variants and stars one", async ({ page }) => {
  await openItem(page, 'minecraft:enchanted_book');
  await page.getByRole('searchbox', { name: 'Filter by name' }).fill('mending');
  await page.getByRole('button', { name: 'Mending' }).click();
  await expect(page).toHaveURL(/mending/);
  await page.reload();
  await page.getByRole('button', { name: 'to favorites' }).click();
  await openTab(page, 'Favorites');
  await expect(page.getByRole('main').getByTestId('item-row')).toHaveText([/Mending/]);
});

test('names the variant on the line that a recipe adds', async ({ page }) => {
  await openItem(page, 'goety:wind_robe');
  await requestCount(page, '1');
  await createWorldFromSheet(page);
  await submitRequest(page);
  await getButton(page, 'Open').click();
  await expect(
    page.getByTestId('material-line').filter({ hasText: 'Potion of Slow Falling' }),
  ).toBeVisible();
});

test('starts a new world with the pack of the recipe', async ({ page }) => {
  await openItem(page, 'botania:rune_spring');
  await requestCount(page, '1');
  await getButton(page, 'New world').click();
  await expect(page.getByRole('checkbox', { name: 'Botania' })).toBeChecked();
});

test('shows the list that Enter adds to, above a long recipe', async ({ page }) => {
  await createWorld(page);
  await createList(page);
  await openItem(page, 'botania:rune_spring');
  await requestCount(page, '1');
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toBeInViewport();
});

test('refuses a count that takes an existing line past the limit', async ({ page }) => {
  await openItem(page, 'minecraft:chest', { worldId: await createWorld(page) });
  await requestCount(page, '100000');
  await submitRequest(page);
  await requestCount(page, '75001');
  await expect(getPreview(page)).toContainText('800,000 already on the list');
  await expect(getButton(page, 'Add to list')).toBeDisabled();
});

test('shows an id that the catalog does not know', async ({ page }) => {
  await openItem(page, 'thermal:tin_gear');
  await expect(getTitle(page)).toHaveText('thermal:tin_gear');
  await expect(page.getByText('Not in the catalog')).toBeVisible();
});

async function openFromCatalog(page, itemName) {
  await page.getByRole('searchbox').fill(itemName);
  await page.getByRole('button', { name: new RegExp(`^${itemName} Base game`) }).click();
  await expect(getTitle(page)).toHaveText(itemName);
}

test("the browser's Forward button returns to the item", async ({ page }) => {
  await page.goto('/catalog');
  await openFromCatalog(page, 'Hopper');
  await page.goBack();
  await expect(getTitle(page)).toHaveText('Catalog');
  await page.goForward();
  await expect(getTitle(page)).toHaveText('Hopper');
});

test('recipes that failed to load in the background load when an item opens', async ({ page }) => {
  const recipeFilePattern = /-recipes-/;
  await page.route(recipeFilePattern, (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed');
  await page.goto('/catalog');
  await failedRequest;
  await page.waitForLoadState('networkidle');
  await page.unroute(recipeFilePattern);

  await openFromCatalog(page, 'Hopper');
  await expect(page.getByRole('button', { name: ADD_ACTION })).toBeVisible();
});
