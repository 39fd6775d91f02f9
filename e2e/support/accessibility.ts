import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { waitForStableLayout } from './text-layout.ts';

/** Runs every axe rule on the page, once nothing on it moves. */
export async function expectAccessible(page: Page) {
  await waitForStableLayout(page);
  // Legacy mode skips the blank page that axe opens to merge the results of frames; the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect.soft(findings).toEqual([]);
}
