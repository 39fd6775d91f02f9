import { chooseListAction, tapQuickButton } from '../lists.ts';
import { getButton } from '../worlds.ts';
import { createBuild, pressButton, selectOption, type ScenarioContext } from './steps.ts';

export async function visitListViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Cherry');
  await tapQuickButton(page, 'Stone Bricks', '+64');
  await checkView('List Detail', page.getByTestId('toast'));
  for (const action of [
    'Share what is missing',
    'Multiply targets',
    'Duplicate',
    'Rename',
    'Delete',
  ]) {
    await chooseListAction(page, action);
    await checkSheet(page, action);
  }
  await pressButton(page, 'List options');
  await page.getByRole('switch', { name: 'Compact rows' }).click();
  await checkSheet(page, 'List options');
  await pressButton(page, 'Filter and sort');
  await checkView('filters and compact rows', page.getByRole('searchbox'));
  await pressButton(page, 'List order');
  await checkSheet(page, 'Sort by');
  await chooseListAction(page, 'Swap wood');
  await page.getByRole('radio', { name: 'Oak', exact: true }).first().click();
  await selectOption(page, 'Spruce');
  await checkView('family swap', getButton(page, 'Replace 1 line'));
}
