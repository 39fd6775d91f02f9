import { expect, test } from './support/fixtures.ts';
import {
  chooseListAction,
  createListWithItems,
  enterAmount,
  getAmount,
  getLine,
  tapQuickButton,
} from './support/lists.ts';
import { getButton, goBack } from './support/worlds.ts';

const QUARTZ = 'Nether Quartz';

test('acceptance 3: +64 and Collected 10 complete a line and group as +74', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  await tapQuickButton(page, QUARTZ, '+64');
  await enterAmount(page, QUARTZ, 'Collected', '10');
  await expect(getAmount(page, QUARTZ)).toHaveText('72/72');
  await expect(getLine(page, QUARTZ)).toContainText('Complete · 2 extra');

  await goBack(page);
  await page.getByRole('button', { name: 'Activity' }).click();
  await expect(page.getByText(/^\+\d+ Nether Quartz \(/)).toHaveText(
    '+74 Nether Quartz (2 entries)',
  );
});

test('acceptance 4: Missing 82 on 0/282 gives 200/282', async ({ page }) => {
  await createListWithItems(page, { 'Spruce Log': 282 });
  await enterAmount(page, 'Spruce Log', 'Missing', '82');
  await expect(getAmount(page, 'Spruce Log')).toHaveText('200/282');
  await expect(getLine(page, 'Spruce Log')).toContainText('82 left');
});

test('acceptance 5: a negative amount shows an error and changes nothing', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  await enterAmount(page, QUARTZ, 'Collected', '−5');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.reload();
  await expect(getAmount(page, QUARTZ)).toHaveText('0/72');
});

test('Total held reads a thousands separator', async ({ page }) => {
  await createListWithItems(page, { Stone: 2400 });
  await enterAmount(page, 'Stone', 'Total held', ' 1.000 ');
  await expect(getAmount(page, 'Stone')).toHaveText('1,000/2,400');
});

test("amounts read in the item's own stack size", async ({ page }) => {
  await createListWithItems(page, { 'Ender Pearl': 450 });
  await expect(page.getByLabel('1 shulker box + 1 stack + 2')).toHaveText('1 sb 1 st 2');
});

test('twenty fast taps on +1 add exactly 20', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  await getButton(page, `+1, ${QUARTZ}`).click({ clickCount: 20 });
  await expect(getAmount(page, QUARTZ)).toHaveText('20/72');
});

test('a shown amount survives an immediate reload', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  for (const expectedText of ['16/72', '32/72', '48/72']) {
    await tapQuickButton(page, QUARTZ, '+16');
    await expect(getAmount(page, QUARTZ)).toHaveText(expectedText);
    await page.reload();
    await expect(getAmount(page, QUARTZ)).toHaveText(expectedText);
  }
});

test('fast taps of +16, +64 and +1 at 0/72 show only stored amounts', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  const shownTexts = await getAmount(page, QUARTZ).evaluateHandle((amount) => {
    const texts: string[] = [];
    new MutationObserver(() => texts.push(amount.textContent)).observe(amount, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });
  // One task makes all three taps, so that none is committed before the last.
  await getLine(page, QUARTZ).evaluate((line) => {
    for (const label of ['+16', '+64', '+1']) {
      line.querySelector<HTMLElement>(`[aria-label^="${label},"]`).click();
    }
  });
  await expect(getLine(page, QUARTZ)).toContainText('Complete · 9 extra');
  expect([['16/72', '72/72'], ['72/72']]).toContainEqual(await shownTexts.jsonValue());
});

test('two presses of Save in one frame log once', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  await getAmount(page, QUARTZ).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await tapQuickButton(page, QUARTZ, '+1');
  await expect(getAmount(page, QUARTZ)).toHaveText('11/72');
});

test('Mark done can be undone from its toast', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  await tapQuickButton(page, QUARTZ, '+16');
  await tapQuickButton(page, QUARTZ, 'Mark done');
  await expect(page.getByTestId('toast')).toContainText('Nether Quartz marked done');
  await getButton(page, 'Undo').click();
  await expect(getAmount(page, QUARTZ)).toHaveText('16/72');
});

test('the list menu undoes entries one after another', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 200 });
  for (const label of ['+1', '+16', '+64']) await tapQuickButton(page, QUARTZ, label);
  await expect(getAmount(page, QUARTZ)).toHaveText('81/200');
  await chooseListAction(page, 'Undo last change');
  await chooseListAction(page, 'Undo last change');
  await expect(getAmount(page, QUARTZ)).toHaveText('1/200');
});

test('the list menu undoes an entry whose write is still queued', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 200 });
  await tapQuickButton(page, QUARTZ, '+1');
  await expect(page.getByTestId('toast')).toContainText('+1');
  const worker = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const { promise, resolve } = Promise.withResolvers<undefined>();
    Worker.prototype.postMessage = function (...args) {
      void promise.then(() => postMessage.apply(this, args));
    };
    return { resume: () => resolve(undefined) };
  });
  await tapQuickButton(page, QUARTZ, '+16');
  await chooseListAction(page, 'Undo last change');
  await worker.evaluate(({ resume }) => resume());
  await expect(getAmount(page, QUARTZ)).toHaveText('1/200');
});

test('completing a line moves no button', async ({ page }) => {
  await createListWithItems(page, { Stone: 2400, [QUARTZ]: 72 });
  const measureButtons = () =>
    Promise.all(['Stone', QUARTZ].map((name) => getButton(page, `+64, ${name}`).boundingBox()));
  await tapQuickButton(page, QUARTZ, '+1');
  const boxesBefore = await measureButtons();
  await tapQuickButton(page, 'Stone', 'Mark done');
  await expect(getAmount(page, 'Stone')).toHaveText('2,400/2,400');
  expect(await measureButtons()).toEqual(boxesBefore);
});

test('a tap changes nothing in other rows', async ({ page }) => {
  await createListWithItems(page, { Stone: 100, [QUARTZ]: 72 });
  await tapQuickButton(page, QUARTZ, '+1');
  const mutations = await getLine(page, 'Stone').evaluateHandle((row) => {
    const records: MutationRecord[] = [];
    new MutationObserver((batch) => records.push(...batch)).observe(row, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return records;
  });
  await tapQuickButton(page, QUARTZ, '+16');
  await expect(getAmount(page, QUARTZ)).toHaveText('17/72');
  expect(await mutations.evaluate((records) => records.length)).toBe(0);
});

test('a failed write tells the player and shows no new amount', async ({ page }) => {
  await createListWithItems(page, { [QUARTZ]: 72 });
  await expect(getAmount(page, QUARTZ)).toBeVisible();
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('Simulated storage failure.');
    };
  });
  await tapQuickButton(page, QUARTZ, '+16');
  await expect(page.getByTestId('toast')).toContainText('not saved');
  await expect(getAmount(page, QUARTZ)).toHaveText('0/72');
});
