import type { Page } from '@playwright/test';

export const ADD_ACTION = 'Add ingredients to list';

export function getTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}
