import { getButton, openTab } from '../worlds.ts';
import { createBuild, pressButton, selectOption, type ScenarioContext } from './steps.ts';

export async function visitCatalogViews({ page, checkView, checkSheet }: ScenarioContext) {
  await page.goto('/favorites');
  await checkView('no favorites', page.getByRole('heading', { level: 2 }));
  await openTab(page, 'Catalog');
  await checkView('Catalog', page.getByTestId('item-row'));
  await pressButton(page, 'Ponder guides');
  await checkView('guides', page.getByRole('heading', { name: 'Making power' }));
  await page.goto('/catalog/guides/press?step=4');
  await checkView('guide', page.getByRole('img', { name: 'Picture for step 4' }));
  await pressButton(page, 'Add parts to list');
  await checkSheet(page, 'Add to a list');

  await createBuild(page, 'Taiga');
  await page.goto('/catalog/items/create:precision_mechanism');
  await checkView('sequenced recipe', page.getByText('In this order, 5 times'));
  await page.goto('/catalog/items/minecraft:chainmail_helmet');
  await checkView('dynamic recipe', page.getByText('See original requirements'));
  await page.goto('/catalog/items/minecraft:potion');
  await checkView('variants', page.getByText('Awkward Potion'));
  await pressButton(page, 'Version 26.4');
  await checkSheet(page, 'Game version');
  await page.goto('/catalog/items/minecraft:emerald');
  await checkView('sources', page.getByTestId('item-source'));
  await page.goto('/catalog/items/minecraft:piston');
  await pressButton(page, 'Add Piston to favorites');
  await checkView('shaped recipe', getButton(page, 'Add ingredients to list'));
  await pressButton(page, 'other planks');
  await checkSheet(page, 'Any of these works');
  await pressButton(page, 'Add ingredients to list');
  await checkSheet(page, 'Add ingredients');
  await selectOption(page, 'Used in');
  await checkView('uses', page.getByText('Sticky Piston'));
  await openTab(page, 'Favorites');
  await checkView('Favorites', page.getByTestId('item-row').filter({ hasText: 'Piston' }));
}
