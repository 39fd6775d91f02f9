import { expect, type Page } from '@playwright/test';
import { chooseFile, downloadFile } from './files.ts';
import { importList, previewText } from './import-list.ts';
import {
  chooseLineAction,
  chooseListAction,
  getAmount,
  getLine,
  pickItem,
  tapQuickButton,
} from './lists.ts';
import { createPlayerName, readInviteCode, setOffline, signIn } from './sharing.ts';
import type { ViewChecker } from './view-checker.ts';
import { createList, createWorld, getButton, goBack, openTab } from './worlds.ts';

interface ScenarioContext extends ViewChecker {
  page: Page;
  openDevice: () => Promise<Page>;
}

const WORLD_NAME = 'The Grand Central Overworld Rail Station';
const LIST_NAME = 'Platforms and tunnels';
const MATERIALS = '12400 stone bricks\n282 oak planks\n24 precision mechanism\n3 cake\n6 chest';

/** Presses the first button whose name contains `name`. */
async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name }).last().click();
}

async function createBuild(page: Page, theme: string, materials = MATERIALS) {
  await createWorld(page, WORLD_NAME, { theme, packs: ['Create', 'Goety'] });
  await importList(page, materials, LIST_NAME);
}

async function visitWorldViews({ page, checkView, checkSheet }: ScenarioContext) {
  await page.goto('/');
  await checkView('no worlds', page.getByText('Plan your first world'));
  await pressButton(page, 'New world');
  await selectOption(page, 'Swamp');
  await getButton(page, 'Save').click();
  await checkView('world editor', page.getByText('Enter a name.'));
  await pressButton(page, 'Close');
  await checkSheet(page, 'Discard your changes?');

  await createBuild(page, 'Nether');
  await tapQuickButton(page, 'Stone Bricks', '+64');
  await tapQuickButton(page, 'Oak Planks', 'Mark done');
  await goBack(page);
  await checkView('World Home', page.getByText('Oak Planks complete'));
  await pressButton(page, 'New list');
  await checkSheet(page, 'New list');
  await pressButton(page, /^Activity/);
  await checkView('Activity', page.getByTestId('activity-row'));
  await goBack(page);
  await pressButton(page, 'World totals');
  await checkView('item totals', page.getByTestId('item-total'));
  await selectOption(page, 'Contributions');
  await checkView('contributions', page.getByText('346 items'));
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

async function visitListViews({ page, checkView, checkSheet }: ScenarioContext) {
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

async function visitLineViews({ page, checkView, checkSheet }: ScenarioContext) {
  const itemName = 'Polished Blackstone Brick Stairs';
  await createWorld(page, WORLD_NAME, { theme: 'Ocean' });
  await createList(page, LIST_NAME, 'Project');
  await checkView('empty project', page.getByText('An empty project'));
  await pressButton(page, 'Quick Request');
  await checkView('item search', page.getByTestId('item-choice'));
  await pickItem(page, itemName);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1000000');
  await checkView('Quick Request', getButton(page, 'Add 1 item'));
  await pressButton(page, 'Add 1 item');
  await getLine(page, itemName).waitFor();
  await pressButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Task' }).fill('Light the tunnel under the river');
  await checkView('Add task', getButton(page, 'Save'));
  await getButton(page, 'Save').click();

  await chooseLineAction(page, itemName, 'I’ll get this');
  await chooseLineAction(page, itemName, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Top chest, left of the furnaces');
  await checkView('note', getButton(page, 'Save'));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkView('project', getLine(page, itemName).getByText('Top chest'));
  await getAmount(page, itemName).click();
  await checkSheet(page, itemName);
  await pressButton(page, `Options for ${itemName}`);
  await checkSheet(page, itemName);
  await chooseLineAction(page, itemName, 'Edit target');
  await checkSheet(page, 'Edit target');
  await chooseLineAction(page, itemName, 'Replace item');
  await pickItem(page, 'Tinted Glass');
  await checkView('replacement', getButton(page, 'Replace 1 line'));
}

async function visitPlanViews({ page, checkView }: ScenarioContext) {
  await createBuild(page, 'Desert');
  await selectOption(page, 'Gather');
  await checkView('Gather', page.getByTestId('plan-material'));
  await selectOption(page, 'Craft');
  await checkView('Craft', page.getByTestId('plan-step'));
  await pressButton(page, 'Filter and sort');
  await page.getByRole('searchbox').fill('oak planks');
  await pressButton(page, 'How to get Oak Planks');
  await checkView('plan choices', page.getByText('I will gather this'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Oak Planks/ })
    .first()
    .click();
  await checkView('tag members', page.getByRole('radio', { name: 'Birch Planks' }));

  await createBuild(page, 'Desert', '3 stone bricks');
  await selectOption(page, 'Gather');
  await checkView('fuel, stations and leftovers', page.getByTestId('plan-station'));
}

async function visitCatalogViews({ page, checkView, checkSheet }: ScenarioContext) {
  await page.goto('/favorites');
  await checkView('no favorites', page.getByRole('heading', { level: 2 }));
  await openTab(page, 'Catalog');
  await checkView('Catalog', page.getByTestId('item-row'));
  await pressButton(page, 'Ponder guides');
  await checkView('guides', page.getByRole('heading', { name: 'Making power' }));
  await page.goto('/catalog/guides/press?step=4');
  await checkView('guide', page.getByRole('img', { name: 'Picture for step 4' }));
  await pressButton(page, 'Add parts to list');
  await checkSheet(page, 'Add to a list');

  await createBuild(page, 'Taiga');
  await page.goto('/catalog/items/create:precision_mechanism');
  await checkView('sequenced recipe', page.getByText('In this order, 5 times'));
  await page.goto('/catalog/items/minecraft:tipped_arrow');
  await checkView('dynamic recipe', page.getByText('See original requirements'));
  await page.goto('/catalog/items/minecraft:piston');
  await pressButton(page, 'Add Piston to favorites');
  await checkView('shaped recipe', getButton(page, 'Add ingredients to list'));
  await pressButton(page, 'other planks');
  await checkSheet(page, 'Any of these works');
  await pressButton(page, 'Add ingredients to list');
  await checkSheet(page, 'Add ingredients');
  await selectOption(page, 'Used in');
  await checkView('uses', page.getByText('Sticky Piston'));
  await openTab(page, 'Favorites');
  await checkView('Favorites', page.getByTestId('item-row').filter({ hasText: 'Piston' }));
}

async function visitTransferViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Swamp');
  await chooseListAction(page, 'Update from text or file');
  await chooseFile(page, 'barn.litematic', 'x');
  await checkView('import', page.getByText('This is a schematic'));
  await previewText(page, '10 cobblestne\nglass\n80 oak planks\n4 osmium ingot');
  await checkView('import preview', getButton(page, 'Update list'));
  await pressButton(page, 'Fix: 10 cobblestne');
  await checkSheet(page, 'Edit row');
  await pressButton(page, 'Update list');
  await checkSheet(page, 'still need a decision');

  await openTab(page, 'Settings');
  await checkView('Settings', page.getByText('Not signed in'));
  await pressButton(page, 'About');
  await checkView('About', page.getByText('Items and recipes come from'));
  await goBack(page);
  await pressButton(page, 'Back up and restore');
  await checkView('Backup', getButton(page, 'Save a backup'));
  const backup = await downloadFile(page, 'Save a backup');
  await chooseFile(page, backup.name, backup.content);
  await checkSheet(page, 'Backup of');
}

async function visitSharingViews({ page, openDevice, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'The End');
  await goBack(page);
  await pressButton(page, 'Share');
  await checkView('sign-in prompt', getButton(page, 'Sign in with Apple'));
  await signIn(page, createPlayerName('Owner'));
  await checkView('sharing prompt', getButton(page, 'Share this world'));
  await pressButton(page, 'Share this world');

  const friend = await openDevice();
  await friend.goto(`/join/${await readInviteCode(page)}`);
  await signIn(friend, createPlayerName('Friend'));
  await checkView('Join', getButton(friend, 'Join'));
  await getButton(friend, 'Join').click();
  await checkView('shared World Home', friend.getByText('Synced'));
  await friend.getByTestId('list-card').click();
  await getAmount(friend, 'Stone Bricks').waitFor();
  await tapQuickButton(friend, 'Stone Bricks', '+16');
  await expect(getAmount(friend, 'Stone Bricks')).toHaveText('16/12,400');
  await setOffline(friend, true);
  await tapQuickButton(friend, 'Stone Bricks', '+16');
  await checkView('offline list', friend.getByTestId('sync-problem').getByText('waiting'));

  await checkView('Share', page.getByText('2 of 20'));
  for (const action of ['Revoke', 'Remove', 'Leave']) {
    await pressButton(page, action);
    await checkSheet(page, action);
  }
  await openTab(page, 'Settings');
  await checkView('account', getButton(page, 'Sign out'));
  await pressButton(page, 'Change name');
  await checkSheet(page, 'Change your name');
  await pressButton(page, 'Delete account');
  await checkSheet(page, 'Delete your account?');
}

/** Together these open every screen and sheet. Add a new one to the scenario of its area. */
export const VIEW_SCENARIOS = {
  worlds: visitWorldViews,
  lists: visitListViews,
  'lines and tasks': visitLineViews,
  'Gather and Craft': visitPlanViews,
  'the catalog and guides': visitCatalogViews,
  'import, backup and settings': visitTransferViews,
  'sharing and the account': visitSharingViews,
};
