import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import { getAmount } from './support/lists.ts';
import { getHaulField, getStorageRow, openStorage, typeHaul } from './support/storage.ts';
import { createWorld, getButton, goBack } from './support/worlds.ts';

const TRIP =
  '3 stacks + 12 cobble, 2 sb sand, 40 spruce logs, 14st gravel, 30 raw iron, 1 stack coal, 5 diamonds, 9 tuff';

function getShareField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openList(page, name) {
  await page.getByTestId('list-card').filter({ hasText: name }).click();
}

test.beforeEach(async ({ page }) => {
  await createWorld(page);
  await importList(page, '74 cobblestone\n80 sand\n64 glass\n8 spruce planks', 'Smithy');
  await goBack(page);
});

test('a trip of eight items is one row of Activity', async ({ page }) => {
  await typeHaul(page, TRIP);
  await getButton(page, 'Save 8 items').click();
  await getButton(page, 'Activity').click();
  await expect(
    page.getByText('Haul of 8 items', { exact: true }).filter({ visible: true }),
  ).toHaveCount(1);
});

test('one Undo takes back the whole haul', async ({ page }) => {
  await typeHaul(page, TRIP);
  await getButton(page, 'Save 8 items').click();
  await openStorage(page);
  await expect(getStorageRow(page, 'Sand')).toContainText('3,376');
  await getButton(page, 'Undo last change').click();
  await expect(page.getByText('Storage is empty')).toBeVisible();
});

test('an adjusted split is saved as shown', async ({ page }) => {
  await typeHaul(page, '3 stacks + 12 cobble');
  await getShareField(page, 'Cobblestone for Smithy').fill('1 st');
  await expect(getShareField(page, 'Cobblestone for Storage')).toHaveValue('140');
  await getButton(page, 'Save 1 item').click();
  await openList(page, 'Smithy');
  await expect(getAmount(page, 'Cobblestone')).toHaveText('64/74');
});

test('an unknown name keeps the haul from being saved', async ({ page }) => {
  await typeHaul(page, '5 cobblestne, 64 sand');
  await getButton(page, 'Save 1 item').click();
  await expect(page.getByText('Nothing is saved yet. Fix or remove “5 cobblestne”.')).toBeVisible();
});

test('the keyboard alone logs a suggested raw material', async ({ page }) => {
  await getButton(page, 'Log a haul').waitFor();
  await page.keyboard.press('h');
  await expect(getHaulField(page)).toBeFocused();
  await getButton(page, 'Spruce Log').waitFor();
  await page.keyboard.type('40 spr\n');
  await expect(getHaulField(page)).toHaveValue('40 Spruce Log, ');
  await page.keyboard.press('Enter');
  await openStorage(page);
  await expect(getStorageRow(page, 'Spruce Log')).toContainText('40');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a haul is logged without typing', async ({ page }) => {
    await getButton(page, 'Log a haul').tap();
    await getButton(page, 'Sand').tap();
    await getButton(page, '+64, Sand').tap();
    await getButton(page, '+1, Sand').tap();
    await getButton(page, 'Save 1 item').tap();
    await openList(page, 'Smithy');
    await expect(getAmount(page, 'Sand')).toHaveText('65/80');
  });
});
