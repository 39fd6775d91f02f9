import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import { chooseLineAction, createListWithItems, tapQuickButton } from './support/lists.ts';
import { getRow, getRowAmount, logOnRow, openRow, openView } from './support/plan.ts';
import { shareWithFriend } from './support/sharing.ts';
import { createWorld, getButton, goBack, openSampleVillage } from './support/worlds.ts';

/** The texts of the rows that are wholly in view, from top to bottom. */
function readVisibleRows(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .map((element) => ({ element, box: element.getBoundingClientRect() }))
      .filter(({ element, box }) =>
        [box.top + 2, box.bottom - 2].every((y) =>
          element.contains(document.elementFromPoint(box.left + box.width / 2, y)),
        ),
      )
      .sort((left, right) => left.box.top - right.box.top)
      .map(({ element }) => element.textContent),
  );
}

async function countVisibleRows(page: Page, testId: string) {
  return (await readVisibleRows(page.getByTestId(testId))).length;
}

test.describe('with two lists that need sand', () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await importList(page, '80 sand\n70 glass\n64 netherrack', 'Harbour');
    await goBack(page);
    await importList(page, '3000 glass', 'Greenhouse');
    await goBack(page);
    await getButton(page, 'Gather').click();
  });

  test('a Gather row is split by list', async ({ page }) => {
    await logOnRow(page, 'Sand', '+64');

    await expect(getRowAmount(page, 'Sand')).toHaveText('3,086');
    await expect(getRow(page, 'Sand')).toContainText('Harbour: 86 · Greenhouse: 3,000');
  });

  test('an unticked list leaves the plan, and the row says that it needs the item', async ({
    page,
  }) => {
    await getButton(page, '2 lists').click();
    await page.getByRole('checkbox', { name: 'Greenhouse' }).click();
    await getButton(page, 'Close').click();
    await openRow(page, 'Sand');

    await expect(getRowAmount(page, 'Sand')).toHaveText('150');
    await expect(getRow(page, 'Sand')).toContainText('Other lists need it too. Greenhouse: 3,000');
  });

  test('an entry in Items fills the lines in the order of their lists', async ({ page }) => {
    await openView(page, 'Items');
    await logOnRow(page, 'Glass', '+64');
    await tapQuickButton(page, 'Glass', '+16');

    await expect(page.getByText('Greenhouse: 2,990', { exact: true })).toBeVisible();
  });

  test("an item's page counts Storage", async ({ page }) => {
    await logOnRow(page, 'Sand', '+1 sb');
    await getButton(page, 'More about Sand').click();
    await getButton(page, 'Recipes and uses').click();

    await expect(page.getByTestId('item-world-totals')).toContainText(
      '1,728 held1,422to gatherStorage1,648',
    );
  });

  test("a friend's trip is no longer unclaimed", async ({ page, openDevice }) => {
    const { friend } = await shareWithFriend(page, openDevice);
    await getButton(friend, 'Claim trip, The Nether').click();
    await friend.getByRole('button', { name: /^I’ll get/ }).click();
    await getRow(page, 'Netherrack')
      .getByRole('img', { name: /is on it/ })
      .waitFor();

    await page.getByRole('checkbox', { name: 'Unclaimed' }).click();

    await expect(getRow(page, 'Sand')).toBeInViewport();
    await expect(getRow(page, 'Netherrack')).not.toBeInViewport();
  });
});

test('Items shows who has claimed a line', async ({ page, openDevice }) => {
  await createListWithItems(page, { Glass: 100 });
  const { friend } = await shareWithFriend(page, openDevice);
  await page.goto(page.url().replace(/\/lists\/.*/, '/totals'));

  await chooseLineAction(friend, 'Glass', 'I’ll get this');

  await expect(page.getByTestId('item-total').getByRole('img', { name: /is on it/ })).toBeVisible();
});

