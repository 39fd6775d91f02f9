import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import { fillStorage, getAmount, getLine, requestItems } from './support/lists.ts';
import { shareWithFriend } from './support/sharing.ts';
import { getStorageRow, openStorage, pasteIntoStorage } from './support/storage.ts';
import { createWorld, getButton, goBack } from './support/worlds.ts';

const COLORS = ['white', 'red', 'blue', 'lime', 'pink', 'cyan', 'black', 'brown'];

function getSearchField(page) {
  return page.getByRole('searchbox', { name: 'Find or add an item' });
}

async function openFillableList(page) {
  await createWorld(page);
  await importList(page, '80 sand\n10 tuff', 'Smithy');
  await goBack(page);
  await openStorage(page);
  await pasteIntoStorage(page, '100 sand\n10 tuff');
  await goBack(page);
  await page.getByTestId('list-card').click();
  await page.getByText('Storage can fill 2 lines').waitFor();
}

test('pasting a list twice counts it once', async ({ page }) => {
  await createWorld(page);
  await openStorage(page);
  await pasteIntoStorage(page, '2 sb sand');
  await pasteIntoStorage(page, '2 sb sand');
  await expect(getStorageRow(page, 'Sand')).toContainText('3,456');
});

test('Undo is disabled while there is nothing to undo', async ({ page }) => {
  await createWorld(page);
  await openStorage(page);
  await expect(getButton(page, 'Undo last change')).toBeDisabled();
});

test('a custom item is found by its note', async ({ page }) => {
  await createWorld(page);
  await openStorage(page);
  await getSearchField(page).fill('Flux widget');
  await getButton(page, 'Add “Flux widget” as a custom item').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('3 stacks + 12');
  await page.getByRole('textbox', { name: 'Note' }).fill('Attic');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getSearchField(page).fill('attic');
  await expect(getStorageRow(page, 'Flux widget')).toContainText('204');
});

test('Take fills a list without moving its rows', async ({ page }) => {
  await openFillableList(page);
  const expectedBox = await getLine(page, 'Sand').boundingBox();
  await getButton(page, 'Take').click();
  await expect(getAmount(page, 'Sand')).toHaveText('80/80');
  expect(await getLine(page, 'Sand').boundingBox()).toEqual(expectedBox);
});

test('one Undo returns everything that Take moved', async ({ page }) => {
  await openFillableList(page);
  await getButton(page, 'Take').click();
  await expect(getAmount(page, 'Tuff')).toHaveText('10/10');
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Storage can fill 2 lines')).toBeVisible();
});

test.describe('a new line that Storage can fill', () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await fillStorage(page, '10 tuff');
    await importList(page, '80 sand');
    await getLine(page, 'Sand').waitFor();
  });

  test('is offered to the player who requested it', async ({ page }) => {
    await requestItems(page, { Tuff: 10 });
    await expect(page.getByText('Storage can fill 1 line')).toBeVisible();
  });

  test("moves no row on a friend's screen", async ({ page, openDevice }) => {
    const { friend } = await shareWithFriend(page, openDevice);
    await requestItems(page, { Tuff: 10 });
    await getButton(friend, '+1, Tuff').click();
    await expect(getAmount(friend, 'Tuff')).toHaveText('1/10');
    await expect(friend.getByTestId('take-bar')).toBeHidden();
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await openStorage(page);
  });

  test('the table shows at least 20 rows', async ({ page }) => {
    const lines = COLORS.map((color) => `5 ${color} wool\n5 ${color} dye\n5 ${color} bed`);
    await pasteIntoStorage(page, lines.join('\n'));
    // The twentieth by name.
    await expect(getStorageRow(page, 'Red Dye')).toBeInViewport({ ratio: 1 });
  });

  test('the keyboard logs to the item of an equal name', async ({ page }) => {
    await pasteIntoStorage(page, '5 chiseled tuff');
    await page.keyboard.type('/tuff\n');
    await expect(page.getByRole('textbox', { name: 'Amount of Tuff collected' })).toBeFocused();
    await page.keyboard.type('3st+12\n');
    await expect(getButton(page, '204, enter an amount of Tuff')).toBeVisible();
  });
});
