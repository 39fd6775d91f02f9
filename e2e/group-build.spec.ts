import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import { chooseLineAction, getLine, tapQuickButton } from './support/lists.ts';
import { shareWithFriend } from './support/sharing.ts';
import { createWorld } from './support/worlds.ts';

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
