import { expectAccessible } from './support/accessibility.ts';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/chromium.ts';
import { test } from './support/fixtures.ts';
import { importList } from './support/import-list.ts';
import { tapQuickButton } from './support/lists.ts';
import {
  expectNoBrokenWords,
  expectNoClippedText,
  runWithFontScale,
  setSystemLanguage,
} from './support/text-layout.ts';
import { createViewChecker } from './support/view-checker.ts';
import { VIEW_SCENARIOS } from './support/view-scenarios/index.ts';
import { createWorld, goBack } from './support/worlds.ts';

const THEMES = ['Plains', 'Cherry', 'Nether', 'Ocean', 'Desert', 'Taiga', 'Swamp', 'The End'];
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

async function expectSpanishTextToFit(page) {
  await setSystemLanguage(page, 'es');
  await runWithFontScale(page, 2, () => expectNoClippedText(page));
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await expectNoClippedText(page);
  await expectNoBrokenWords(page);
  await page.setViewportSize(PHONE_VIEWPORT);
  await setSystemLanguage(page, 'en');
}

async function expectAccessibleInBothAppearances(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

// Sheets open and close without animation, which shortens every scenario.
test.use({ reducedMotion: 'reduce' });

for (const [title, options, checkPage] of [
  ['axe finds no violation on a light phone', { colorScheme: 'light' }, expectAccessible],
  [
    'axe finds no violation on a dark desktop',
    { colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
    expectAccessible,
  ],
  ['Spanish text is not cut off at 200% or at 320 points', {}, expectSpanishTextToFit],
]) {
  test.describe(title, () => {
    test.use(options);
    for (const [area, visitViews] of Object.entries(VIEW_SCENARIOS)) {
      test(`in ${area}`, async ({ page, openDevice }) => {
        await visitViews({ page, openDevice, ...createViewChecker(checkPage) });
      });
    }
  });
}

for (const theme of THEMES) {
  test(`axe finds no violation in the theme ${theme}`, async ({ page }) => {
    await createWorld(page, 'Survival', { theme });
    await importList(page, '64 stone\n20 glass');
    await tapQuickButton(page, 'Stone', '+64');
    await page.getByText('+64 Stone', { exact: true }).waitFor();
    await expectAccessibleInBothAppearances(page);
    await goBack(page);
    await page.getByText('% gathered').waitFor();
    await expectAccessibleInBothAppearances(page);
  });
}
