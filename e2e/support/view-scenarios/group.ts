import { askForPart, getActivityRow } from '../group.ts';
import { chooseLineAction, tapQuickButton } from '../lists.ts';
import { shareWithFriend } from '../sharing.ts';
import { getButton, goBack } from '../worlds.ts';
import { createBuild, pressButton, type ScenarioContext } from './steps.ts';

export async function visitGroupViews({
  page,
  openDevice,
  checkView,
  checkSheet,
}: ScenarioContext) {
  await createBuild(page, 'Taiga');
  const { friend, friendName } = await shareWithFriend(page, openDevice);
  await tapQuickButton(page, 'Stone Bricks', '+64');
  await askForPart(page, 'Stone Bricks', friendName, '2 sb');
  await chooseLineAction(page, 'Stone Bricks', 'Ask or split…');
  await checkSheet(page, 'Stone Bricks');

  await goBack(friend);
  await checkView('news and jobs', friend.getByTestId('job-row'));
  await pressButton(friend, 'All jobs');
  await friend.getByText('0 gathered').first().waitFor();
  await friend.getByRole('main').getByTestId('job-row').click();
  await checkView("a member's page", getButton(friend, 'Hand back'));
  await pressButton(friend, 'Enter an amount');
  await checkSheet(friend, 'Stone Bricks');
  await pressButton(friend, 'Copy for chat');
  await getButton(friend, 'Copy').waitFor();
  await checkSheet(friend, 'Copy for chat');
  await goBack(friend);

  await pressButton(friend, /^Activity/);
  await checkView('Activity with news', friend.getByText('Before your last visit'));
  await getActivityRow(friend, 'Import').click();
  await friend.getByTestId('change-row').first().waitFor();
  await checkSheet(friend, 'Import');
  await pressButton(friend, 'All lists');
  await checkSheet(friend, 'Activity of a list');
  await pressButton(friend, 'Contributions');
  await checkView('Contributions', friend.getByText('64 gathered'));
}
