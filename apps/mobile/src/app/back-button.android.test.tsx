import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  createWorld,
  enterText,
  findControl,
  findText,
  launchApp,
  pressControl,
} from './test-support/app-driver.tsx';

function pressBackButton() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  await launchApp();
  await createWorld();
});

test('the back button leaves a screen', async () => {
  await pressBackButton();
  expect(await findControl('heading', 'Worlds')).toBeOnTheScreen();
});

test('the back button closes a sheet and stays on its screen', async () => {
  await pressControl('button', 'New list');
  await pressBackButton();
  expect(await findControl('heading', 'Survival')).toBeOnTheScreen();
});

test('the back button closes only the upper of two sheets', async () => {
  await pressControl('button', 'New list');
  await enterText('Name', 'Barn');
  await pressBackButton();
  await findText('Discard your changes?');
  await pressBackButton();
  expect(await findControl('button', 'Create list')).toBeOnTheScreen();
});

test('the back button ends a selection and stays on its list', async () => {
  await pressControl('button', 'New list');
  await pressControl('radio', 'Tasks');
  await enterText('Name', 'Groundwork');
  await pressControl('button', 'Create list');
  await pressControl('button', 'Add task');
  await enterText('Task', 'Dig');
  await pressControl('button', 'Save');
  await pressControl('button', 'Options for Dig');
  await pressControl('button', 'Select lines');
  await findText('1 selected');
  await pressBackButton();
  expect(await findControl('button', 'Options for Dig')).toBeOnTheScreen();
});
