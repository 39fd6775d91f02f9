import type { Page } from '@playwright/test';
import { Client } from 'pg';
import { expectAccessible } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, getAmount, tapQuickButton } from './support/lists.ts';
import {
  createPlayerName,
  openShareScreen,
  readInviteCode,
  redeemInvite,
  setOffline,
  shareWithFriend,
  shareWorld,
  signIn,
} from './support/sharing.ts';
import { createWorld, getButton } from './support/worlds.ts';

const QUARTZ = 'Nether Quartz';

async function expireInvite(code: string) {
  const client = new Client(process.env.E2E_DATABASE_URL);
  await client.connect();
  const { rowCount } = await client
    .query('update invites set "expiresAt" = $1 where code = $2', [
      Date.now(),
      code.replace('-', ''),
    ])
    .finally(() => client.end());
  expect(rowCount).toBe(1);
}

test('acceptance 10: an expired code is no longer valid', async ({ page, openDevice }) => {
  await createWorld(page);
  const code = await shareWorld(page);
  await expireInvite(code);

  const friend = await openDevice();
  await redeemInvite(friend, code);

  await expect(friend.getByText('Invite no longer valid')).toBeVisible();
  await expectAccessible(friend);
});

test('a revoked code is no longer valid, and a new one works', async ({ page, openDevice }) => {
  await createWorld(page);
  const revokedCode = await shareWorld(page);
  await getButton(page, 'Revoke').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await getButton(page, 'Create invite code').click();

  const friend = await openDevice();
  await redeemInvite(friend, revokedCode);
  await expect(friend.getByText('Invite no longer valid')).toBeVisible();
  await friend.getByRole('textbox', { name: 'Invite code' }).fill(await readInviteCode(page));
  await getButton(friend, 'Join').click();

  await expect(friend.getByRole('heading', { name: 'Survival', level: 1 })).toBeVisible();
});

test('a player with no world joins from World List with a typed code', async ({
  page,
  openDevice,
}) => {
  await createWorld(page);
  const code = await shareWorld(page);
  const friendName = createPlayerName('Friend');

  const friend = await openDevice();
  await friend.goto('/');
  await getButton(friend, 'Join with code').click();
  await expect(friend).toHaveURL(/join/);
  await signIn(friend, friendName);
  await friend.getByRole('textbox').fill(` ${code.toLowerCase().replace('-', ' ')}`);
  await friend.keyboard.press('Enter');

  await expect(friend.getByRole('heading', { name: 'Survival', level: 1 })).toBeVisible();
  await expect(page.getByTestId('member-row').last()).toContainText(friendName);
  await getButton(friend, 'Back').click();
  await expect(friend.getByTestId('world-card')).toContainText('Shared');
});

async function copyInviteLink(page: Page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, 'Copy link').click();
  await expect(page.getByTestId('toast')).toContainText('Link copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a link names its world and sender, before and after sign-in', async ({
  page,
  openDevice,
}) => {
  const ownerName = createPlayerName('Owner');
  await createWorld(page);
  const code = await shareWorld(page, ownerName);
  const link = await copyInviteLink(page);
  const friend = await openDevice();
  const invitation = friend.getByRole('heading', {
    name: `${ownerName} invites you to “Survival”`,
  });

  await friend.goto(link);
  await expect(invitation).toBeVisible();
  await signIn(friend, createPlayerName('Friend'));

  await expect(invitation).toBeVisible();
  await expect(friend.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code);
});

test('no request carries the names in a link', async ({ page, context }) => {
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push([request.url(), request.headers().referer, request.postData()].join(' ')),
  );

  await page.goto('/join/ABCD2345#world=Hideout&from=Sam');
  await signIn(page, createPlayerName('Friend'));

  expect(requests.join()).toContain('/join/ABCD2345');
  expect(requests.filter((request) => request.includes('Hideout'))).toEqual([]);
});

