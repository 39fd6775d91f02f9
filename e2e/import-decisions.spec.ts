import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { importList, previewText } from './support/import-list.ts';
import { chooseListAction, getAmount, getLine } from './support/lists.ts';
import { createWorld, getButton, goBack } from './support/worlds.ts';

async function previewNewList(page: Page, text: string) {
  await getButton(page, 'Import a list').click();
  await previewText(page, text);
}

async function previewUpdate(page: Page, text: string) {
  await chooseListAction(page, 'Update from text or file');
  await previewText(page, text);
}

test('one answer settles every row of a sheet', async ({ page }) => {
  await createWorld(page);
  await previewNewList(page, 'Item,Stacks,Shulkers\nStone,2,1\nDirt,3,1');
  await getButton(page, 'Create list').click();
  await expect(page.getByTestId('toast')).toContainText('Answer the question first');
  await page.getByRole('radio', { name: 'Stacks + Shulkers' }).click();
  await getButton(page, 'Create list').click();
  await expect(getAmount(page, 'Stone')).toHaveText('0/1,856');
  await expect(getAmount(page, 'Dirt')).toHaveText('0/1,920');
});

test("a remark becomes the line's note", async ({ page }) => {
  await createWorld(page);
  await importList(page, '64 stone (for the walls)');
  await expect(getLine(page, 'Stone')).toContainText('for the walls');
});

test('an export from a German game is read', async ({ page }) => {
  await createWorld(page);
  await importList(page, 'Item,Total\nTrichter,12\nBeobachter,8');
  await expect(getAmount(page, 'Hopper')).toHaveText('0/12');
});

test("an update takes the file's progress on request", async ({ page }) => {
  await createWorld(page);
  await importList(page, '100 hoppers');
  await previewUpdate(page, 'Item,Total,Missing,Available\nHopper,100,70,0');
  await expect(page.getByText('Further along in the file')).toBeVisible();
  await page.getByRole('switch', { name: 'Take progress from the file' }).click();
  await getButton(page, 'Update list').click();
  await expect(getAmount(page, 'Hopper')).toHaveText('30/100');
});

test("an update reuses the world's answers", async ({ page }) => {
  await createWorld(page);
  await previewNewList(page, '9 slabs\n3 flux capacitor');
  await getButton(page, 'Use Oak Slab: 9 slabs').click();
  await getButton(page, 'Keep as custom: 3 flux capacitor').click();
  await getButton(page, 'Create list').click();
  await previewUpdate(page, '12 slabs\n4 flux capacitor');
  await getButton(page, 'Update list').click();
  await expect(getAmount(page, 'Oak Slab')).toHaveText('0/12');
  await expect(getAmount(page, 'flux capacitor')).toHaveText('0/4');
});

test.describe("a list's own text of what is missing", () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await importList(page, 'stone 60/100');
  });

  test('is not offered as an update', async ({ page }) => {
    await goBack(page);
    await previewNewList(page, '# Barn\n- Stone: 40');
    await expect(page.getByText('already has a list with this name')).toBeVisible();
    await expect(getButton(page, 'Update that list instead')).toBeHidden();
  });

  test('keeps the targets when pasted as an update', async ({ page }) => {
    await previewUpdate(page, '# Barn\n- Stone: 40');
    await getButton(page, 'Update list').click();
    await expect(getAmount(page, 'Stone')).toHaveText('60/100');
  });
});

test.describe('a pack that needs another game version', () => {
  const getPackSwitch = (page: Page) =>
    page.getByRole('switch', { name: 'Turn on Create and use 1.21.1' });

  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await importList(page, '5 pale oak logs');
    await goBack(page);
    await previewNewList(page, '8 cogwheels');
    await getPackSwitch(page).click();
  });

  test('says how many lines leave the version', async ({ page }) => {
    await expect(page.getByText('1 line of this world’s lists is not in 1.21.1')).toBeVisible();
  });

  test('stays off when the preview is left', async ({ page }) => {
    await goBack(page);
    await getButton(page, 'Preview').click();
    await expect(getPackSwitch(page)).not.toBeChecked();
  });

  test('is turned on with the list', async ({ page }) => {
    await getButton(page, 'Create list').click();
    await expect(getAmount(page, 'Cogwheel')).toHaveText('0/8');
    await expect(getLine(page, 'Cogwheel')).not.toContainText(/pack disabled|not in/i);
  });
});
