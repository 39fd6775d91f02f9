import type { Page } from '@playwright/test';
import { chooseFile, downloadFile } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';
import { importList, previewText } from './support/import-list.ts';
import { chooseListAction, getAmount, getLine, tapQuickButton } from './support/lists.ts';
import { createList, createWorld, getButton, goBack, openTab } from './support/worlds.ts';

const PART_BUILT_CSV = 'Item,Total,Missing,Available\nHopper,100,70,5\nGlass,20,20,0\n';

async function openImportScreen(page: Page, worldOptions = {}) {
  await createWorld(page, 'Survival', worldOptions);
  await getButton(page, 'Import a list').click();
  await expect(getButton(page, 'Preview')).toBeVisible();
}

test.describe('import', () => {
  test('a pasted list becomes a new list that survives a reload', async ({ page }) => {
    await createWorld(page);
    await importList(page, '- 3 stacks + 12 oak planks\nRoca: 1.200');
    await page.reload();
    await expect(getAmount(page, 'Oak Planks')).toHaveText('0/204');
    await expect(getAmount(page, 'Cobblestone')).toHaveText('0/1,200');
  });

  test('each unmatched row is suggested, fixed, kept or skipped', async ({ page }) => {
    await openImportScreen(page);
    await previewText(page, '10 cobblestne\nglass\n3 flux capacitor\n7 zzzz');
    await expect(getButton(page, 'Fix: glass')).toBeVisible();

    await getButton(page, 'Use Cobblestone: 10 cobblestne').click();
    await getButton(page, 'Keep as custom: 3 flux capacitor').click();
    await getButton(page, 'Skip: 7 zzzz').click();
    await getButton(page, 'Fix: glass').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('2 stacks');
    await page.getByRole('radio', { name: 'Tinted Glass' }).click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Create list').click();

    await expect(page.getByTestId('line-amount')).toHaveCount(3);
    await expect(getAmount(page, 'Cobblestone')).toHaveText('0/10');
    await expect(getAmount(page, 'Tinted Glass')).toHaveText('0/128');
    await expect(getAmount(page, 'flux capacitor')).toHaveText('0/3');
  });

  test('saving asks about the rows that are still unmatched', async ({ page }) => {
    await openImportScreen(page);
    await previewText(page, '64 stone\n10 cobblestne');
    await getButton(page, 'Create list').click();
    await page.getByRole('button', { name: 'Keep 1 as a custom item' }).click();
    await getButton(page, 'Create list').click();
    await expect(getAmount(page, 'cobblestne')).toHaveText('0/10');
  });

  test("the player chooses which of a file's progress counts", async ({ page }) => {
    await openImportScreen(page);
    await chooseFile(page, 'Storage.csv', PART_BUILT_CSV);
    await expect(page.getByText('35 collected')).toBeVisible();
    await page.getByRole('switch', { name: 'Count the inventory as collected' }).click();
    await getButton(page, 'Create list').click();
    await expect(getAmount(page, 'Hopper')).toHaveText('30/100');
  });

  test('a dropped file opens in the preview under its name', async ({ page }) => {
    await openImportScreen(page);
    const dataTransfer = await page.evaluateHandle((content) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], 'Storage.csv'));
      return transfer;
    }, PART_BUILT_CSV);
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await expect(page.getByRole('textbox', { name: 'List name' })).toHaveValue('Storage');
  });

  test('an item of a pack that is off offers to turn it on', async ({ page }) => {
    await openImportScreen(page, { gameVersion: '1.21.1' });
    await previewText(page, '8 cogwheels');
    await expect(page.getByTestId('preview-row')).toContainText(/pack disabled/i);
    await page.getByRole('switch', { name: 'Turn on Create' }).click();
    await expect(page.getByTestId('preview-row')).not.toContainText(/pack disabled/i);
  });

  test('a file that cannot be imported gets its reason', async ({ page }) => {
    await openImportScreen(page);
    for (const [name, content, expectedMessage] of [
      ['barn.litematic', 'x', 'This is a schematic'],
      ['huge.txt', 'x'.repeat(5 * 1024 * 1024 + 1), 'over 5 MB'],
      ['greek.txt', '64 Πέτρα', 'another language'],
    ]) {
      await chooseFile(page, name, content);
      await expect(page.getByRole('alert')).toContainText(expectedMessage);
    }
  });

  test('Back returns to the pasted text, then asks before discarding it', async ({ page }) => {
    await openImportScreen(page);
    await previewText(page, '64 stone');
    await goBack(page);
    await expect(page.getByRole('textbox', { name: 'Or paste a list' })).toHaveValue('64 stone');
    await goBack(page);
    await getButton(page, 'Discard').click();
    await expect(page.getByRole('heading', { name: 'Survival', level: 1 })).toBeVisible();
  });

  test('an empty list is filled in place', async ({ page }) => {
    await createWorld(page);
    const listId = await createList(page);
    await getButton(page, 'Import a list').click();
    await previewText(page, '64 stone');
    await getButton(page, 'Add to list').click();
    await expect(getAmount(page, 'Stone')).toHaveText('0/64');
    expect(page.url()).toContain(`/lists/${listId}`);
  });

  test('an update previews the changes, sets targets and keeps progress', async ({ page }) => {
    await createWorld(page);
    await importList(page, '100 stone\n5 dirt');
    await tapQuickButton(page, 'Stone', '+64');
    await chooseListAction(page, 'Update from text or file');
    await previewText(page, '80 stone\n9 sand');
    await expect(page.getByText('was 100')).toBeVisible();
    await page.getByRole('switch', { name: 'Remove lines that are not in the file' }).click();
    await getButton(page, 'Update list').click();
    await expect(getAmount(page, 'Stone')).toHaveText('64/80');
    await expect(getAmount(page, 'Sand')).toHaveText('0/9');
    await expect(getLine(page, 'Dirt')).toBeHidden();
  });
});

