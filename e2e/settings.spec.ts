import { PACKS } from '@village-planner/catalog/items';
import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/worlds.ts';

async function switchToSpanish(page) {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ajustes');
}

test('acceptance 12: Spanish changes the labels and the item names', async ({ page }) => {
  await switchToSpanish(page);
  await expect(page.getByRole('tab')).toHaveText(['Mundos', 'Catálogo', 'Favoritos', 'Ajustes']);
  await openTab(page, 'Catálogo');
  await page.getByRole('searchbox', { name: 'Buscar objetos' }).fill('quartz');
  await expect(page.getByText('Cuarzo del Nether', { exact: true })).toBeVisible();
});

test('the language survives a restart', async ({ page }) => {
  await switchToSpanish(page);
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ajustes');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

// A read between a switch to dark mode and the next frame cancels Chromium's change event.
test('a language switch does not read the color scheme query', async ({ page }) => {
  await switchToSpanish(page);
  const queries = await page.evaluateHandle(() => {
    const readQueries = [];
    const { get } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get() {
        readQueries.push(this.media);
        return get.call(this);
      },
    });
    return readQueries;
  });
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');

  expect(await queries.jsonValue()).not.toContain('(prefers-color-scheme: dark)');
});

test.describe('on a device set to Mexican Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('the System language is Spanish', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('radio', { name: 'Sistema' })).toBeChecked();
  });
});

test('About says that the app is unofficial', async ({ page }) => {
  await page.goto('/settings/about');
  await expect(page.getByRole('main')).toContainText(
    'not approved by or associated with Mojang or Microsoft',
  );
});

test('About credits every pack and its translators', async ({ page }) => {
  await page.goto('/settings/about');
  await expect(page.getByRole('link', { name: 'translators' })).toContainText(
    PACKS.map(({ nameEn }) => nameEn),
  );
});

test("About leads to each package's licence", async ({ page }) => {
  await page.goto('/settings/about');
  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await page.getByRole('button', { name: '@babel/runtime' }).click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});

test("the privacy policy opens in the app's language", async ({ page, context }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  const policyPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Política de privacidad' }).last().click();
  await expect(await policyPage).toHaveTitle('Política de privacidad · Village Planner');
});
