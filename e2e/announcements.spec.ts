import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { createListWithItems, tapQuickButton } from './support/lists.ts';
import { shareWithFriend } from './support/sharing.ts';
import { getButton, goBack } from './support/worlds.ts';

/** Records the text of each node added to a live region, which is what a screen reader speaks. */
function recordAnnouncements(page: Page) {
  return page.evaluateHandle(() => {
    const announcements: string[] = [];
    const observer = new MutationObserver((mutations) => {
      const addedNodes = mutations.flatMap((mutation) => [...mutation.addedNodes]);
      announcements.push(...addedNodes.map((node) => node.textContent));
    });
    for (const region of document.querySelectorAll('[aria-live], [role=status]')) {
      observer.observe(region, { childList: true, subtree: true });
    }
    return announcements;
  });
}

test('each of two equal entries is announced', async ({ page }) => {
  await createListWithItems(page, { Glass: 100 });
  const announcements = await recordAnnouncements(page);
  const expected = expect.stringContaining('+16 Glass');

  await tapQuickButton(page, 'Glass', '+16');
  await expect.poll(() => announcements.jsonValue()).toEqual([expected]);
  await tapQuickButton(page, 'Glass', '+16');

  await expect.poll(() => announcements.jsonValue()).toEqual([expected, expected]);
});

test("a friend's entry in the open list is announced", async ({ page, openDevice }) => {
  await createListWithItems(page, { Glass: 100 });
  const { friend, friendName } = await shareWithFriend(page, openDevice);
  const announcements = await recordAnnouncements(page);

  await tapQuickButton(friend, 'Glass', '+16');

  await expect.poll(() => announcements.jsonValue()).toEqual([`${friendName} · +16 Glass`]);
});

test("a friend's entry is announced in the whole village", async ({ page, openDevice }) => {
  await createListWithItems(page, { Glass: 100 });
  const { friend, friendName } = await shareWithFriend(page, openDevice);
  await goBack(page);
  await getButton(page, 'Gather').click();
  await page.getByTestId('plan-material').waitFor();
  const announcements = await recordAnnouncements(page);

  await tapQuickButton(friend, 'Glass', '+16');

  await expect.poll(() => announcements.jsonValue()).toEqual([`${friendName} · +16 Glass`]);
});
