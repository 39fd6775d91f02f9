import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount, getLine } from './support/lists.ts';
import { createList, createWorld, getButton, openTab } from './support/worlds.ts';

test.use({ hasTouch: true });

async function getCenter(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each touch carries its timestamp, as a finger's does, so a busy machine cannot stretch the gap. */
async function tapInSuccession(controls: Locator[], intervalMs: number) {
  const points = [];
  for (const control of controls) points.push(await getCenter(control));
  const page = controls[0].page();
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  for (const [index, point] of points.entries()) {
    const timestamp = (startTime + index * intervalMs) / 1000;
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await dispatchTouch('touchStart', [point]);
    await Promise.all([dispatchTouch('touchEnd', []), sleep(intervalMs)]);
  }
}

function doubleTap(control: Locator, intervalMs = 150) {
  return tapInSuccession([control, control], intervalMs);
}

test('a double tap on Delete world stops at the confirmation', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const worldId = await createWorld(page, 'Survival', { packs: ['Create', 'Mekanism', 'Goety'] });
  await page.goto(`/worlds/${worldId}/settings`);
  await doubleTap(getButton(page, 'Delete world'));

  await getButton(page, 'Cancel').click();
  await page.goto('/');
  await expect(page.getByText('Survival')).toBeVisible();
});

test('a double tap on Delete list acts once', async ({ page }) => {
  await createWorld(page);
  await createList(page);
  await getButton(page, 'List options').click();
  await doubleTap(getButton(page, 'Delete list'));

  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('heading', { name: 'Town hall', level: 1 })).toBeVisible();
});

test('a double tap on a star removes one favorite', async ({ page }) => {
  await page.goto('/catalog');
  await page.getByRole('searchbox').fill('piston');
  await getButton(page, 'Add Piston to favorites').click();
  await getButton(page, 'Add Sticky Piston to favorites').click();
  await openTab(page, 'Favorites');
  const stars = page.getByRole('button', { name: /^Remove .* from favorites/ });
  await doubleTap(stars.first());

  await page.reload();
  await expect(stars).toHaveCount(1);
});

test('a double tap on Mark done logs once', async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await doubleTap(getButton(page, 'Mark done, Glass'), 60);
  await expect(page.getByTestId('toast')).toContainText('marked done: +100');
  await getButton(page, 'Undo').click();

  await expect(getAmount(page, 'Glass')).toHaveText('0/100');
});

test("a double tap on a sheet's Save does not reach the tab bar", async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await getAmount(page, 'Glass').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('7');
  await doubleTap(getButton(page, 'Save'));

  await expect(getAmount(page, 'Glass')).toHaveText('7/100');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Worlds');
});

test("a double tap on a guide's Next turns one step", async ({ page }) => {
  await page.goto('/catalog/guides');
  await getButton(page, '1 Power from a stream').click();
  await doubleTap(getButton(page, 'Next'));

  await expect(page).toHaveURL(/step=2/);
});

test('a double tap on an amount button counts twice', async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await doubleTap(getButton(page, '+16, Glass'), 60);

  await expect(getAmount(page, 'Glass')).toHaveText('32/100');
});

test('an immediate tap on a neighbouring control counts', async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  await tapInSuccession([getButton(page, 'Mark done, Glass'), getButton(page, '+64, Glass')], 60);

  await expect(getLine(page, 'Glass')).toContainText('64 extra');
});

test('the keyboard presses a control straight after a tap on it', async ({ page }) => {
  await page.goto('/catalog/guides');
  await getButton(page, '1 Power from a stream').click();
  await getButton(page, 'Next').click();
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/step=3/);
});
