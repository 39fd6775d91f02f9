import { expect, test } from './support/fixtures.ts';
import { shareWithFriend, shareWorld } from './support/sharing.ts';
import {
  chooseCardAction,
  chooseRelease,
  createList,
  createWorld,
  getButton,
  goBack,
  openTab,
} from './support/worlds.ts';

async function openNewWorldSheet(page, name) {
  await page.goto('/');
  await getButton(page, 'New world').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

async function createWorldWithLists(page, listNames) {
  await createWorld(page);
  for (const listName of listNames) {
    await createList(page, listName);
    await goBack(page);
  }
}

async function openWorldEditor(page) {
  await getButton(page, 'World settings').click();
  await page.getByRole('button', { name: 'Edit world' }).click();
}

/** The friend ticks Create, unable to sync, while the owner saves `editWorld`. Returns both pages. */
async function editConcurrently(page, openDevice, editWorld) {
  await createWorld(page, 'Server', { gameVersion: '1.21.1' });
  const { friend } = await shareWithFriend(page, openDevice);
  await openWorldEditor(friend);
  await friend.route('**/sync', (route) => route.abort());
  await friend.getByRole('checkbox', { name: 'Create' }).click();
  await getButton(friend, 'Save').click();
  await openWorldEditor(page);
  await editWorld();
  await getButton(page, 'Save').click();
  await page.getByText('Synced').waitFor();
  await friend.unrouteAll();
  await friend.reload();
  return [page, friend];
}

test('acceptance 1: a first world with Create shows as one card at 0%', async ({ page }) => {
  await createWorld(page, 'Survival', { packs: ['Create'] });
  await goBack(page);
  await expect(page.getByTestId('world-card')).toHaveAccessibleName('Survival 1.21.1 · Create 0%');
});

test('a world keeps the exact release that the player picked', async ({ page }) => {
  await createWorld(page, 'Server', { gameVersion: '1.21.7' });
  await expect(page.getByRole('main')).toContainText('1.21.7');
});

test('the editor names the mods of the picked release', async ({ page }) => {
  await openNewWorldSheet(page, 'Server');
  await chooseRelease(page, '26.1.2');
  await expect(page.getByText('Mods for 26.1.2: Primal Magick 7.0.1.')).toBeVisible();
});

test('the editor warns when a pack replaces the picked release', async ({ page }) => {
  await openNewWorldSheet(page, 'Server');
  await chooseRelease(page, '1.21.8');
  await page.getByRole('checkbox', { name: 'Create' }).click();
  await expect(page.getByText('this world will be on 1.21.1')).toBeVisible();
});

test('a world survives an immediate reload', async ({ page }) => {
  await createWorld(page, 'Survival');
  await page.goto('/');
  await expect(page.getByTestId('world-card')).toContainText('Survival');
});

for (const [name, message] of [
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
]) {
  test(`the editor refuses a name with "${message}"`, async ({ page }) => {
    await openNewWorldSheet(page, name);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(message);
  });
}

test('a name is trimmed and counted in graphemes', async ({ page }) => {
  const name = '👨‍👩‍👧'.repeat(40);
  await openNewWorldSheet(page, `  ${name} `);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
});

test('a double click on Save creates one world', async ({ page }) => {
  await openNewWorldSheet(page, 'Survival');
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await goBack(page);
  await expect(page.getByTestId('world-card')).toHaveCount(1);
});

test('a dismissed sheet keeps typed text when the player continues editing', async ({ page }) => {
  await openNewWorldSheet(page, 'Half typed');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half typed');
});

test('discarding a sheet saves nothing', async ({ page }) => {
  await openNewWorldSheet(page, 'Half typed');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Plan your first world')).toBeVisible();
});

test('saving an edited world returns to World Home with the changes', async ({ page }) => {
  await createWorld(page);
  await openWorldEditor(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Mana farm');
  await page.getByRole('checkbox', { name: 'Botania' }).click();
  await expect(page.getByText('will move from 26.4.1 to 1.20.1')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Mana farm');
  await expect(page.getByRole('main')).toContainText('0% · 1.20.1 · Botania');
});

test('packs that two members turn on at once are both kept', async ({ page, openDevice }) => {
  const devices = await editConcurrently(page, openDevice, () =>
    page.getByRole('checkbox', { name: 'Mekanism' }).click(),
  );

  for (const device of devices) {
    await expect(device.getByRole('main')).toContainText(
      /1\.21\.1 · (Create, Mekanism|Mekanism, Create)/,
    );
  }
});

test("a version that lacks a friend's new pack gives way", async ({ page, openDevice }) => {
  const devices = await editConcurrently(page, openDevice, () => chooseRelease(page, '26.2'));

  for (const device of devices)
    await expect(device.getByRole('main')).toContainText('1.21.1 · Create');
});

test('after sign-out, an open shared world asks for a sign-in', async ({ page }) => {
  await createWorld(page);
  await shareWorld(page);
  await goBack(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await openTab(page, 'Worlds');

  await expect(page.getByText('If it is a shared world, sign in')).toBeVisible();
});

test('the tab bar takes the accent of the open world', async ({ page }) => {
  const tabLabel = page.getByRole('tab', { name: 'Worlds' }).getByText('Worlds');
  await createWorld(page, 'Hub', { theme: 'Nether' });
  await page.reload();
  await expect(tabLabel).toHaveCSS('color', 'rgb(181, 45, 28)');
  await goBack(page);
  await expect(tabLabel).toHaveCSS('color', 'rgb(43, 117, 46)');
});

// A row that came later would move Delete world under the player's finger.
test('World settings has its Wood row before the recipes have loaded', async ({ page }) => {
  await page.route('**/*-recipes-*.js', () => undefined);
  await createWorld(page);
  await getButton(page, 'World settings').click();
  await expect(page.getByRole('button', { name: /^Wood/ })).toBeVisible();
});

test('a world is deleted after confirmation', async ({ page }) => {
  await createWorld(page);
  await getButton(page, 'World settings').click();
  await getButton(page, 'Delete world').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete world' }).click();
  await expect(page.getByText('Plan your first world')).toBeVisible();
});

test('a list is renamed from its card', async ({ page }) => {
  await createWorldWithLists(page, ['Barn']);
  await chooseCardAction(page, 'Barn', 'Rename list');
  await page.getByRole('textbox', { name: 'Name' }).fill('Stables');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('list-card')).toContainText('Stables');
});

test('a moved list keeps its position after a reload', async ({ page }) => {
  const expectedOrder = [/^Mill/, /^Barn/, /^Dock/];
  await createWorldWithLists(page, ['Barn', 'Dock', 'Mill']);
  await chooseCardAction(page, 'Mill', 'Move to top');
  await expect(page.getByTestId('list-card')).toHaveText(expectedOrder);
  await page.reload();
  await expect(page.getByTestId('list-card')).toHaveText(expectedOrder);
});

test('a list is deleted after confirmation', async ({ page }) => {
  await createWorldWithLists(page, ['Barn', 'Dock']);
  await chooseCardAction(page, 'Barn', 'Delete list');
  await page
    .getByRole('dialog', { name: 'Delete “Barn”?' })
    .getByRole('button', { name: 'Delete list' })
    .click();
  await expect(page.getByTestId('list-card')).toHaveText([/^Dock/]);
});

test('cancelling the confirmation keeps the list', async ({ page }) => {
  await createWorldWithLists(page, ['Barn']);
  await chooseCardAction(page, 'Barn', 'Delete list');
  await getButton(page, 'Cancel').click();
  await page.reload();
  await expect(page.getByTestId('list-card')).toHaveText([/^Barn/]);
});
