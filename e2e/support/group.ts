import { expect, type Page } from '@playwright/test';
import { chooseLineAction } from './lists.ts';
import { getButton } from './worlds.ts';

/** In List Detail, asks a member for part of a line. */
export async function askForPart(page: Page, itemName: string, memberName: string, amount: string) {
  await chooseLineAction(page, itemName, 'Ask or split…');
  await page.getByRole('radio', { name: memberName }).click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await getButton(page, `Ask ${memberName}`).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getActivityRow(page: Page, text: string) {
  return page.getByTestId('activity-row').filter({ hasText: text });
}
