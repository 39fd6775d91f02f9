import { expect, test } from './support/fixtures.ts';
import { getActivityRow } from './support/group.ts';
import {
  chooseLineAction,
  createListWithItems,
  getAmount,
  tapQuickButton,
} from './support/lists.ts';
import { getButton, goBack } from './support/worlds.ts';

async function openActivity(page) {
  await goBack(page);
  await page.getByRole('button', { name: /^Activity/ }).click();
}

async function logAndOpenActivity(page) {
  await createListWithItems(page, { Rail: 100, Lantern: 24 });
  await tapQuickButton(page, 'Rail', '+64');
  await tapQuickButton(page, 'Rail', '+64');
  await tapQuickButton(page, 'Lantern', '+1');
  await openActivity(page);
}

test('the feed groups consecutive entries, newest first', async ({ page }) => {
  await logAndOpenActivity(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByTestId('activity-row')).toContainText([
    /\+1 LanternYou · Town hall/,
    'Rail complete',
    '+128 Rail (2 entries)',
  ]);
});

test('the filter shows completed goals only', async ({ page }) => {
  await logAndOpenActivity(page);
  await page.getByRole('radio', { name: 'Completed goals' }).click();
  await expect(page.getByTestId('activity-row')).toHaveText([/Rail complete/]);
});

test('scrolling loads rows beyond the first page', async ({ page }) => {
  await createListWithItems(page, { Rail: 100, Lantern: 100 });
  await tapQuickButton(page, 'Rail', '+16');
  for (let count = 0; count < 26; count += 1) {
    await getButton(page, '+1, Lantern').dispatchEvent('click');
    await getButton(page, '+1, Rail').dispatchEvent('click');
  }
  await expect(getAmount(page, 'Rail')).toHaveText('42/100');
  await openActivity(page);
  await page.getByTestId('activity-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByTestId('activity-row').getByText('+16 Rail')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a removed line is restored from its row, with its progress', async ({ page }) => {
  await createListWithItems(page, { Rail: 100, Lantern: 24 });
  await tapQuickButton(page, 'Rail', '+16');
  await chooseLineAction(page, 'Rail', 'Delete');
  await openActivity(page);
  await getButton(page, 'Restore, Rail').click();
  await expect(getButton(page, 'Restore, Rail')).toBeHidden();
  await getActivityRow(page, 'Restored Rail').click();
  await expect(getAmount(page, 'Rail')).toHaveText('16/100');
});

test('Restore all brings back the lines that were deleted together', async ({ page }) => {
  await createListWithItems(page, { Rail: 100, Lantern: 24 });
  await chooseLineAction(page, 'Rail', 'Select lines');
  await page.getByRole('checkbox', { name: 'Lantern' }).click();
  await getButton(page, 'Delete').click();
  await openActivity(page);
  await getActivityRow(page, '2 lines removed').click();
  await getButton(page, 'Restore all 2').click();
  await getActivityRow(page, '2 restored').click();
  await expect(page.getByTestId('change-row')).toContainText(['Restored Rail', 'Restored Lantern']);
});

test('a bulk change is one row that opens', async ({ page }) => {
  await createListWithItems(page, { Rail: 100, Lantern: 24 });
  await openActivity(page);
  await getActivityRow(page, '2 lines requested').click();
  await expect(page.getByTestId('change-row')).toContainText(['100 Rail', '24 Lantern']);
});

test('contributions show what the player gathered', async ({ page }) => {
  await createListWithItems(page, { Sand: 70 });
  await tapQuickButton(page, 'Sand', '+16');
  await openActivity(page);
  await getButton(page, 'Contributions').click();
  await expect(page.getByRole('group', { name: 'Last 7 days' })).toContainText('You16 gathered');
});