test.describe('with a list of chests', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await importList(page, '8 chest');
    await openView(page, 'Gather');
  });

  test('"Any log" takes the wood that the player brought', async ({ page }) => {
    await openRow(page, 'Any log');
    await getButton(page, 'I brought another kind').click();
    await page.getByRole('radio', { name: 'Birch Log' }).click();
    await page.getByRole('dialog').getByRole('textbox').fill('6');
    await getButton(page, 'Save').click();

    await expect(page.getByText('+6 Birch Log').first()).toBeVisible();
    await expect(getRowAmount(page, 'Any log')).toHaveText('10');
  });

  test('Copy for chat copies the row by its name on screen', async ({ page }) => {
    await getButton(page, 'Copy for chat').click();
    await getButton(page, 'Copy').click();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toContain('- Any log: 16');
  });

  test('finishing a step does not move the next one', async ({ page }) => {
    await openView(page, 'Craft');
    await getButton(page, 'Mark done, Chest').hover();
    const expectedBox = await getRow(page, 'Chest', 'step').boundingBox();

    await tapQuickButton(page, 'Oak Planks', 'Mark done');

    await expect(getRow(page, 'Oak Planks', 'step')).toContainText('Done');
    await getButton(page, 'Log 8, Chest').hover();
    expect((await getRow(page, 'Chest', 'step').boundingBox()).y).toBeCloseTo(expectedBox.y, 0);
  });
});

test('a phone shows at least eight materials', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openSampleVillage(page);
  await getButton(page, 'Gather').click();

  await expect.poll(() => countVisibleRows(page, 'plan-material')).toBeGreaterThanOrEqual(8);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false });

  test.beforeEach(async ({ page }) => {
    await openSampleVillage(page);
    await page.goto(`${page.url()}/totals`);
  });

  test('Items shows at least 20 rows', async ({ page }) => {
    await expect.poll(() => countVisibleRows(page, 'item-total')).toBeGreaterThanOrEqual(20);
  });

  test('Gather shows at least 20 rows', async ({ page }) => {
    await goBack(page);
    await importList(page, '9 granite\n9 diorite\n9 netherrack\n9 cactus');
    await goBack(page);
    await getButton(page, 'Gather').click();

    await expect.poll(() => countVisibleRows(page, 'plan-material')).toBeGreaterThanOrEqual(20);
  });

  test("Items shows a line's note", async ({ page }) => {
    const row = page.getByTestId('item-total').filter({ hasText: /^White Wool/ });
    await expect(row.getByRole('cell', { name: /sails/i })).toBeVisible();
  });

  test('a large amount is logged by the shulker box', async ({ page }) => {
    await tapQuickButton(page, 'White Concrete', '+1 sb');
    const row = page.getByTestId('item-total').filter({ hasText: /^White Concrete/ });
    await expect(row.getByTestId('plan-amount')).toHaveText('300');
  });

  test('the keyboard logs an amount in Gather', async ({ page }) => {
    await openView(page, 'Gather');
    await page.getByRole('table', { name: 'Gather' }).waitFor();

    await page.keyboard.type('/tuff\n');
    await page.getByRole('textbox', { name: 'Amount of Tuff collected' }).waitFor();
    await page.keyboard.type('3st+12\n');

    await expect(page.getByText('+204 Tuff').first()).toBeVisible();
  });

  test('a row that is sorted by what is left stays when it is finished', async ({ page }) => {
    await openView(page, 'Gather');
    await getButton(page, 'Left').click();
    const rows = page.getByTestId('plan-material');
    const findRowIndex = async () =>
      (await readVisibleRows(rows)).findIndex((text) => text.startsWith('Tuff'));
    await expect.poll(findRowIndex).not.toBe(-1);
    const expectedIndex = await findRowIndex();

    await tapQuickButton(page, 'Tuff', 'Mark done');

    await expect(rows.filter({ hasText: /^Tuff/ }).getByTestId('plan-amount')).toHaveText('0');
    expect(await findRowIndex()).toBe(expectedIndex);
  });
});
