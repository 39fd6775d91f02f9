import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getButton } from './worlds.ts';

/** Tests share one server, where a name is an account, so each name gets a random suffix. */
export function createPlayerName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

/** From any screen with the sign-in button, goes through the Apple stand-in and back. */
export async function signIn(page: Page, playerName: string) {
  const screenUrl = page.url();
  await getButton(page, 'Sign in with Apple').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(playerName);
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL(screenUrl);
  await expect(getButton(page, 'Join').or(getButton(page, 'Sign out'))).toBeVisible();
}

/** Opens the Share screen of the world that the page's address is in. */
export async function openShareScreen(page: Page) {
  await page.goto(`${/\/worlds\/[0-9a-f-]+/.exec(page.url())?.[0]}/share`);
}

export function readInviteCode(page: Page) {
  return page.getByTestId('invite-code').innerText();
}

/** Signs in, shares the page's world and stays on its Share screen. Returns the invite code. */
export async function shareWorld(page: Page, playerName = createPlayerName('Owner')) {
  await openShareScreen(page);
  await signIn(page, playerName);
  await getButton(page, 'Share this world').click();
  return readInviteCode(page);
}

/** Opens the invite link, signs in and presses Join. */
export async function redeemInvite(
  page: Page,
  code: string,
  playerName = createPlayerName('Friend'),
) {
  await page.goto(`/join/${code}`);
  await signIn(page, playerName);
  await getButton(page, 'Join').click();
}

/** Returns once the sync engine and the screen have loaded, so that the page can go offline. */
async function loadSharedScreen(page: Page, screenUrl: string, lineCount: number) {
  await Promise.all([page.waitForEvent('websocket', { timeout: 60_000 }), page.goto(screenUrl)]);
  if (lineCount > 0) await expect(page.getByTestId('line-amount').first()).toBeVisible();
}

/** Shares the world that `page` is in with a second player. Both end on the screen that it showed. */
export async function shareWithFriend(page: Page, openDevice: () => Promise<Page>) {
  const screenUrl = page.url();
  const lineCount = await page.getByTestId('line-amount').count();
  const ownerName = createPlayerName('Owner');
  const friendName = createPlayerName('Friend');
  const code = await shareWorld(page, ownerName);
  const friend = await openDevice();
  await redeemInvite(friend, code, friendName);
  await expect(friend).toHaveURL(/\/worlds\//);
  await Promise.all([page, friend].map((device) => loadSharedScreen(device, screenUrl, lineCount)));
  return { friend, ownerName, friendName, code };
}

/** Waits for the loads in progress first, so that going offline cuts only sync. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) await page.waitForLoadState('networkidle');
  await page.context().setOffline(isOffline);
}
