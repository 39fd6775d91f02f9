import type { Page } from '@playwright/test';
import { importList } from '../import-list.ts';
import type { ViewChecker } from '../view-checker.ts';
import { createWorld } from '../worlds.ts';

export interface ScenarioContext extends ViewChecker {
  page: Page;
  openDevice: () => Promise<Page>;
}

export const WORLD_NAME = 'The Grand Central Overworld Rail Station';
export const LIST_NAME = 'Platforms and tunnels';
const MATERIALS = '12400 stone bricks\n282 oak planks\n24 precision mechanism\n3 cake\n6 chest';

/** Presses the first button whose name contains `name`. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name }).last().click();
}

export async function createBuild(page: Page, theme: string, materials = MATERIALS) {
  await createWorld(page, WORLD_NAME, { theme, packs: ['Create', 'Goety'] });
  await importList(page, materials, LIST_NAME);
}
