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
  await previewText(
    page,
    'Item,Total,Ana\ncobblestne,10,3\nglass\n20-30 ladders\noak planks,80,70\nosmium ingot,4,1',
  );
  const answer = page.getByRole('radio', { name: 'What we have' });
  await checkView('import question', answer);
  await answer.click();
  await checkView('import preview', getButton(page, 'Update list'));
  await pressButton(page, 'Fix: cobblestne');
  await checkSheet(page, 'Edit row');
  await pressButton(page, 'Update list');
  await checkSheet(page, 'still need a decision');
}
