import { expect, test } from './support/fixtures.ts';
import {
  chooseLineAction,
  chooseListAction,
  createListWithItems,
  getAmount,
  getLine,
  pickItem,
  readLineNames,
  requestItems,
  tapQuickButton,
} from './support/lists.ts';
import { createList, createWorld, getButton } from './support/worlds.ts';

async function saveText(page, label, text) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await getButton(page, 'Save').click();
}

test('acceptance 2: Quick Request adds 72 quartz and 3 mechanisms', async ({ page }) => {
  await createWorld(page, 'Survival', { packs: ['Create'] });
  await createList(page);
  await getButton(page, 'Quick Request').click();
  for (const [query, itemName, quantity] of [
    ['quartz', 'Nether Quartz', '72'],
    ['mechanism', 'Precision Mechanism', '3'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(
      page.getByTestId('item-choice').getByText(itemName, { exact: true }),
    ).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: `Quantity of ${itemName}` })).toBeFocused();
    await page.keyboard.type(quantity);
  }
  await getButton(page, 'Add 2 items').click();
  await expect(getAmount(page, 'Nether Quartz')).toHaveText('0/72');
  await expect(getAmount(page, 'Precision Mechanism')).toHaveText('0/3');
});

test("Quick Request offers only the world's packs", async ({ page }) => {
  await createWorld(page);
  await createList(page);
  await getButton(page, 'Quick Request').click();
  await page.getByRole('searchbox').fill('cogwheel');
  await expect(page.getByText('No items match')).toBeVisible();
});

test('Quick Request refuses a fractional quantity inline', async ({ page }) => {
  await createWorld(page);
  await createList(page);
  await getButton(page, 'Quick Request').click();
  await pickItem(page, 'Glass');
  await page.getByRole('textbox', { name: 'Quantity of Glass' }).fill('1.5');
  await getButton(page, 'Add 1 item').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('whole number');
});

test('requesting an item again raises its target', async ({ page }) => {
  await createListWithItems(page, { Glass: 10 });
  await requestItems(page, { Glass: '1,000' });
  await expect(getAmount(page, 'Glass')).toHaveText('0/1,010');
});

test('a name that is not in the catalog becomes a custom item', async ({ page }) => {
  await createWorld(page);
  await createList(page);
  await getButton(page, 'Quick Request').click();
  await page.getByRole('searchbox').fill('<b>Flux</b> Plug');
  await page.getByRole('button', { name: 'as a custom item' }).click();
  await getButton(page, 'Add 1 item').click();
  await expect(getLine(page, '<b>Flux</b> Plug')).toContainText('Custom item');
});

test('a swipe deletes a line, and Undo restores it with its progress', async ({ page }) => {
  await createListWithItems(page, { Glass: 100, Stone: 5 });
  await tapQuickButton(page, 'Glass', '+16');
  const { x, y } = await getButton(page, 'Mark done, Glass').boundingBox();
  await page.mouse.move(x + 40, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByTestId('toast')).toContainText('Glass deleted');
  await expect(getLine(page, 'Glass')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getAmount(page, 'Glass')).toHaveText('16/100');
});

test('a long press edits the target', async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await getButton(page, 'Options for Glass').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Edit target' })).toBeVisible();
  await page.mouse.up();
  await saveText(page, 'Target', '250');
  await expect(getAmount(page, 'Glass')).toHaveText('0/250');
});

test("a ticked task counts toward its project's progress", async ({ page }) => {
  await createWorld(page);
  await createList(page, 'Town hall', 'Project');
  await requestItems(page, { Lantern: 3 });
  await getButton(page, 'Add task').click();
  await saveText(page, 'Task', 'Light the mine');
  await page.getByRole('checkbox', { name: 'Light the mine' }).click();
  await expect(page.getByText('25% · 1 of 2 lines done')).toBeVisible();
});

test('Enter saves a task and clears the field for the next one', async ({ page }) => {
  await createWorld(page);
  await createList(page, 'Weekend', 'Tasks');
  await getButton(page, 'Add task').click();
  const field = page.getByRole('textbox', { name: 'Task' });
  for (const title of ['Dig the moat', 'Light the mine']) {
    await expect(field).toBeFocused();
    await page.keyboard.type(`${title}\n`, { delay: 10 });
    await expect(field).toHaveValue('');
  }
  await getButton(page, 'Done').click();
  await expect(page.getByText('0 of 2 tasks done')).toBeVisible();
});

