import { tapQuickButton } from '../lists.ts';
import { chooseTheme, getButton, goBack, openTab } from '../worlds.ts';
import { createBuild, LIST_NAME, pressButton, type ScenarioContext } from './steps.ts';

export async function visitWorldViews({ page, checkView, checkSheet }: ScenarioContext) {
  await page.goto('/');
  await checkView('no worlds', page.getByText('Plan your first world'));
  await pressButton(page, 'New world');
  await chooseTheme(page, 'Swamp');
  await getButton(page, 'Save').click();
  await checkView('world editor', page.getByText('Enter a name.'));
  await pressButton(page, 'Close');
  await checkSheet(page, 'Discard your changes?');

  await createBuild(page, 'Nether');
  await tapQuickButton(page, 'Stone Bricks', '+64');
  await tapQuickButton(page, 'Oak Planks', 'Mark done');
  await goBack(page);
  await checkView('World Home', page.getByText('% gathered'));
  await pressButton(page, 'New list');
  await checkSheet(page, 'New list');
  await pressButton(page, /^Activity/);
  await checkView('Activity', page.getByTestId('activity-row'));
  await goBack(page);
  await pressButton(page, 'Catalog');
  await checkView("world's catalog", page.getByTestId('item-row'));
  await goBack(page);
  await pressButton(page, `Options for ${LIST_NAME}`);
  await checkSheet(page, LIST_NAME);
  await pressButton(page, 'World settings');
  await checkView('World Settings', page.getByText('Danger zone'));
  await pressButton(page, 'Delete world');
  await checkSheet(page, 'Delete');
  await openTab(page, 'Worlds');
  await checkView('World List', page.getByTestId('world-card'));
  await page.goto('/worlds/missing');
  await checkView('missing world', getButton(page, 'See your worlds'));
}
