import { expect, type Page } from '@playwright/test';

/** Waits until no text has moved for five frames, as when a sheet has finished opening. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    const readLayout = () =>
      Array.from(
        document.querySelectorAll('[dir=auto]'),
        (text) => text.getBoundingClientRect().top,
      ).join();
    let previousLayout = readLayout();
    for (let stableFrameCount = 0; stableFrameCount < 5;) {
      await new Promise(requestAnimationFrame);
      const layout = readLayout();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

/** Changes the system language. The app reads it again when it returns to the foreground. */
export async function setSystemLanguage(page: Page, language: 'en' | 'es') {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, language);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** Runs in the page. Returns a function that restores the sizes. */
function applyFontScale(fontScale: number) {
  // react-native-web drops the two props that limit scaling on phones, so they are read from React.
  function getMaxFontScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = document.querySelectorAll<HTMLElement>(
    '[dir=auto], [dir=auto] span, input, textarea',
  );
  const originals = Array.from(elements, (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, cssText: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of originals) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/** Runs `callback` with the page's text enlarged, as a phone's font scale does. */
export async function runWithFontScale(
  page: Page,
  fontScale: number,
  callback: () => Promise<void>,
) {
  await waitForStableLayout(page);
  const restoreSizes = await page.evaluateHandle(applyFontScale, fontScale);
  await callback();
  await restoreSizes.evaluate((restore) => restore());
}

/** Runs in the page. Text in a horizontal scroll view may extend past the window. */
function listClippedTexts() {
  const isInHorizontalScrollView = (element: Element | null): boolean => {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') ||
      isInHorizontalScrollView(element.parentElement)
    );
  };

  function isClipped(text: Element) {
    const box = text.getBoundingClientRect();
    const parentBox = text.parentElement.getBoundingClientRect();
    // Glyphs may exceed a tight line height, but never by half a line.
    const heightTolerance = parseFloat(getComputedStyle(text).fontSize) / 2;
    const isTruncated =
      text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + heightTolerance;
    const isOutsideParent = box.right > parentBox.right + 1 || box.bottom > parentBox.bottom + 1;
    const isOutsideWindow = box.left < 0 || box.right > window.innerWidth;
    return isTruncated || isOutsideParent || (isOutsideWindow && !isInHorizontalScrollView(text));
  }

  return Array.from(document.querySelectorAll('[dir=auto]:not(input, textarea)'))
    .filter((text) => text.checkVisibility() && isClipped(text))
    .map((text) => text.textContent);
}

/** Runs in the page. Returns the words of up to 15 letters that wrap onto a second line. */
function listBrokenWords() {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const { 0: word, index } of node.textContent.matchAll(/(?<!\S)\p{L}{2,15}(?!\p{L})/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(word);
    }
  }
  return brokenWords;
}

export async function expectNoBrokenWords(page: Page) {
  expect.soft(await page.evaluate(listBrokenWords)).toEqual([]);
}

export async function expectNoClippedText(page: Page) {
  await waitForStableLayout(page);
  expect.soft(await page.evaluate(listClippedTexts)).toEqual([]);
}
