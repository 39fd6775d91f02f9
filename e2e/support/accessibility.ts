import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs every axe rule on the page as it is now. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(findings).toEqual([]);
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
  return Array.from(document.querySelectorAll('[dir=auto]'))
    .filter((text) => text.checkVisibility() && !isInHorizontalScrollView(text))
    .filter(
      (text) =>
        text.getBoundingClientRect().right > window.innerWidth ||
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 4,
    )
    .map((text) => text.textContent);
}

export async function expectNoClippedText(page: Page) {
  expect(await page.evaluate(listClippedTexts)).toEqual([]);
}
