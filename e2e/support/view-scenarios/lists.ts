import { chooseListAction, tapQuickButton } from '../lists.ts';
import { getButton } from '../worlds.ts';
import { createBuild, pressButton, selectOption, type ScenarioContext } from './steps.ts';

export async function visitListViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Cherry');
  await tapQuickButton(page, 'Stone Bricks', '+64');
  await checkView('List Detail', page.getByTestId('toast'));
  for (const action of [
    'Share what is missing',
    'Multiply or divide',
    'Duplicate',
    'Rename',
    'Delete',
  ]) {
    await chooseListAction(page, action);
    await checkSheet(page, action);
  }
  await pressButton(page, 'List options');
  await checkSheet(page, 'List options');
  // A table always shows its filters, and sorts by its header.
  if (await page.getByRole('table').isHidden()) {
    await pressButton(page, 'Filter and sort');
    await pressButton(page, 'List order');
    await checkSheet(page, 'Sort by');
  }
  await page.getByRole('checkbox', { name: 'By family' }).click();
  await checkView('filters and groups', page.getByText('Other · 5 lines'));
  await chooseListAction(page, 'Select lines');
  await getButton(page, 'All').click();
  await checkView('selected lines', page.getByText('5 selected'));
  await getButton(page, 'Move').click();
  await checkSheet(page, 'Move to another list');
  await pressButton(page, 'Stop selecting');
  await chooseListAction(page, 'Swap wood');
  await page.getByRole('radio', { name: 'Oak', exact: true }).first().click();
  await selectOption(page, 'Spruce');
  await checkView('family swap', getButton(page, 'Replace 1 line'));
}
