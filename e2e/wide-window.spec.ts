import { expect, test } from './support/fixtures.ts';
import { getAmount, tapQuickButton } from './support/lists.ts';
import { expectNoBrokenWords, setSystemLanguage } from './support/text-layout.ts';
import { getButton, openSampleVillage, openTab } from './support/worlds.ts';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ page }) => {
  await openSampleVillage(page);
  await page.getByTestId('list-card').getByText('Town hall').click();
  await getAmount(page, 'Tuff').waitFor();
});

test('the third pane shows an entry as it is made', async ({ page }) => {
  await tapQuickButton(page, 'Tuff', '+64');

  await expect(page.getByRole('complementary')).toContainText('+64 Tuff');
});

test('a narrowed window has no panes', async ({ page }) => {
  await page.getByRole('complementary').waitFor();
  await page.setViewportSize({ width: 480, height: 900 });

  await expect(page.getByRole('complementary')).toBeHidden();
  await expect(page.getByRole('navigation', { name: 'Lists of' })).toBeHidden();
});

test("the village's Spanish words fit between both panes", async ({ page }) => {
  await page.getByRole('navigation').getByText('Whole village').click();
  await setSystemLanguage(page, 'es');
  await page.getByRole('radio', { name: 'Objetos' }).waitFor();

  await expectNoBrokenWords(page);
});

test('H opens an empty haul', async ({ page }) => {
  await page.keyboard.press('h');

  await expect(page.getByRole('dialog', { name: 'Log a haul' }).getByRole('textbox')).toBeEmpty();
});

test('? lists the keys', async ({ page }) => {
  await page.keyboard.press('?');

  await expect(page.getByRole('dialog', { name: 'Keys' })).toContainText('Ctrl+Z');
});

test('Ctrl+Z undoes an entry made on another screen', async ({ page }) => {
  await tapQuickButton(page, 'Tuff', '+64');
  await getButton(page, 'Storage').click();
  await page.keyboard.press('Control+z');
  await page.getByRole('navigation').getByText('Town hall').click();

  await expect(getAmount(page, 'Tuff')).toContainText('896');
});

test('a shortcut key typed into the search field is text', async ({ page }) => {
  await page.keyboard.type('/white');

  await expect(page.getByRole('searchbox')).toHaveValue('white');
});

test("a world's shortcuts do nothing in another tab", async ({ page }) => {
  await tapQuickButton(page, 'Tuff', '+64');
  await openTab(page, 'Favorites');
  await page.keyboard.press('Control+z');
  await openTab(page, 'Worlds');

  await expect(getAmount(page, 'Tuff')).toContainText('960');
});
