import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import {
  chooseLineAction,
  createListWithItems,
  getAmount,
  requestItems,
  tapQuickButton,
} from './support/lists.ts';
import { getRow, getRowAmount, logOnRow, openRow, openView } from './support/plan.ts';
import { setOffline, shareWithFriend } from './support/sharing.ts';
import { createList, createWorld, getButton } from './support/worlds.ts';

const BRICKS = 'Stone Bricks';
const COBBLESTONE = 'Cobblestone';

async function submitAmountSheet(page: Page, mode: string, amount: number) {
  await page.getByRole('radio', { name: mode }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(String(amount));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseOption(page: Page, itemName: string, option: RegExp) {
  await getButton(page, `How to get ${itemName}`).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('with 1,184 stone bricks', () => {
  test.beforeEach(async ({ page }) => {
    await createListWithItems(page, { [BRICKS]: 1184 });
    await openView(page, 'Gather');
  });

  test('Gather shows the raw material in stacks, its purpose and its fuel', async ({ page }) => {
    await expect(getRowAmount(page, COBBLESTONE)).toHaveText('1,184');
    await expect(getRow(page, COBBLESTONE)).toContainText('18 st 32');
    await openRow(page, COBBLESTONE);
    await expect(getRow(page, COBBLESTONE)).toContainText('For Stone Bricks');
    await expect(getRowAmount(page, 'Coal', 'fuel')).toHaveText('148');
  });

  test('Gather and Storage survive a restart', async ({ page }) => {
    await logOnRow(page, COBBLESTONE, '+64');
    await expect(getRowAmount(page, COBBLESTONE)).toHaveText('1,120');

    await page.reload();

    await expect(getRowAmount(page, COBBLESTONE)).toHaveText('1,120');
  });

  test('500 cobblestone and then 500 bricks leave 684 cobblestone', async ({ page }) => {
    await openRow(page, COBBLESTONE);
    await page.getByRole('button', { name: 'enter an amount of Cobblestone' }).click();
    await submitAmountSheet(page, 'Collected', 500);
    await openView(page, 'List');
    // After a restart, the entry itself has to load the recipes.
    await page.reload();
    await getAmount(page, BRICKS).click();
    await submitAmountSheet(page, 'Collected', 500);
    await openView(page, 'Gather');

    await expect(getRowAmount(page, COBBLESTONE)).toHaveText('684');
  });

  test('each of 20 simultaneous taps sees the Storage that the one before left', async ({
    page,
  }) => {
    await logOnRow(page, COBBLESTONE, '+64');
    await openView(page, 'List');
    await getButton(page, `+1, ${BRICKS}`).evaluate((button: HTMLElement) => {
      for (let index = 0; index < 20; index++) button.click();
    });
    await expect(getAmount(page, BRICKS)).toHaveText('20/1,184');
    await openView(page, 'Craft');

    await expect(getRow(page, 'Stone', 'step')).toContainText('44/1,164');
  });

  test('logging the ready runs of a step makes the next step ready, until it is undone', async ({
    page,
  }) => {
    await logOnRow(page, COBBLESTONE, '+64');
    await logOnRow(page, 'Coal', '+16');
    await openView(page, 'Craft');

    await getButton(page, 'Log 64, Stone').click();
    await expect(getRow(page, BRICKS, 'step')).toContainText('16 runs ready');

    await getButton(page, 'Undo').click();
    await expect(getRow(page, BRICKS, 'step')).toContainText('Not ready');
    await expect(getRow(page, 'Stone', 'step')).toContainText('64 runs ready');
  });

  test('two friends gather for one plan', async ({ page, openDevice }) => {
    const { friend } = await shareWithFriend(page, openDevice);
    await expect(getRowAmount(friend, COBBLESTONE)).toHaveText('1,184');
    await setOffline(friend, true);

    await logOnRow(page, COBBLESTONE, '+64');
    await logOnRow(friend, COBBLESTONE, '+16');
    await setOffline(friend, false);
    await expect(getRowAmount(page, COBBLESTONE)).toHaveText('1,104');
    await expect(getRowAmount(friend, COBBLESTONE)).toHaveText('1,104');

    await openView(friend, 'List');
    await tapQuickButton(friend, BRICKS, '+64');
    await openView(page, 'Craft');
    await expect(getRow(page, 'Stone', 'step')).toContainText('16/1,120');
  });

  test("a friend's choice changes the plan", async ({ page, openDevice }) => {
    const { friend } = await shareWithFriend(page, openDevice);
    await openView(friend, 'Craft');

    await chooseOption(friend, 'Stone', /I will gather this/);

    await expect(getRowAmount(page, 'Stone')).toHaveText('1,184');
  });
});

test('3 shafts added one at a time take one run from 2 andesite alloy', async ({ page }) => {
  await createWorld(page, 'Survival', { packs: ['Create'] });
  await createList(page);
  for (let index = 0; index < 3; index++) await requestItems(page, { Shaft: 1 });
  await openView(page, 'Craft');

  await getButton(page, 'Filter and sort').click();
  await page.getByRole('searchbox').fill('shaft');

  await expect(getRow(page, 'Shaft', 'step')).toContainText('1 run');
  await expect(getRow(page, 'Shaft', 'step').getByTestId('step-resource')).toHaveText(
    'Andesite Alloy0/2',
  );
});

test('no row moves when logging finishes the one above it', async ({ page }) => {
  await createListWithItems(page, { 'Spruce Log': 82, Chest: 1, Glass: 20 });
  await openView(page, 'Gather');
  await expect(getRowAmount(page, 'Spruce Log')).toHaveText('84');
  await openRow(page, 'Spruce Log');
  await getRow(page, 'Sand').hover();
  const expectedBox = await getRow(page, 'Sand').boundingBox();

  await tapQuickButton(page, 'Spruce Log', 'Mark done');

  await expect(getRow(page, 'Spruce Log')).toContainText('84/84');
  expect(await getRow(page, 'Sand').boundingBox()).toEqual(expectedBox);
});

test('what a marked line leaves over for another line is a Take row', async ({ page }) => {
  await createListWithItems(page, { 'Oak Planks': 2, Stick: 4 });
  await openView(page, 'Gather');
  await logOnRow(page, 'Oak Log', 'Mark done');
  await openView(page, 'List');
  await tapQuickButton(page, 'Stick', 'Mark done');
  await openView(page, 'Craft');

  await getButton(page, 'Take 2, Oak Planks').click();

  await expect(page.getByText(/100%/).last()).toBeVisible();
});

test('deleting a goal leaves nothing stale', async ({ page }) => {
  await createListWithItems(page, { Chest: 1, Glass: 20 });
  await openView(page, 'Gather');
  await expect(getRow(page, 'Sand')).toBeVisible();
  await openView(page, 'List');

  await chooseLineAction(page, 'Glass', 'Delete');
  await openView(page, 'Gather');

  await expect(page.getByTestId('plan-material')).toHaveText([/Any log/]);
});

test('a chosen wood replaces "Any log"', async ({ page }) => {
  await createListWithItems(page, { Chest: 1 });
  await openView(page, 'Gather');

  await openRow(page, 'Any log');
  await getButton(page, 'More about Any log').click();
  await getButton(page, 'How to get it').click();
  await page.getByRole('button', { name: /^Wood/ }).click();
  await page.getByRole('radio', { name: 'Birch Planks' }).click();

  await expect(getRowAmount(page, 'Birch Log')).toHaveText('2');
  await expect(getRow(page, 'Any log')).not.toBeInViewport();
});

test('iron ingots chosen from iron blocks leave iron blocks to gather', async ({ page }) => {
  await createListWithItems(page, { 'Iron Ingot': 10 });
  await openView(page, 'Craft');

  await chooseOption(page, 'Iron Ingot', /^Block of Iron/);
  await openView(page, 'Gather');

  await expect(getRowAmount(page, 'Block of Iron')).toHaveText('2');
});

test('the stonecutter switch saves cobblestone on stairs', async ({ page }) => {
  await createListWithItems(page, { 'Cobblestone Stairs': 40 });
  await openView(page, 'Gather');
  await expect(getRowAmount(page, COBBLESTONE)).toHaveText('60');

  await getButton(page, 'How we play').click();
  await page.getByRole('switch', { name: 'Prefer the stonecutter' }).click();

  await expect(getRowAmount(page, COBBLESTONE)).toHaveText('40');
});

test('a row of raw iron offers an iron farm', async ({ page }) => {
  await createListWithItems(page, { Hopper: 200 });
  await openView(page, 'Gather');
  await openRow(page, 'Raw Iron');

  await page.getByRole('button', { name: 'We have a farm for Iron Ingot' }).click();

  await expect(getRowAmount(page, 'Iron Ingot')).toHaveText('1,000');
  await expect(getRow(page, 'Iron Ingot')).toContainText('From your farm');
});

test('Ready now leaves out smelting that has no fuel', async ({ page }) => {
  await createListWithItems(page, { Glass: 16, Chest: 1 });
  await openView(page, 'Gather');
  await logOnRow(page, 'Sand', '+16');
  await logOnRow(page, 'Any log', '+1');
  await openView(page, 'Craft');

  await page.getByRole('checkbox', { name: 'Ready now' }).click();

  await expect(page.getByTestId('plan-step')).toHaveText([/^Oak Planks/]);
});

test.describe('with Create', () => {
  test.beforeEach(({ page }) => createWorld(page, 'Survival', { packs: ['Create'] }));

  test('a missing station is added to the list with its count', async ({ page }) => {
    await importList(page, '2 crushing wheel');
    await openView(page, 'Craft');
    await page.getByRole('button', { name: /^Stations/ }).click();

    await getButton(page, 'Add 21 to a list, Mechanical Crafter').click();
    await getButton(page, 'Close').click();
    await openView(page, 'List');

    await expect(getAmount(page, 'Mechanical Crafter')).toHaveText('0/21');
  });

  test('a run that yields nothing uses up its input', async ({ page }) => {
    await importList(page, '1 precision mechanism\n1 golden sheet');
    await tapQuickButton(page, 'Golden Sheet', '+16');
    await openView(page, 'Craft');
    await getButton(page, 'Filter and sort').click();
    await page.getByRole('searchbox').fill('precision');

    await tapQuickButton(page, 'Precision Mechanism', '+1');
    await page.getByRole('textbox', { name: 'Runs' }).fill('3');
    await page.getByRole('textbox', { name: 'Precision Mechanism' }).fill('0');
    await getButton(page, 'Save').click();
    await page.getByRole('searchbox').fill('');
    await openView(page, 'List');

    await expect(getAmount(page, 'Precision Mechanism')).toHaveText('0/1');
    await expect(page.getByText('12 extra')).toBeVisible();
  });
});
