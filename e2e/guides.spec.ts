import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { getAmount } from './support/lists.ts';
import { waitForServiceWorker } from './support/service-worker.ts';
import { createList, createWorld, getButton, goBack, openTab } from './support/worlds.ts';

const PRESS_GUIDE_PATH = '/catalog/guides/press';
const PRESS_GUIDE_TITLE = 'Press ingots into sheets';
const PRESS_FIRST_STEP_TEXT = 'Lay an iron ingot on the depot';

function getTitle(page: Page, name: string) {
  return page.getByRole('heading', { name, level: 1 });
}

async function expectStep(page: Page, stepNumber: number) {
  await expect(page.getByRole('heading', { name: `Step ${stepNumber} of` })).toBeInViewport();
  await expect(page.getByRole('img', { name: `Picture for step ${stepNumber}` })).toBeInViewport({
    ratio: 0.95,
  });
}

async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 350, y: 220 }],
  });
  for (let x = 320; x >= 50; x -= 30) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: 220 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function hasLoadedScriptWithText(page: Page, text: string) {
  return page.evaluate(async (expectedText) => {
    const urls = performance
      .getEntriesByType('resource')
      .map((entry) => entry.name)
      .filter((url) => url.endsWith('.js'));
    const sources = await Promise.all(urls.map(async (url) => (await fetch(url)).text()));
    return sources.some((source) => source.includes(expectedText));
  }, text);
}

test.describe('without a network', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 8: the catalog is searched and a guide opens', async ({ page, context }) => {
    await page.goto('/');
    await waitForServiceWorker(page);
    await context.setOffline(true);
    await page.reload();

    await openTab(page, 'Catalog');
    await page.getByRole('searchbox', { name: 'Search items' }).fill('cogwheel');
    await expect(page.getByTestId('item-row').first()).toContainText('Cogwheel');

    await getButton(page, 'Ponder guides').click();
    await getButton(page, '1 Power from a stream').click();
    await expectStep(page, 1);
  });
});

test.describe('guide list', () => {
  test('starts a beginner at the first generator', async ({ page }) => {
    await page.goto('/catalog');
    await getButton(page, 'Ponder guides').click();
    await getButton(page, '1 Power from a stream').click();
    await expect(getTitle(page, 'Power from a stream')).toBeVisible();
  });

  test('finds a guide by the name of its machine', async ({ page }) => {
    await page.goto('/catalog/guides');
    await page.getByRole('searchbox', { name: 'Search guides' }).fill('frogport');
    await expect(page.getByRole('button', { name: 'Mail boxes by frog' })).toBeInViewport();
  });

  test('offers all guides when none matches', async ({ page }) => {
    await page.goto('/catalog/guides');
    await page.getByRole('searchbox', { name: 'Search guides' }).fill('submarine');
    await getButton(page, 'Show all guides').click();
    await expect(page.getByRole('heading', { name: 'Making power' })).toBeVisible();
  });
});

test.describe('guide reader', () => {
  test('turns steps with Next and Back', async ({ page }) => {
    await page.goto(PRESS_GUIDE_PATH);
    await getButton(page, 'Next').click();
    await expectStep(page, 2);
    await getButton(page, 'Back one step').click();
    await expectStep(page, 1);
  });

  test('turns steps with the arrow keys', async ({ page }) => {
    await page.goto(`${PRESS_GUIDE_PATH}?step=3`);
    await expectStep(page, 3);
    await page.keyboard.press('ArrowLeft');
    await expectStep(page, 2);
  });

  test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('turns a step with a swipe', async ({ page }) => {
      await page.goto(`${PRESS_GUIDE_PATH}?step=3`);
      await expectStep(page, 3);
      await swipeLeft(page);
      await expectStep(page, 4);
    });
  });

  test('keeps its step across a reload', async ({ page }) => {
    await page.goto(PRESS_GUIDE_PATH);
    await getButton(page, 'Next').click();
    await expect(page).toHaveURL(/step=2$/);
    await page.reload();
    await expectStep(page, 2);
  });

  test('keeps its step when the window is resized', async ({ page }) => {
    await page.goto(`${PRESS_GUIDE_PATH}?step=3`);
    await expectStep(page, 3);
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(getButton(page, 'Add parts to list')).toBeInViewport();
    await expectStep(page, 3);
  });

  test('continues to the next guide after the last step', async ({ page }) => {
    await page.goto('/catalog/guides/water-wheels?step=4');
    await getButton(page, 'Next guide').click();
    await expect(getTitle(page, 'Carry power with shafts')).toBeVisible();
    await expectStep(page, 1);
  });

  test('returns from a part’s page to the same step', async ({ page }) => {
    await page.goto(`${PRESS_GUIDE_PATH}?step=2`);
    await page.getByRole('button', { name: 'Mechanical Press' }).click();
    await expect(getTitle(page, 'Mechanical Press')).toBeVisible();
    await goBack(page);
    await expect(page.getByRole('heading', { name: 'Step 2 of' })).toBeInViewport({ ratio: 0.95 });
  });

  test('adds its parts to a list', async ({ page }) => {
    const worldId = await createWorld(page, 'Survival', { packs: ['Create'] });
    const listId = await createList(page);
    await page.goto(`/guides/windmills?worldId=${worldId}`);
    await getButton(page, 'Add parts to list').click();
    await page.getByRole('button', { name: /^Add \d+ items$/ }).click();
    await expect(page.getByTestId('toast')).toContainText('added to Town hall');
    await page.goto(`/worlds/${worldId}/lists/${listId}`);
    await expect(getAmount(page, 'Windmill Sail')).toHaveText('0/8');
  });

  test('opens from an item’s page, which has not loaded the guides', async ({ page }) => {
    await page.goto('/catalog/items/create:mechanical_press');
    await expect(getButton(page, PRESS_GUIDE_TITLE)).toBeVisible();
    expect(await hasLoadedScriptWithText(page, PRESS_FIRST_STEP_TEXT)).toBe(false);
    await getButton(page, PRESS_GUIDE_TITLE).click();
    await expectStep(page, 1);
    expect(await hasLoadedScriptWithText(page, PRESS_FIRST_STEP_TEXT)).toBe(true);
  });

  test('says so when the address names no guide', async ({ page }) => {
    await page.goto('/catalog/guides/submarines');
    await expect(page.getByRole('heading', { name: 'Guide not found' })).toBeVisible();
  });

  test.describe('in Spanish', () => {
    test.use({ locale: 'es-ES' });

    test('translates the step and the labels in its picture', async ({ page }) => {
      await page.goto(PRESS_GUIDE_PATH);
      await expect(page.getByText('Pon un lingote de hierro')).toBeVisible();
      await expect(page.getByRole('img', { name: 'Un bloque de aire' })).toBeVisible();
    });
  });
});

test("a guide lists its machine's figures", async ({ page }) => {
  await page.goto('/catalog/guides/mixer');
  await expect(page.getByRole('list', { name: 'Figures' }).getByRole('listitem')).toHaveText([
    /Stress it takes.*4 SU per RPM/,
    /Lowest speed.*30 RPM/,
  ]);
});