test.describe('export', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await importList(page, '140 stone');
    await tapQuickButton(page, 'Stone', '+64');
    await expect(getAmount(page, 'Stone')).toHaveText('64/140');
    await chooseListAction(page, 'Share what is missing');
  });

  test('what is missing is copied for chat', async ({ page }) => {
    await page.getByRole('button', { name: 'Copy for chat' }).click();
    await getButton(page, 'Copy').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('```\n# Barn\n- Stone: 76 (1 st 12)\n```');
  });

  for (const format of ['CSV file', 'Litematica JSON file']) {
    test(`a ${format} reads back in with the missing amounts`, async ({ page }) => {
      const { name, content } = await downloadFile(page, format);
      await goBack(page);
      await getButton(page, 'Import a list').click();
      await chooseFile(page, name, content);
      await getButton(page, 'Create list').click();
      await expect(getAmount(page, 'Stone')).toHaveText('0/76');
    });
  }
});

test.describe('backup', () => {
  async function saveBackup(page: Page) {
    await createWorld(page);
    await importList(page, '128 stone');
    await tapQuickButton(page, 'Stone', '+64');
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Back up and restore' }).click();
    return downloadFile(page, 'Save a backup');
  }

  test('a backup restores on another device', async ({ page, openDevice }) => {
    const { name, content } = await saveBackup(page);
    const otherPage = await openDevice();
    await otherPage.goto('/');
    await getButton(otherPage, 'Restore a backup').click();
    await chooseFile(otherPage, name, content);
    await getButton(otherPage, 'Restore').click();
    await goBack(otherPage);
    await expect(otherPage.getByTestId('world-card')).toContainText(/Survival.*50%/);
  });

  test('a world that is already here is restored only on request, as a copy', async ({ page }) => {
    const { name, content } = await saveBackup(page);
    await chooseFile(page, name, content);
    await expect(getButton(page, 'Restore')).toBeDisabled();
    await page.getByRole('checkbox', { name: 'Survival' }).click();
    await getButton(page, 'Restore').click();
    await expect(page.getByTestId('toast')).toContainText('1 world restored');
    await page.goto('/');
    await expect(page.getByTestId('world-card')).toHaveCount(2);
    await expect(page.getByText('Survival (restored)')).toBeVisible();
  });
});