test("joining says so if the world's name is not the link's", async ({ page, openDevice }) => {
  await createWorld(page);
  const code = await shareWorld(page);
  const friend = await openDevice();

  await redeemInvite(friend, `${code}#world=Creative`);

  await expect(friend.getByTestId('toast')).toContainText(
    'You joined “Survival”. The invitation called it “Creative”.',
  );
});

test('a first share that the server fails can be cancelled', async ({ page, context }) => {
  await createWorld(page);
  await openShareScreen(page);
  await signIn(page, createPlayerName('Owner'));
  await context.route('**/snapshot', (route) => route.fulfill({ status: 500 }));
  await getButton(page, 'Share this world').click();
  await expect(page.getByText('The server has a problem right now.')).toBeVisible();

  await getButton(page, 'Cancel sharing').click();

  await expect(page.getByText('“Survival” was not shared')).toBeVisible();
  await expect(page.getByTestId('world-card')).not.toContainText('Shared');
});

test('a joined world opens once the failing server recovers', async ({ page, openDevice }) => {
  await createWorld(page);
  const code = await shareWorld(page);
  const friend = await openDevice();
  await friend.context().route('**/sync', (route) => route.fulfill({ status: 500 }));
  await redeemInvite(friend, code);
  await expect(friend.getByText('You have joined, but the world has not arrived')).toBeVisible();

  await friend.context().unrouteAll();

  await expect(friend.getByRole('heading', { name: 'Survival', level: 1 })).toBeVisible();
});

test('an owner who stops sharing is not offered to delete the world', async ({ page }) => {
  await createWorld(page);
  await shareWorld(page);

  await getButton(page, 'Stop sharing').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();

  await expect(page.getByText('You stopped sharing it.')).toBeVisible();
  await expect(getButton(page, 'Delete copy')).toHaveCount(0);
});

test('the Share screen says that sharing needs a connection', async ({ page }) => {
  await createWorld(page);
  await openShareScreen(page);
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText('Sharing needs a connection')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Sharing needs a connection')).toBeHidden();
});

test('a collaborator sees no invite code and can remove nobody', async ({ page, openDevice }) => {
  await createWorld(page);
  const { friend } = await shareWithFriend(page, openDevice);

  await openShareScreen(friend);

  await expect(friend.getByTestId('member-row')).toHaveCount(2);
  await expect(friend.getByText('Only the owner can invite players.')).toBeVisible();
  await expect(friend.getByRole('button', { name: /^Remove/ })).toHaveCount(0);
});

test('a removed member keeps the world, unsent amounts included', async ({ page, openDevice }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  const { friend, friendName } = await shareWithFriend(page, openDevice);
  await setOffline(friend, true);
  await tapQuickButton(friend, QUARTZ, '+16');

  await openShareScreen(page);
  await getButton(page, `Remove ${friendName}`).click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Create invite code')).toBeVisible();
  await setOffline(friend, false);

  await expect(friend.getByText('You are no longer a member.')).toBeVisible();
  await expectAccessible(friend);
  await getButton(friend, 'Keep copy').click();
  await friend.getByTestId('world-card').filter({ hasText: 'Copy ·' }).click();
  await friend.getByTestId('list-card').click();
  await expect(getAmount(friend, QUARTZ)).toHaveText('16/72');
});

test('an owner who leaves hands the world on and may delete their copy', async ({
  page,
  openDevice,
}) => {
  await createWorld(page);
  const { friend } = await shareWithFriend(page, openDevice);
  await openShareScreen(friend);

  await openShareScreen(page);
  await getButton(page, 'Leave world').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave world' }).click();
  await getButton(page, 'Delete copy').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete copy' }).click();

  await expect(page.getByTestId('world-card')).toHaveCount(0);
  await expect(friend.getByTestId('member-row')).toHaveText([/Owner · You/]);
  await expect(friend.getByTestId('invite-code')).toBeVisible();
});
