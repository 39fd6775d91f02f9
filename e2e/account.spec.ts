import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount, tapQuickButton } from './support/lists.ts';
import {
  createPlayerName,
  openShareScreen,
  shareWithFriend,
  shareWorld,
  signIn,
} from './support/sharing.ts';
import { createWorld, getButton, openTab } from './support/worlds.ts';

const QUARTZ = 'Nether Quartz';

async function signInFromSettings(page: Page, playerName: string) {
  await page.goto('/settings');
  await signIn(page, playerName);
}

test('a cancelled sign-in leaves the world local and offers a retry', async ({ page }) => {
  await createWorld(page);
  await openShareScreen(page);

  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, 'Cancel').click();

  await expect(page.getByText('Sign-in was cancelled')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/');
  await expect(page.getByTestId('world-card')).not.toContainText('Shared');
});

test('a failed sign-in can be retried', async ({ page, context }) => {
  await page.goto('/settings');
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Sign in with Apple').click();
  await expect(page.getByText('Sign-in failed')).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('the worlds of an account appear on a new device', async ({ page, openDevice }) => {
  const playerName = createPlayerName('Owner');
  await createWorld(page);
  await shareWorld(page, playerName);

  const secondDevice = await openDevice();
  await signInFromSettings(secondDevice, playerName);
  await openTab(secondDevice, 'Worlds');

  await expect(secondDevice.getByTestId('world-card')).toContainText('Survival');
});

test('a new name reaches the other members', async ({ page, openDevice }) => {
  await createWorld(page);
  const { friend } = await shareWithFriend(page, openDevice);
  await openShareScreen(page);

  await openTab(friend, 'Settings');
  await friend.getByRole('button', { name: 'Change name' }).click();
  await friend.getByRole('textbox', { name: 'Your name' }).fill('  Miner <b>1</b> ');
  await getButton(friend, 'Save').click();

  await expect(page.getByTestId('member-row').last()).toContainText('Miner <b>1</b>');
});

test('unsent edits wait through a sign-out, hidden from another account', async ({
  page,
  context,
  openDevice,
}) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  const { friend, ownerName } = await shareWithFriend(page, openDevice);
  await context.route('**/sync', (route) => route.abort());
  await tapQuickButton(page, QUARTZ, '+16');
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await context.unrouteAll();

  await signInFromSettings(page, createPlayerName('Other'));
  await openTab(page, 'Worlds');
  await expect(getButton(page, 'New world')).toBeVisible();
  await expect(page.getByTestId('world-card')).toHaveCount(0);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await expect(getAmount(friend, QUARTZ)).toHaveText('0/72');

  await signInFromSettings(page, ownerName);
  await expect(getAmount(friend, QUARTZ)).toHaveText('16/72');
});

test('deleting the account keeps its worlds as local ones', async ({ page }) => {
  await createWorld(page);
  await shareWorld(page);

  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Not signed in')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('world-card')).toContainText('Survival');
  await expect(page.getByTestId('world-card')).not.toContainText('Shared');
});

test("Back from Apple's page returns to the app", async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, 'Continue').waitFor();
  await page.goBack();
  await expect(getButton(page, 'Sign in with Apple')).toHaveAttribute('aria-busy', 'false');
});
