import type { Page } from '@playwright/test';
import { tapQuickButton } from './lists.ts';

type RowType = 'material' | 'fuel' | 'tool' | 'take' | 'step';

export async function openView(page: Page, name: 'List' | 'Items' | 'Gather' | 'Craft') {
  await page.getByRole('radio', { name, exact: true }).click();
}

export function getRow(page: Page, itemName: string, type: RowType = 'material') {
  return page.getByTestId(`plan-${type}`).and(page.getByLabel(itemName, { exact: true }));
}

export function getRowAmount(page: Page, itemName: string, type: RowType = 'material') {
  return getRow(page, itemName, type).getByTestId('plan-amount');
}

/** Shows the controls of a closed row of Gather or Items. */
export async function openRow(page: Page, itemName: string) {
  await page
    .getByRole('group', { name: itemName, exact: true })
    .getByRole('button', { expanded: false })
    .click();
}

/** Opens a closed row and taps one of its quick buttons. */
export async function logOnRow(page: Page, itemName: string, label: string) {
  await openRow(page, itemName);
  await tapQuickButton(page, itemName, label);
}
