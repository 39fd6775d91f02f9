import type { Page } from '@playwright/test';
import { openRow } from '../plan.ts';
import { getButton, goBack } from '../worlds.ts';
import { createBuild, pressButton, selectOption, type ScenarioContext } from './steps.ts';

/** A table's row always shows its controls. */
async function showControls(page: Page, itemName: string) {
  if (await page.getByRole('table').isHidden()) await openRow(page, itemName);
}

async function closeSheet(page: Page) {
  await getButton(page, 'Close').last().click();
}

export async function visitVillageViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Desert');
  await goBack(page);
  await getButton(page, 'Gather').click();
  await checkView("the village's Gather", page.getByTestId('plan-material'));
  await showControls(page, 'Cobblestone');
  await checkView("a material's controls", getButton(page, '+64, Cobblestone'));
  await pressButton(page, 'More about Cobblestone');
  await checkSheet(page, 'Cobblestone');
  await pressButton(page, '1 list');
  await checkSheet(page, 'Lists to plan together');
  await pressButton(page, 'How we play');
  await checkView('How we play', page.getByText('We have Silk Touch').last());
  await pressButton(page, /^Our farms/);
  await checkView('farms', page.getByRole('checkbox', { name: 'Iron Ingot' }));
  await closeSheet(page);
  await pressButton(page, /^Stations/);
  await checkView("the world's stations", page.getByRole('checkbox', { name: 'Stonecutter' }));

  await page.reload();
  await selectOption(page, 'Items');
  await checkView("the village's Items", page.getByTestId('item-total'));
  await showControls(page, 'Stone Bricks');
  await pressButton(page, 'More about Stone Bricks');
  await checkSheet(page, 'Stone Bricks');

  await createBuild(page, 'Desert', '6 chest');
  await selectOption(page, 'Gather');
  await page.getByTestId('plan-material').waitFor();
  await showControls(page, 'Any log');
  await pressButton(page, 'More about Any log');
  await getButton(page, 'I brought another kind').last().click();
  await checkView('kinds of log', page.getByRole('radio', { name: 'Birch Log' }));
}

export async function visitPlanViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Desert');
  await selectOption(page, 'Gather');
  await checkView('Gather', page.getByTestId('plan-material'));
  await selectOption(page, 'Craft');
  await checkView('Craft', page.getByTestId('plan-step'));
  await pressButton(page, /^Stations/);
  await checkSheet(page, 'Stations');
  await pressButton(page, 'Left over');
  await checkSheet(page, 'Left over');

  if (await page.getByRole('searchbox').isHidden()) await pressButton(page, 'Filter and sort');
  await page.getByRole('searchbox').fill('precision');
  await pressButton(page, '+1, Precision Mechanism');
  await checkSheet(page, 'Precision Mechanism');
  await page.getByRole('searchbox').fill('oak planks');
  await pressButton(page, 'How to get Oak Planks');
  await checkView('plan choices', page.getByText('I will gather this'));
  await pressButton(page, /^Wood/);
  await checkView('tag members', page.getByRole('radio', { name: 'Birch Planks' }));
}
