import { expect, test } from './support/fixtures.ts';
import { openShareScreen, shareWithFriend } from './support/sharing.ts';
import { createWorld, getButton } from './support/worlds.ts';

test('a member reports another to the support address', async ({ page, openDevice }) => {
  const worldId = await createWorld(page);
  const { friend, ownerName } = await shareWithFriend(page, openDevice);
  await openShareScreen(friend);
  await getButton(friend, 'Report a member or this world').click();
  const supportPage = friend.context().waitForEvent('page');
  await friend.getByRole('dialog').getByRole('button', { name: ownerName }).click();

  await expect((await supportPage).getByRole('link', { name: 'support@' })).toHaveAttribute(
    'href',
    new RegExp(`^mailto:.*${worldId}.*member`),
  );
});
