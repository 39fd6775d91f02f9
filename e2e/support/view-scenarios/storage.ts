import { previewText } from '../import-list.ts';
import { getHaulField, getStorageRow, openStorage } from '../storage.ts';
import { getButton, goBack } from '../worlds.ts';
import { createBuild, pressButton, type ScenarioContext } from './steps.ts';

export async function visitStorageViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Taiga');
  await goBack(page);
  await openStorage(page);
  await checkView('empty Storage', page.getByText('Storage is empty'));
  await pressButton(page, 'Paste a list');
  await previewText(page, '12345 cobblestone (by the gate)\n2 precision mechanism\n6 chest');
  await checkView('Storage preview', getButton(page, 'Replace amounts'));
  await pressButton(page, 'Replace amounts');
  await checkView('Storage', page.getByText('Storage can fill'));
  await getStorageRow(page, 'Cobblestone').getByText('12,345', { exact: true }).click();
  await checkSheet(page, 'Cobblestone');
  await goBack(page);

  await pressButton(page, 'Log a haul');
  await checkView('an empty haul', page.getByText('Still needed'));
  await getHaulField(page).fill('5 cobblestne, 9 sb precision mechanism (spare)');
  await page.getByTestId('haul-item').getByRole('button').click();
  await checkView('Log a haul', getButton(page, '+1 sb, Precision Mechanism'));
  await pressButton(page, 'All items');
  await checkSheet(page, 'Pick an item');
}
