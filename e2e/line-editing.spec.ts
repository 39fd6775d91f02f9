import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import {
  chooseLineAction,
  chooseListAction,
  fillStorage,
  getAmount,
  readLineNames,
  tapQuickButton,
} from './support/lists.ts';
import { createList, createWorld, getButton, goBack } from './support/worlds.ts';

test.describe('two selected lines', () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await createList(page, 'Harbour');
    await goBack(page);
    await importList(page, '70 sand\n5 dirt\n9 tuff');
    await tapQuickButton(page, 'Sand', '+16');
    await chooseLineAction(page, 'Sand', 'Select lines');
    await page.getByRole('checkbox', { name: 'Tuff' }).click();
  });

  test('are marked done', async ({ page }) => {
    await getButton(page, 'Mark done').click();
    await expect(page.getByText('2 of 3 lines done')).toBeAttached();
  });

  test('are deleted as one change', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await expect.poll(() => readLineNames(page)).toEqual(['Dirt']);
    await getButton(page, 'Undo').click();
    await expect.poll(() => readLineNames(page)).toEqual(['Sand', 'Dirt', 'Tuff']);
  });

  test('move to another list with their progress', async ({ page }) => {
    await getButton(page, 'Move').click();
    await getButton(page, 'Harbour').click();
    await expect(page.getByTestId('toast')).toContainText('2 lines moved to Harbour');
    await goBack(page);
    await page.getByRole('button', { name: /^Harbour/ }).click();
    await expect(getAmount(page, 'Sand')).toHaveText('16/70');
  });
});

test('Duplicate asks before it discards a typed name', async ({ page }) => {
  await createWorld(page);
  await createList(page);
  await chooseListAction(page, 'Duplicate');
  await page.getByRole('textbox', { name: 'List name' }).fill('Second hall');
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

test('Move says that a finished task stayed', async ({ page }) => {
  await createWorld(page);
  await createList(page, 'Harbour', 'Tasks');
  await goBack(page);
  await createList(page, 'Groundwork', 'Tasks');
  for (const title of ['Dig', 'Pave']) {
    await getButton(page, 'Add task').click();
    await page.getByRole('textbox', { name: 'Task' }).fill(title);
    await getButton(page, 'Save').click();
  }
  await page.getByRole('checkbox', { name: 'Dig' }).click();
  await chooseListAction(page, 'Select lines');
  await getButton(page, 'All').click();
  await getButton(page, 'Move').click();
  await getButton(page, 'Harbour').click();

  await expect(page.getByTestId('toast')).toContainText('1 finished task stayed');
});

test.describe('with items in Storage', () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await fillStorage(page, '30 sand\n16 stone');
    await importList(page, '70 sand\n64 stone bricks');
  });

  test('Take moves them to a line', async ({ page }) => {
    await chooseLineAction(page, 'Sand', 'Take 30 from Storage');
    await expect(getAmount(page, 'Sand')).toHaveText('30/70');
  });

  test('Mark done says how many it took', async ({ page }) => {
    await tapQuickButton(page, 'Sand', 'Mark done');
    await expect(page.getByTestId('toast')).toContainText(
      'Sand marked done: +70 · 30 from Storage',
    );
  });

  test('kept inputs are there for the next entry', async ({ page }) => {
    await tapQuickButton(page, 'Stone Bricks', '+16');
    await getButton(page, 'Keep inputs').click();
    await expect(page.getByTestId('toast')).toContainText('inputs kept');
    await tapQuickButton(page, 'Stone Bricks', '+16');
    await expect(page.getByTestId('toast')).toContainText('Used 16 Stone');
    await expect(getAmount(page, 'Stone Bricks')).toHaveText('32/64');
  });
});

test('a task moves to the top', async ({ page }) => {
  await createWorld(page);
  await createList(page, 'Weekend', 'Tasks');
  await getButton(page, 'Add task').click();
  const field = page.getByRole('textbox', { name: 'Task' });
  for (const title of ['Dig', 'Light', 'Pave']) {
    await field.fill(title);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
  await getButton(page, 'Done').click();
  await chooseLineAction(page, 'Pave', 'Move to top');
  await expect.poll(() => readLineNames(page)).toEqual(['Pave', 'Dig', 'Light']);
});

test('Duplicate shortens a long name to fit', async ({ page }) => {
  await createWorld(page);
  await createList(page, 'The Grand Central Overworld Rail Station');
  await chooseListAction(page, 'Duplicate');
  await expect(page.getByRole('textbox', { name: 'List name' })).toHaveValue(
    'The Grand Central Overworld Rail S… copy',
  );
});
