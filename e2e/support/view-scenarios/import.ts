import { chooseFile } from '../files.ts';
import { previewText } from '../import-list.ts';
import { chooseListAction } from '../lists.ts';
import { getButton } from '../worlds.ts';
import { createBuild, pressButton, type ScenarioContext } from './steps.ts';

export async function visitImportViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Swamp');
  await chooseListAction(page, 'Update from text or file');
  await chooseFile(page, 'barn.litematic', 'x');
  await checkView('import', page.getByText('This is a schematic'));
  await previewText(page, '10 cobblestne\nglass\n80 oak planks\n4 osmium ingot');
  await checkView('import preview', getButton(page, 'Update list'));
  await pressButton(page, 'Fix: 10 cobblestne');
  await checkSheet(page, 'Edit row');
  await pressButton(page, 'Update list');
  await checkSheet(page, 'still need a decision');
}
