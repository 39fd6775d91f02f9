import { createBuild, pressButton, selectOption, type ScenarioContext } from './steps.ts';

export async function visitPlanViews({ page, checkView }: ScenarioContext) {
  await createBuild(page, 'Desert');
  await selectOption(page, 'Gather');
  await checkView('Gather', page.getByTestId('plan-material'));
  await selectOption(page, 'Craft');
  await checkView('Craft', page.getByTestId('plan-step'));
  await pressButton(page, 'Filter and sort');
  await page.getByRole('searchbox').fill('oak planks');
  await pressButton(page, 'How to get Oak Planks');
  await checkView('plan choices', page.getByText('I will gather this'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Oak Planks/ })
    .first()
    .click();
  await checkView('tag members', page.getByRole('radio', { name: 'Birch Planks' }));

  await createBuild(page, 'Desert', '3 stone bricks');
  await selectOption(page, 'Gather');
  await checkView('fuel, stations and leftovers', page.getByTestId('plan-station'));
}
