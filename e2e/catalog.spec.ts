import { expect, test } from './support/fixtures.ts';
import { createWorld, getButton, openTab } from './support/worlds.ts';

function getItemRows(page) {
  return page.getByRole('main').getByTestId('item-row');
}

async function searchCatalog(page, query) {
  await page.goto('/catalog');
  await page.getByRole('searchbox').fill(query);
}

async function starQuartz(page) {
  await searchCatalog(page, 'quartz');
  await getButton(page, 'Add Nether Quartz to favorites').click();
  await openTab(page, 'Favorites');
  await expect(getItemRows(page)).toHaveText([/^Nether Quartz/]);
}

test('acceptance 11: a starred item is in Favorites after a restart', async ({ page }) => {
  await starQuartz(page);
  await page.reload();
  await expect(getItemRows(page)).toHaveText([/^Nether Quartz/]);
});

test('removing a favorite can be undone', async ({ page }) => {
  await starQuartz(page);
  await getButton(page, 'Remove Nether Quartz from favorites').click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getItemRows(page)).toHaveText([/^Nether Quartz/]);
});

test('a row shows the versions of its pack and of the game', async ({ page }) => {
  await searchCatalog(page, 'tuberia');
  await expect(getButton(page, 'Fluid Pipe Create 6.0.10 · 1.21.1')).toBeInViewport();
});

test('the pack filter leaves only that pack', async ({ page }) => {
  await searchCatalog(page, 'quartz');
  await page.getByRole('radio', { name: 'Create' }).click();
  await expect(page.getByRole('button', { name: /^Rose Quartz Create/ })).toBeInViewport();
  await expect(getItemRows(page).filter({ hasText: 'Base game' })).toHaveCount(0);
});

test('a new query shows its best match after the list was scrolled', async ({ page }) => {
  await page.goto('/catalog');
  await getItemRows(page).first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('Acacia Boat', { exact: true })).not.toBeInViewport();
  await page.getByRole('searchbox').fill('cuarzo');
  await expect(page.getByText('Nether Quartz', { exact: true })).toBeInViewport();
});

test('an empty result offers to clear the filters', async ({ page }) => {
  await searchCatalog(page, 'zzzzqqq');
  await page.getByRole('radio', { name: 'Create' }).click();
  await expect(page.getByText('No items match')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await expect(page.getByText('Acacia Boat', { exact: true })).toBeInViewport();
});

test("a world's catalog has only that world's packs", async ({ page }) => {
  await createWorld(page, 'Survival', { packs: ['Mekanism'] });
  await getButton(page, 'Catalog').click();
  await expect(page.getByRole('radio')).toHaveText(['All packs', 'Base game', 'Mekanism']);
  await page.getByRole('searchbox').fill('cogwheel');
  await expect(page.getByText('No items match')).toBeVisible();
});

test("a world's catalog links to the guides only with Create", async ({ page }) => {
  await createWorld(page);
  await getButton(page, 'Catalog').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getButton(page, 'Ponder guides')).toBeHidden();
});

test('survives rows that arrive while another tab is open', async ({ page }) => {
  await page.goto('/catalog');
  await expect(getItemRows(page).first()).toBeVisible();
  // The results of a keystroke are deferred, so they render after this click has hidden the list.
  await page.getByRole('tab', { name: 'Worlds' }).evaluate((tab) => {
    document.addEventListener('input', () => tab.click(), { once: true });
  });
  await page.getByRole('searchbox').fill('s');
  await expect(page.getByRole('searchbox')).toBeHidden();
  await openTab(page, 'Catalog');
  await expect(getItemRows(page).filter({ hasText: /^Stick\s*Base/ })).toBeInViewport();
});
