import { expectAccessible } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { createWorld, getButton } from './support/worlds.ts';

async function openSecondTab(page) {
  await createWorld(page, 'Survival');
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('is open in another tab')).toBeVisible();
  return secondPage;
}

test('a second tab takes over when the first closes', async ({ page }) => {
  const secondPage = await openSecondTab(page);
  await expectAccessible(secondPage);
  await page.close();
  await expect(secondPage.getByTestId('world-card')).toContainText('Survival');
});

test('a second tab takes over on request', async ({ page }) => {
  const secondPage = await openSecondTab(page);
  await getButton(secondPage, 'Continue here').click();
  await expect(secondPage.getByTestId('world-card')).toContainText('Survival');
  await expect(page.getByText('is open in another tab')).toBeVisible();
});

test('a database that fails to open is reported and kept', async ({ page, context }) => {
  await createWorld(page, 'Survival');
  await context.route('**/*.wasm', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Your worlds could not be opened')).toBeVisible();
  await expectAccessible(page);
  await context.unroute('**/*.wasm');
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('world-card')).toContainText('Survival');
});
