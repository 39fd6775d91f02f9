import { chooseFile, downloadFile } from '../files.ts';
import { getButton, goBack, openTab } from '../worlds.ts';
import { createBuild, pressButton, type ScenarioContext } from './steps.ts';

export async function visitSettingsViews({ page, checkView, checkSheet }: ScenarioContext) {
  await page.addInitScript('navigator.storage.persist = async () => false');
  await createBuild(page, 'Swamp');
  await goBack(page);
  await pressButton(page, 'Your browser may erase this world');
  await checkSheet(page, 'Keep this world safe');
  await openTab(page, 'Settings');
  await checkView('Settings', page.getByText('Not signed in'));
  await pressButton(page, 'About');
  await checkView('About', page.getByText('Items and recipes come from'));
  await pressButton(page, 'Open-source licenses');
  await checkView('Licenses', page.getByText('@babel/runtime'));
  await pressButton(page, '@babel/runtime');
  await checkSheet(page, '@babel/runtime');
  await goBack(page);
  await goBack(page);
  await pressButton(page, 'Back up and restore');
  await checkView('Backup', getButton(page, 'Save a backup'));
  const backup = await downloadFile(page, 'Save a backup');
  await chooseFile(page, backup.name, backup.content);
  await checkSheet(page, 'Backup of');
}
