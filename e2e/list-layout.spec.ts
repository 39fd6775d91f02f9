import { expectAccessible } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import {
  enterAmount,
  fillStorage,
  getAmount,
  getLine,
  pickItem,
  readLineNames,
  requestItems,
} from './support/lists.ts';
import { createWorld, getButton } from './support/worlds.ts';

const WOODS = ['spruce', 'oak', 'birch', 'dark oak', 'cherry', 'jungle', 'acacia'];
const SHAPES = ['planks', 'log', 'stairs', 'slab', 'fence gate', 'pressure plate'];
const MATERIALS = [
  ...WOODS.flatMap((wood) =>
    SHAPES.map((shape, index) => `${4921 - index * 900} ${wood} ${shape}`),
  ),
  '9000 tuff bricks',
  '1240 tuff',
].join('\n');

/** Counts the lines that lie wholly above the tab bar, or the window's lower edge. */
function countVisibleLines(page) {
  return page.getByTestId('material-line').evaluateAll(
    (rows) =>
      rows.filter((row) => {
        const { left, right, top, bottom } = row.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) =>
          row.contains(document.elementFromPoint((left + right) / 2, y)),
        );
      }).length,
  );
}

test('a phone shows six lines below the Storage bar and a group heading', async ({ page }) => {
  await createWorld(page);
  await fillStorage(page, '64 tuff');
  await importList(page, MATERIALS);
  await getButton(page, 'Filter and sort').click();
  await page.getByRole('checkbox', { name: 'By family' }).click();
  await getButton(page, 'Filter and sort').click();
  await expect(page.getByText('Spruce · 6 lines')).toBeInViewport();
  await expect(page.getByText('Storage can fill')).toBeInViewport();
  await expect.poll(() => countVisibleLines(page)).toBeGreaterThanOrEqual(6);
});

test.describe('a long list', () => {
  test.beforeEach(async ({ page }) => {
    await createWorld(page);
    await importList(page, MATERIALS);
  });

  test('has controls of 44 points on a phone', async ({ page }) => {
    await getLine(page, 'Spruce Planks').waitFor();
    const sides = await getLine(page, 'Spruce Planks')
      .getByRole('button')
      .evaluateAll((buttons: HTMLElement[]) =>
        buttons.map((button) => Math.min(button.offsetWidth, button.offsetHeight)),
      );
    expect(sides).toHaveLength(6);
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  });

  test('returns to its top when it is filtered', async ({ page }) => {
    await getButton(page, 'Filter and sort').click();
    await getLine(page, 'Spruce Planks').hover();
    await page.mouse.wheel(0, 5000);
    await expect(getLine(page, 'Tuff Bricks')).toBeInViewport();
    await page.getByRole('searchbox').fill('oak');
    await expect(getLine(page, 'Oak Planks')).toBeInViewport({ ratio: 1 });
  });

  test('confirms a request that lands below the fold', async ({ page }) => {
    await requestItems(page, { Glass: 10 });
    await expect(page.getByTestId('toast')).toContainText('added');
  });

  test('shows a requested quantity of 100000 whole at 320 points', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await getButton(page, 'Quick Request').click();
    await pickItem(page, 'Glass');
    const field = page.getByRole('textbox', { name: 'Quantity' });
    await field.fill('100000');
    expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  });

  test.describe('in a wide window', () => {
    test.use({ viewport: { width: 1440, height: 900 } });

    test('shows 20 rows', async ({ page }) => {
      await expect.poll(() => countVisibleLines(page)).toBeGreaterThanOrEqual(20);
    });

    test('is an accessible table', async ({ page }) => {
      await page.getByRole('checkbox', { name: 'By family' }).click();
      await expect(page.getByRole('rowheader', { name: 'Spruce' })).toBeVisible();
      await expectAccessible(page);
    });

    test('logs and undoes from the keyboard', async ({ page }) => {
      await getLine(page, 'Spruce Planks').waitFor();
      await page.keyboard.type('/tuff\n3st+12\n');
      await expect(getAmount(page, 'Tuff')).toHaveText('204/1,240');
      await expect(getButton(page, '+1, Tuff')).toBeVisible();
      await page.keyboard.press('Control+z');
      await expect(getAmount(page, 'Tuff')).toHaveText('0/1,240');
    });

    test('moves between rows with the arrows', async ({ page }) => {
      await getLine(page, 'Spruce Planks').waitFor();
      for (const key of ['ArrowDown', 'ArrowDown', 'Enter', '5', 'Enter'])
        await page.keyboard.press(key);
      await expect(getAmount(page, 'Spruce Log')).toHaveText('5/4,021');
    });

    test('opens the three modes from an amount', async ({ page }) => {
      await enterAmount(page, 'Spruce Planks', 'Missing', '21');
      await expect(getAmount(page, 'Spruce Planks')).toHaveText('4,900/4,921');
    });

    test('shows Mark done in words', async ({ page }) => {
      await expect(getButton(page, 'Mark done, Spruce Planks')).toHaveText('Mark done');
    });

    test('calls a line with a surplus complete', async ({ page }) => {
      await enterAmount(page, 'Spruce Planks', 'Collected', '4923');
      await expect(getLine(page, 'Spruce Planks')).toContainText(/4,921\/4,921.*2 extra.*Complete/);
    });

    test('remembers its sorted column', async ({ page }) => {
      await getButton(page, 'Need').click();
      await expect(getLine(page, 'Tuff Bricks')).toBeInViewport();
      await page.reload();
      await expect.poll(async () => (await readLineNames(page))[0]).toBe('Tuff Bricks');
    });
  });
});