test('a deleted task can be restored', async ({ page }) => {
  await createWorld(page);
  await createList(page, 'Weekend', 'Tasks');
  await getButton(page, 'Add task').click();
  await saveText(page, 'Task', 'Dig');
  await chooseLineAction(page, 'Dig', 'Delete');
  await expect(getLine(page, 'Dig')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getLine(page, 'Dig')).toBeVisible();
});

test('a line shows its note', async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await chooseLineAction(page, 'Glass', 'Add note');
  await saveText(page, 'Note', 'Top chest');
  await expect(getLine(page, 'Glass')).toContainText('Top chest');
});

test('rows sorted by most remaining stay in position while logging', async ({ page }) => {
  await createListWithItems(page, { Stone: 50, Glass: 70 });
  await getButton(page, 'Filter and sort').click();
  await getButton(page, 'List order').click();
  await page.getByRole('radio', { name: 'Most remaining' }).click();
  await tapQuickButton(page, 'Glass', '+64');
  await expect(getAmount(page, 'Glass')).toHaveText('64/70');
  expect(await readLineNames(page)).toEqual(['Glass', 'Stone']);
});

test('a remembered filter shows its chip after a reload', async ({ page }) => {
  await createListWithItems(page, { Glass: 70, Stone: 5 });
  await tapQuickButton(page, 'Stone', 'Mark done');
  await getButton(page, 'Filter and sort').click();
  const chip = page.getByRole('checkbox', { name: 'Hide complete' });
  await chip.click();
  await expect(chip).toBeChecked();
  await page.reload();
  await expect(chip).toBeChecked();
  await expect.poll(() => readLineNames(page)).toEqual(['Glass']);
});

test('Keep screen awake takes a wake lock', async ({ page }) => {
  await createListWithItems(page, { Glass: 70 });
  const requests = await page.evaluateHandle(() => {
    const lockTypes = [];
    navigator.wakeLock.request = async (lockType) => lockTypes.push(lockType);
    return lockTypes;
  });
  await getButton(page, 'List options').click();
  await page.getByRole('switch', { name: 'Keep screen awake' }).click();
  await expect.poll(() => requests.jsonValue()).toEqual(['screen']);
});

test('replacing an item warns that progress does not carry over', async ({ page }) => {
  await createListWithItems(page, { Glass: 70 });
  await tapQuickButton(page, 'Glass', '+16');
  await chooseLineAction(page, 'Glass', 'Replace item');
  await pickItem(page, 'Tinted Glass');
  await expect(page.getByText('The 16 already collected do not carry over')).toBeVisible();
  await getButton(page, 'Replace 1 line').click();
  await expect(getAmount(page, 'Tinted Glass')).toHaveText('0/70');
});

test('swapping oak for spruce merges lines and leaves dark oak', async ({ page }) => {
  await createListWithItems(page, {
    'Oak Planks': 30,
    'Oak Stairs': 8,
    'Spruce Planks': 5,
    'Dark Oak Log': 2,
  });
  await chooseListAction(page, 'Swap wood');
  await page.getByRole('radio', { name: 'Spruce' }).last().click();
  await getButton(page, 'Replace 2 lines').click();
  await expect(getAmount(page, 'Spruce Planks')).toHaveText('0/35');
  await expect
    .poll(() => readLineNames(page))
    .toEqual(['Spruce Stairs', 'Spruce Planks', 'Dark Oak Log']);
});

test('a scaled duplicate starts with nothing collected', async ({ page }) => {
  await createListWithItems(page, { Glass: 70 });
  await tapQuickButton(page, 'Glass', '+16');
  await chooseListAction(page, 'Duplicate');
  await page.getByRole('textbox', { name: 'How many' }).fill('3');
  await getButton(page, 'Duplicate').click();
  await expect(page.getByRole('heading', { name: 'Town hall copy' })).toBeVisible();
  await expect(getAmount(page, 'Glass')).toHaveText('0/210');
});

test('multiplying targets keeps progress', async ({ page }) => {
  await createListWithItems(page, { Glass: 70 });
  await tapQuickButton(page, 'Glass', '+16');
  await chooseListAction(page, 'Multiply or divide');
  await saveText(page, 'How many', '3');
  await expect(getAmount(page, 'Glass')).toHaveText('16/210');
});

test('dividing targets rounds up', async ({ page }) => {
  await createListWithItems(page, { Glass: 70 });
  await chooseListAction(page, 'Multiply or divide');
  await page.getByRole('radio', { name: 'Divide' }).click();
  await saveText(page, 'Divide by', '3');
  await expect(getAmount(page, 'Glass')).toHaveText('0/24');
});
