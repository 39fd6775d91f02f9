import { expect } from '@playwright/test';
import { getAmount, tapQuickButton } from '../lists.ts';
import { createPlayerName, readInviteCode, setOffline, signIn } from '../sharing.ts';
import { getButton, goBack, openTab } from '../worlds.ts';
import { createBuild, pressButton, type ScenarioContext } from './steps.ts';

export async function visitSharingViews({
  page,
  openDevice,
  checkView,
  checkSheet,
}: ScenarioContext) {
  await createBuild(page, 'The End');
  await goBack(page);
  await pressButton(page, 'Share');
  await checkView('sign-in prompt', getButton(page, 'Sign in with Apple'));
  await signIn(page, createPlayerName('Owner'));
  await checkView('sharing prompt', getButton(page, 'Share this world'));
  await page.context().route('**/snapshot', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Share this world');
  await checkView('failed upload', page.getByText('This world is not shared yet'));
  await page.context().unroute('**/snapshot');
  await page.reload();
  await pressButton(page, 'Create invite code');

  const friend = await openDevice();
  await friend.goto(`/join/${await readInviteCode(page)}#world=Cherry+Village&from=Sam`);
  await checkView('invitation', getButton(friend, 'Sign in with Apple'));
  await signIn(friend, createPlayerName('Friend'));
  await checkView('Join', getButton(friend, 'Join'));
  await getButton(friend, 'Join').click();
  await checkView('shared World Home', friend.getByText('Synced'));
  await friend.getByTestId('list-card').click();
  await getAmount(friend, 'Stone Bricks').waitFor();
  await tapQuickButton(friend, 'Stone Bricks', '+16');
  await expect(getAmount(friend, 'Stone Bricks')).toHaveText(/^16\s?\/12,400$/);
  await setOffline(friend, true);
  await tapQuickButton(friend, 'Stone Bricks', '+16');
  await checkView('offline list', friend.getByTestId('sync-problem').getByText('waiting'));

  await checkView('Share', page.getByText('2 of 20'));
  for (const action of ['Revoke', 'Remove', 'Leave']) {
    await pressButton(page, action);
    await checkSheet(page, action);
  }
  await pressButton(page, 'Report');
  await checkSheet(page, 'What do you want to report?');
  await openTab(page, 'Settings');
  await checkView('account', getButton(page, 'Sign out'));
  await pressButton(page, 'Change name');
  await checkSheet(page, 'Change your name');
  await pressButton(page, 'Delete account');
  await checkSheet(page, 'Delete your account?');
}
