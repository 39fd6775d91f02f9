import { DESKTOP_VIEWPORT } from './support/chromium.ts';
import { expect, test } from './support/fixtures.ts';
import { askForPart, getActivityRow } from './support/group.ts';
import { importList } from './support/import-list.ts';
import { chooseLineAction, getLine, tapQuickButton } from './support/lists.ts';
import { shareWithFriend } from './support/sharing.ts';
import { createWorld, getButton, goBack } from './support/worlds.ts';

test('two friends claim and finish a pasted list', async ({ page, openDevice }) => {
  await createWorld(page);
  await importList(page, '64 stone\n- 3 stacks + 12 oak planks');
  const { friend, ownerName, friendName } = await shareWithFriend(page, openDevice);

  await chooseLineAction(page, 'Stone', 'I’ll get this');
  await chooseLineAction(friend, 'Oak Planks', 'I’ll get this');
  await expect(getLine(friend, 'Stone').getByLabel(`${ownerName} is on it`)).toBeVisible();
  await expect(getLine(page, 'Oak Planks').getByLabel(`${friendName} is on it`)).toBeVisible();

  await tapQuickButton(page, 'Stone', '+64');
  await tapQuickButton(friend, 'Oak Planks', 'Mark done');
  for (const player of [page, friend]) {
    await expect(player.getByText('100% · 2 of 2 lines done')).toBeVisible();
  }
});

test('a part that was asked for fills from Your jobs', async ({ page, openDevice }) => {
  await createWorld(page);
  await importList(page, '640 sand');
  const { friend, friendName } = await shareWithFriend(page, openDevice);
  await askForPart(page, 'Sand', friendName, '2 st');

  await goBack(friend);
  await friend.getByTestId('job-row').click();
  await tapQuickButton(friend, 'Sand', '+64');

  await expect(getLine(page, 'Sand')).toContainText(`${friendName}: 1 st · 8 st unclaimed`);
});

test('a table row says what is unclaimed', async ({ page, openDevice }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await createWorld(page);
  await importList(page, '640 sand');
  const { friendName } = await shareWithFriend(page, openDevice);
  await askForPart(page, 'Sand', friendName, '2 st');

  await expect(getLine(page, 'Sand')).toContainText('8 st unclaimed');
});

test('a friend’s entry is news until it has been seen', async ({ page, openDevice }) => {
  await createWorld(page);
  await importList(page, '640 sand');
  const { friend, ownerName } = await shareWithFriend(page, openDevice);
  await friend.goto('/');
  await tapQuickButton(page, 'Sand', '+64');

  await friend.getByText('New activity').click();
  await expect(friend.getByTestId('news-row')).toContainText(`${ownerName} brought 1 kind of item`);
  await getButton(friend, 'Activity').click();
  await expect(getActivityRow(friend, '+64 Sand')).toContainText('New');
  await goBack(friend);
  await expect(friend.getByTestId('news-row')).toHaveCount(0);
  await goBack(friend);
  await expect(friend.getByTestId('world-card')).not.toContainText('New activity');
});
