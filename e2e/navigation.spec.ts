import { expect, test } from './support/fixtures.ts';
import { createList, createWorld, getButton, goBack, openTab } from './support/worlds.ts';

async function expectScreen(page, title) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(page).toHaveTitle(`${title} · Village Planner`);
}

test("the header's back button leads up from a linked list", async ({ page }) => {
  const worldId = await createWorld(page, 'Survival');
  const listId = await createList(page, 'Barn');
  await page.goto('about:blank');
  await page.goto(`/worlds/${worldId}/lists/${listId}`);
  await expectScreen(page, 'Barn');
  await goBack(page);
  await expectScreen(page, 'Survival');
  await expect(page).toHaveURL(`/worlds/${worldId}`);
  await goBack(page);
  await expect(page.getByTestId('world-card')).toBeInViewport();
});

test("the browser's Back and Forward work after a reload", async ({ page }) => {
  await createWorld(page, 'Survival');
  await createList(page, 'Barn');
  await page.reload();
  await expectScreen(page, 'Barn');
  await page.goBack();
  await expectScreen(page, 'Survival');
  await page.goForward();
  await expectScreen(page, 'Barn');
});

test("the browser's Back returns to the previous tab", async ({ page }) => {
  await page.goto('/favorites');
  await openTab(page, 'Settings');
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expectScreen(page, 'Favorites');
});

test("the browser's Back closes the sheet of the screen that it leaves", async ({ page }) => {
  await page.goto('/settings');
  await openTab(page, 'Worlds');
  await getButton(page, 'New world').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('pressing the selected tab returns to its first screen', async ({ page }) => {
  await createWorld(page);
  await openTab(page, 'Worlds');
  await expectScreen(page, 'Worlds');
});

test('the address of a missing world leads back to World List', async ({ page }) => {
  await page.goto('/worlds/missing/activity');
  await getButton(page, 'See your worlds').click();
  await expectScreen(page, 'Worlds');
});

test('an unknown address opens World List', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expectScreen(page, 'Worlds');
});

test('a screen whose code failed to load can be retried', async ({ page }) => {
  await page.route('**/AboutScreen-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'About' }).click();
  await getButton(page, 'Try again').click();
  await expectScreen(page, 'About');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test("a world's lists stand beside the open list", async ({ page }) => {
    await createWorld(page, 'Survival');
    await createList(page, 'Barn');
    await createList(page, 'Dock');
    await page.getByRole('navigation', { name: 'Lists of Survival' }).getByText('Barn').click();
    await expectScreen(page, 'Barn');
    await goBack(page);
    await expectScreen(page, 'Survival');
  });
});
