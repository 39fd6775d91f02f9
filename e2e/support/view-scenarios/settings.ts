import { chooseFile, downloadFile } from '../files.ts';
import { getButton, goBack, openTab } from '../worlds.ts';
import { createBuild, pressButton, type ScenarioContext } from './steps.ts';

export async function visitSettingsViews({ page, checkView, checkSheet }: ScenarioContext) {
  await createBuild(page, 'Swamp');
  await openTab(page, 'Settings');
  await checkView('Settings', page.getByText('Not signed in'));
  await pressButton(page, 'About');
  await checkView('About', page.getByText('Items and recipes come from'));
  await goBack(page);
  await pressButton(page, 'Back up and restore');
  await checkView('Backup', getButton(page, 'Save a backup'));
  const backup = await downloadFile(page, 'Save a backup');
  await chooseFile(page, backup.name, backup.content);
  await checkSheet(page, 'Backup of');
}
