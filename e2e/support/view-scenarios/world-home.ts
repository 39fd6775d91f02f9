import { chooseCardAction, createWorld, getButton, openSampleVillage } from '../worlds.ts';
import { pressButton, type ScenarioContext } from './steps.ts';

export async function visitWorldHomeViews({ page, checkView, checkSheet }: ScenarioContext) {
  await openSampleVillage(page);
  await checkView('sample village', page.getByText('% gathered'));
  await page.keyboard.press('?');
  await checkSheet(page, 'Keys');
  await chooseCardAction(page, 'Blacksmith', 'Note and coordinates');
  await checkSheet(page, 'Note and coordinates');

  await pressButton(page, 'Quick Request');
  await page.getByRole('searchbox').fill('Flux capacitor');
  await pressButton(page, 'as a custom item');
  await checkView('custom item and suggestions', getButton(page, 'Add 1 item'));
  await pressButton(page, 'Choose an icon');
  await checkSheet(page, 'Choose an icon');

  await createWorld(page);
  await checkView('empty world', page.getByText('What are you building?'));
}
