import { expect, test } from './support/fixtures.ts';

test('an ore’s page charts its heights and names the tool', async ({ page }) => {
  await page.goto('/catalog/items/minecraft:raw_copper');
  const source = page.getByTestId('item-source').first();
  await expect(source).toContainText(/Copper Ore.*Stone pickaxe or better.*Fortune helps/);
  await expect(source.getByRole('img', { name: /from Y -16 to 112\. Best at Y 48/ })).toBeVisible();
});

test('a long list of sources opens on request', async ({ page }) => {
  await page.goto('/catalog/items/minecraft:emerald');
  await expect(page.getByTestId('item-source')).toHaveCount(2);
  await page.getByRole('button', { name: /Show \d+ more/ }).click();
  await expect(page.getByText('Novice · 32 × Stick for 1')).toBeVisible();
});

test('a page without a known source claims nothing', async ({ page }) => {
  await page.goto('/catalog/items/minecraft:piston');
  await expect(page.getByRole('button', { name: 'Add ingredients to list' })).toBeVisible();
  await expect(page.getByText('Where to find it')).toBeHidden();
});
