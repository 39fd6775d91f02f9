import { expect } from '@playwright/test';
import { chooseLineAction, getAmount, getLine, pickItem } from '../lists.ts';
import { createList, createWorld, getButton } from '../worlds.ts';
import { LIST_NAME, pressButton, WORLD_NAME, type ScenarioContext } from './steps.ts';

export async function visitLineViews({ page, checkView, checkSheet }: ScenarioContext) {
  const itemName = 'Polished Blackstone Brick Stairs';
  await createWorld(page, WORLD_NAME, { theme: 'Ocean' });
  await createList(page, LIST_NAME, 'Project');
  await checkView('empty project', page.getByText('An empty project'));
  await pressButton(page, 'Quick Request');
  await checkView('item search', page.getByTestId('item-choice'));
  await pickItem(page, itemName);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1000000');
  await checkView('Quick Request', getButton(page, 'Add 1 item'));
  await pressButton(page, 'Add 1 item');
  await getLine(page, itemName).waitFor();
  await pressButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Task' }).fill('Light the tunnel under the river');
  await checkView('Add task', getButton(page, 'Save'));
  await getButton(page, 'Save').click();

  await chooseLineAction(page, itemName, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Top chest, left of the furnaces');
  await checkView('note', getButton(page, 'Save'));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkView('project', getLine(page, itemName).getByText('Top chest'));
  await getAmount(page, itemName).click();
  await checkSheet(page, itemName);
  await pressButton(page, `Options for ${itemName}`);
  await checkSheet(page, itemName);
  await chooseLineAction(page, itemName, 'Edit target');
  await checkSheet(page, 'Edit target');
  await chooseLineAction(page, itemName, 'Replace item');
  await pickItem(page, 'Tinted Glass');
  await checkView('replacement', getButton(page, 'Replace 1 line'));
}
