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
