import { expect, type Page } from '@playwright/test';
import { getButton } from './worlds.ts';

/** On the import screen, pastes `text` and opens its preview. */
export async function previewText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Or paste a list' }).fill(text);
  await getButton(page, 'Preview').click();
}

/** From World Home, imports `text` as a new list and stays on its List Detail. */
export async function importList(page: Page, text: string, name = 'Barn') {
  await getButton(page, 'Import a list').click();
  await previewText(page, `# ${name}\n${text}`);
  await getButton(page, 'Create list').click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}
