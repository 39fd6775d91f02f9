import { expect, type Page } from '@playwright/test';
import { openStorage, pasteIntoStorage } from './storage.ts';
import { createList, createWorld, getButton, goBack } from './worlds.ts';

/** A material line or a task, by its name. */
export function getLine(page: Page, name: string) {
  const tableRow = page
    .getByRole('row')
    .and(page.getByTestId('material-line'))
    .filter({ has: getButton(page, `Options for ${name}`) });
  return page.getByRole('group', { name, exact: true }).or(tableRow);
}

/** Recycled rows are in no particular order in the document, so this sorts them by position. */
export function readLineNames(page: Page) {
  return page
    .getByTestId(/^(material|task)-line$/)
    .getByRole('button', { name: 'Options for' })
    .evaluateAll((buttons) =>
      buttons
        .map((button) => ({
          label: button.ariaLabel ?? '',
          top: button.getBoundingClientRect().top,
        }))
        .filter(({ top }) => top > 0)
        .sort((left, right) => left.top - right.top)
        .map(({ label }) => label.replace('Options for ', '')),
    );
}

export function getAmount(page: Page, itemName: string) {
  return getLine(page, itemName).getByTestId('line-amount');
}

/** In List Detail, adds items by their exact names: `{ 'Nether Quartz': 72 }`. */
export async function requestItems(page: Page, quantities: Record<string, number | string>) {
  await getButton(page, 'Quick Request').click();
  for (const [itemName, quantity] of Object.entries(quantities)) {
    await pickItem(page, itemName);
    await page
      .getByRole('textbox', { name: `Quantity of ${itemName}`, exact: true })
      .fill(String(quantity));
  }
  await page.getByRole('button', { name: /^Add \d+ items?$/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickItem(page: Page, itemName: string) {
  await page.getByRole('searchbox', { name: 'Search items' }).fill(itemName);
  await page.getByTestId('item-choice').getByText(itemName, { exact: true }).first().click();
}

/** Creates a world and a materials list with these lines, and stays on List Detail. */
export async function createListWithItems(page: Page, quantities: Record<string, number>) {
  await createWorld(page);
  await createList(page);
  await requestItems(page, quantities);
}

/** From World Home, enters `text` as what Storage holds, and returns there. */
export async function fillStorage(page: Page, text: string) {
  await openStorage(page);
  await pasteIntoStorage(page, text);
  await goBack(page);
}

/** Taps "+1", "+16", "+64" or "Mark done". */
export async function tapQuickButton(page: Page, itemName: string, label: string) {
  await getButton(page, `${label}, ${itemName}`).click();
}

export async function enterAmount(
  page: Page,
  itemName: string,
  mode: 'Collected' | 'Total held' | 'Missing',
  text: string,
) {
  await getAmount(page, itemName).click();
  await page.getByRole('radio', { name: mode }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(text);
  await getButton(page, 'Save').click();
}

export async function chooseLineAction(page: Page, lineName: string, action: string) {
  await getLine(page, lineName).getByRole('button', { name: 'Options for' }).click();
  await getButton(page, action).click();
}

export async function chooseListAction(page: Page, action: string) {
  await getButton(page, 'List options').click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
