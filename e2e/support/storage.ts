import { expect, type Page } from '@playwright/test';
import { previewText } from './import-list.ts';
import { getButton } from './worlds.ts';

/** From World Home. */
export async function openStorage(page: Page) {
  await getButton(page, 'Storage').click();
  await page.getByRole('heading', { name: 'Storage', level: 1 }).waitFor();
}

export function getStorageRow(page: Page, itemName: string) {
  return page.getByTestId('storage-row').filter({ has: page.getByText(itemName, { exact: true }) });
}

/** On the Storage screen, pastes `text` as the totals held. */
export async function pasteIntoStorage(page: Page, text: string) {
  await getButton(page, 'Paste a list').click();
  await previewText(page, text);
  await getButton(page, 'Replace amounts').click();
  await expect(page.getByRole('heading', { name: 'Storage', level: 1 })).toBeVisible();
}

export function getHaulField(page: Page) {
  return page.getByRole('textbox', { name: 'What you brought' });
}

/** From World Home, opens the haul sheet and enters `text` without saving it. */
export async function typeHaul(page: Page, text: string) {
  await getButton(page, 'Log a haul').click();
  await getHaulField(page).fill(text);
}
