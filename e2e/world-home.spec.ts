import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount, tapQuickButton } from './support/lists.ts';
import {
  chooseCardAction,
  createWorld,
  getButton,
  goBack,
  openSampleVillage,
} from './support/worlds.ts';

function getCard(page, listName) {
  return page.getByTestId('list-card').filter({ hasText: listName, visible: true });
}

async function archiveFinishedList(page) {
  await createListWithItems(page, { Sand: 10 });
  await tapQuickButton(page, 'Sand', '+16');
  await goBack(page);
  await getButton(page, 'Archive Town hall').click();
  await expect(getCard(page, 'Town hall')).toBeHidden();
}

test('an empty world leads with Import and Quick Request', async ({ page }) => {
  await createWorld(page);

  await expect(getButton(page, 'Import a list')).toBeInViewport();
  await expect(getButton(page, 'Quick Request')).toBeInViewport();
  await expect(getButton(page, 'Log a haul')).toBeHidden();
});

test('an open world follows the system into dark mode', async ({ page }) => {
  await createWorld(page);
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 20, 18)');
});

test("a list's card says what is left to gather", async ({ page }) => {
  await createListWithItems(page, { Sand: 256 });
  await tapQuickButton(page, 'Sand', '+64');
  await goBack(page);

  await expect(getCard(page, 'Town hall')).toContainText('3 st to gather · 25% gathered');
});

test("an archived list's surplus is in Storage", async ({ page }) => {
  await archiveFinishedList(page);
  await getButton(page, 'Storage').click();

  await expect(page.getByRole('main')).toContainText(/Sand\D*6/);
});

test('an archived list has no plan', async ({ page }) => {
  await archiveFinishedList(page);
  await getButton(page, 'Archived (1)').click();
  await getCard(page, 'Town hall').click();
  await page.getByTestId('material-line').waitFor();

  await expect(page.getByRole('radio', { name: 'Gather' })).toBeHidden();
});

test('an archived list is brought back', async ({ page }) => {
  await archiveFinishedList(page);
  await getButton(page, 'Archived (1)').click();
  await chooseCardAction(page, 'Town hall', 'Bring back');

  await expect(getButton(page, 'Archived (1)')).toBeHidden();
  await expect(getCard(page, 'Town hall')).toContainText('100%');
});

test.describe('in the sample village', () => {
  test.beforeEach(({ page }) => openSampleVillage(page));

  test("Log a haul never covers a card's menu button", async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 560 });
    const { y: haulTop } = await getButton(page, 'Log a haul').boundingBox();
    const menuBottom = await getButton(page, 'Options for Harbor').evaluate((button) => {
      button.scrollIntoView({ block: 'end' });
      return button.getBoundingClientRect().bottom;
    });

    expect(menuBottom).toBeLessThanOrEqual(haulTop);
  });

  test('a request cannot go to an archived list', async ({ page }) => {
    await getButton(page, 'Quick Request').click();
    await page.getByTestId('item-choice').first().click();
    await getButton(page, 'Add 1 item').click();

    await expect(page.getByRole('radio')).toHaveText([
      'Blacksmith',
      'Town hall',
      'Harbor',
      'New list',
    ]);
  });

  test('a materials list becomes a project and keeps its lines', async ({ page }) => {
    await chooseCardAction(page, 'Blacksmith', 'Make it a project');
    await getCard(page, 'Blacksmith').click();

    await expect(getButton(page, 'Add task')).toBeVisible();
    await expect(getAmount(page, 'Cobblestone')).toHaveText('300/374');
  });

  test('a list shows its note and coordinates', async ({ page }) => {
    await chooseCardAction(page, 'Blacksmith', 'Note and coordinates');
    await page.getByRole('textbox', { name: 'Note' }).fill('Lava last');
    await getButton(page, 'Save').click();
    await getCard(page, 'Blacksmith').click();

    await expect(page.getByText('96 68 -212 · Lava last')).toBeVisible();
  });

  test('Undo last change brings back a deleted list', async ({ page }) => {
    await chooseCardAction(page, 'Blacksmith', 'Delete list');
    await page.getByRole('dialog', { name: 'Delete' }).getByText('Delete list').click();
    await expect(getCard(page, 'Blacksmith')).toBeHidden();
    await getButton(page, 'Undo last change').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();

    await expect(getCard(page, 'Blacksmith')).toContainText('69%');
  });
});
