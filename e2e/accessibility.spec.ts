import { expectAccessible, expectNoClippedText } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { requestItems, tapQuickButton } from './support/lists.ts';
import { createList, createWorld, getButton, openTab } from './support/worlds.ts';

const LONG_NAME = 'The Grand Central Overworld Rail Station';

/** Returns the address of each screen, with a selector that matches once it has loaded. */
async function prepareScreens(page, theme) {
  const worldId = await createWorld(page, LONG_NAME, { theme, packs: ['Create', 'Goety'] });
  await createList(page, 'Platforms, tunnels and the signal tower');
  await requestItems(page, { Rail: 64 });
  await tapQuickButton(page, 'Rail', '+64');
  await expect(page.getByTestId('line-amount')).toHaveText('64/64');
  return [
    ['/', '[data-testid=world-card]'],
    [`/worlds/${worldId}`, '[data-testid=list-card]'],
    [`/worlds/${worldId}/settings`, 'h2'],
    [`/worlds/${worldId}/activity`, '[data-testid=activity-row]'],
    [`/worlds/${worldId}/catalog`, '[data-testid=item-row]'],
    ['/catalog', '[data-testid=item-row]'],
    ['/favorites', 'h2'],
    ['/settings', 'h2'],
    ['/settings/about', 'h2'],
  ];
}

async function checkScreens(page, screens, checkPage) {
  for (const [address, selector] of screens) {
    await test.step(address, async () => {
      await page.goto(address);
      await page.getByRole('main').locator(selector).first().waitFor();
      await checkPage(page);
    });
  }
}

for (const [colorScheme, theme, viewport] of [
  ['light', 'Nether', { width: 390, height: 844 }],
  ['dark', 'Cherry', { width: 1280, height: 800 }],
]) {
  test.describe(`in the ${colorScheme} appearance at ${viewport.width} points`, () => {
    test.use({ colorScheme, viewport });

    test('axe finds no violation on the tabs and world screens', async ({ page }) => {
      await checkScreens(page, await prepareScreens(page, theme), expectAccessible);
    });

    test('axe finds no violation in the world editor and its confirmation', async ({ page }) => {
      await page.goto('/');
      await getButton(page, 'New world').click();
      await page.getByRole('radio', { name: theme, exact: true }).click();
      await getButton(page, 'Save').click();
      await expectAccessible(page);
      await getButton(page, 'Close').click();
      await getButton(page, 'Discard').hover();
      await expectAccessible(page);
    });
  });
}

test('no text is cut off at 320 points in Spanish', async ({ page }) => {
  const screens = await prepareScreens(page, 'Ocean');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('radio', { name: 'Español' })).toBeChecked();
  await page.setViewportSize({ width: 320, height: 640 });
  await checkScreens(page, screens, expectNoClippedText);
});
