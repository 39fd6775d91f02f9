import { expect, test } from './support/fixtures.ts';
import { getActivityRow } from './support/group.ts';
import {
  chooseLineAction,
  chooseListAction,
  createListWithItems,
  enterAmount,
  getAmount,
  tapQuickButton,
} from './support/lists.ts';
import { setOffline, shareWithFriend, shareWorld } from './support/sharing.ts';
import { goBack } from './support/worlds.ts';

const QUARTZ = 'Nether Quartz';

test.beforeEach(({ page }) => createListWithItems(page, { [QUARTZ]: 72 }));

test('a list shows that it is offline without moving a row', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  const listUrl = page.url();
  await shareWorld(page);
  await Promise.all([page.waitForEvent('websocket'), page.goto(listUrl)]);
  await tapQuickButton(page, QUARTZ, '+1');
  await expect(getAmount(page, QUARTZ)).toHaveText('1/72');
  const expectedBox = await getAmount(page, QUARTZ).boundingBox();

  await setOffline(page, true);

  await expect(page.getByTestId('sync-problem')).toContainText('Offline');
  expect(await getAmount(page, QUARTZ).boundingBox()).toEqual(expectedBox);
  await setOffline(page, false);
  await expect(page.getByTestId('sync-problem')).toBeHidden();
});

test('acceptance 9: a friend sees +16 and its activity row after reconnecting', async ({
  page,
  openDevice,
}) => {
  const { friend, ownerName } = await shareWithFriend(page, openDevice);
  await setOffline(friend, true);

  await tapQuickButton(page, QUARTZ, '+16');
  await goBack(page);
  await expect(page.getByText('Synced')).toBeVisible();
  await expect(getAmount(friend, QUARTZ)).toHaveText('0/72');
  await setOffline(friend, false);

  await expect(getAmount(friend, QUARTZ)).toHaveText('16/72');
  await goBack(friend);
  await friend.getByRole('button', { name: /^Activity/ }).click();
  await expect(getActivityRow(friend, `+16 ${QUARTZ}`)).toContainText(ownerName);
});

test('taps on two devices add up live', async ({ page, openDevice }) => {
  const { friend } = await shareWithFriend(page, openDevice);

  await Promise.all([tapQuickButton(page, QUARTZ, '+16'), tapQuickButton(friend, QUARTZ, '+1')]);

  await expect(getAmount(page, QUARTZ)).toHaveText('17/72');
  await expect(getAmount(friend, QUARTZ)).toHaveText('17/72');
});

test('an offline total does not erase a later amount of a friend', async ({ page, openDevice }) => {
  const { friend } = await shareWithFriend(page, openDevice);
  await setOffline(page, true);
  await enterAmount(page, QUARTZ, 'Total held', '30');
  await expect(getAmount(page, QUARTZ)).toHaveText('30/72');

  await tapQuickButton(friend, QUARTZ, '+16');
  await goBack(friend);
  await expect(friend.getByText('Synced')).toBeVisible();
  await setOffline(page, false);

  await expect(getAmount(page, QUARTZ)).toHaveText('46/72');
});

test('queued edits survive a restart behind a captive portal', async ({ page, openDevice }) => {
  const { friend } = await shareWithFriend(page, openDevice);
  await page.context().route('**/sync', (route) => route.fulfill({ body: '<h1>Log in</h1>' }));
  await tapQuickButton(page, QUARTZ, '+16');
  await tapQuickButton(page, QUARTZ, '+1');
  await expect(getAmount(page, QUARTZ)).toHaveText('17/72');

  await page.reload();
  await goBack(page);
  await expect(page.getByText('2 changes waiting')).toBeVisible();
  await page.context().unrouteAll();

  await expect(getAmount(friend, QUARTZ)).toHaveText('17/72', { timeout: 60_000 });
  await expect(page.getByText('Synced')).toBeVisible();
});

test('a toast says that an amount reached a deleted list', async ({ page, openDevice }) => {
  const { friend } = await shareWithFriend(page, openDevice);
  await setOffline(friend, true);
  await tapQuickButton(friend, QUARTZ, '+16');

  await chooseListAction(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Synced')).toBeVisible();
  await setOffline(friend, false);

  await expect(friend.getByTestId('toast')).toContainText('A friend deleted a list');
});

test('a toast says that an amount reached a removed line', async ({ page, openDevice }) => {
  const { friend } = await shareWithFriend(page, openDevice);
  await setOffline(friend, true);

  await chooseLineAction(page, QUARTZ, 'Delete');
  await goBack(page);
  await expect(page.getByText('Synced')).toBeVisible();
  await tapQuickButton(friend, QUARTZ, '+16');
  await setOffline(friend, false);

  await expect(friend.getByTestId('toast')).toContainText('A friend removed a line');
});

test('a reply of a newer format pauses the outbox and asks for an update', async ({
  page,
  openDevice,
}) => {
  await shareWithFriend(page, openDevice);
  await page.context().route('**/sync', async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body: body.replaceAll('"type":"collected"', '"type":"traded"') });
  });

  await tapQuickButton(page, QUARTZ, '+16');

  await expect(page.getByTestId('sync-problem')).toContainText(
    /Update the app to sync.*1 change waiting/,
  );
  await expect(getAmount(page, QUARTZ)).toHaveText('16/72');
});
