import { screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { Keyboard, Linking, Platform } from 'react-native';
import { createHttpSyncApi } from '../data/sync/http-sync-api.ts';
import { secureStorage } from '../platform/secure-storage';
import { browserSignIn } from '../platform/sign-in/browser-sign-in';
import { nativeSignIn } from '../platform/sign-in/native-sign-in.ts';
import {
  createListWithItem,
  createWorld,
  enterText,
  findControl,
  findText,
  launchApp,
  pressControl,
  pressText,
  restartApp,
} from './test-support/app-driver.tsx';

describe('a list, with no server address', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await createListWithItem('Piston', 72);
    await pressControl('button', '+64, Piston');
    await findText('64/72');
  });

  it('keeps a logged amount across a restart', async () => {
    await restartApp(services);
    await pressText('Survival');
    await pressText('Town hall');
    expect(await findText('64/72')).toBeOnTheScreen();
  });

  it('takes an exact amount from the amount sheet', async () => {
    await pressText('64/72');
    await pressControl('radio', 'Missing');
    await enterText('Amount', '2');
    await pressControl('button', 'Save');
    expect(await findText('70/72')).toBeOnTheScreen();
  });

  it('lists the raw materials in Gather', async () => {
    await pressControl('radio', 'Gather');
    expect(await findText('Cobblestone')).toBeOnTheScreen();
  });

  it('shows the entry in Activity', async () => {
    await pressControl('button', 'Back');
    await pressText('Activity');
    await findControl('heading', 'Activity');
    expect(await findText(/\+64 Piston/)).toBeOnTheScreen();
  });

  it('shows the item in the whole village', async () => {
    await pressControl('button', 'Back');
    await pressText('Gather');
    await pressControl('radio', 'Items');
    expect(await findText('Piston')).toBeOnTheScreen();
  });
});

describe('the other screens, with no server address', () => {
  beforeEach(() => launchApp());

  it('finds an item in the Catalog and shows its recipe', async () => {
    await pressControl('tab', 'Catalog');
    await enterText('Search items', 'tuberia');
    await pressText('Fluid Pipe');
    expect(await findControl('button', /^Add ingredients/)).toBeOnTheScreen();
  });

  it('lists a starred item in Favorites', async () => {
    await pressControl('tab', 'Catalog');
    await enterText('Search items', 'quartz');
    await pressControl('button', 'Add Nether Quartz to favorites');
    await pressControl('tab', 'Favorites');
    await findControl('heading', 'Favorites');
    expect(await findText('Nether Quartz')).toBeOnTheScreen();
  });

  it('pages through a guide', async () => {
    await pressControl('tab', 'Catalog');
    await pressControl('button', /Ponder guides/);
    await pressText(/\d+ steps/);
    await pressControl('button', 'Next');
    expect(await findControl('img', /^Picture for step 2/)).toBeOnTheScreen();
  });

  it('opens the import screen', async () => {
    await createWorld();
    await pressText(/^Import/);
    expect(await findControl('heading', /^Import/)).toBeOnTheScreen();
  });

  it('switches to Spanish in Settings', async () => {
    await pressControl('tab', 'Settings');
    await pressControl('radio', 'Español');
    expect(await findControl('heading', 'Ajustes')).toBeOnTheScreen();
  });

  it('offers no sharing', async () => {
    await createWorld();
    expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
  });

  it('closes the keyboard when it asks about discarding typed text', async () => {
    await pressControl('button', 'New world');
    await enterText('Name', 'Survival');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressControl('button', 'Close');
    await findText('Discard your changes?');
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('with a server address', () => {
  const sharing = {
    serverUrl: 'https://server.invalid',
    api: createHttpSyncApi('https://server.invalid'),
    signInProvider: Platform.OS === 'ios' ? nativeSignIn : browserSignIn,
    secureStorage,
  };

  it('asks for sign-in on the Share screen', async () => {
    await launchApp({ sharing });
    await createWorld();
    await pressControl('button', /^Share/);
    expect(await findText('Sign in to share')).toBeOnTheScreen();
  });

  it('opens Join from an https link that a slow cold start reports late', async () => {
    const link = 'https://server.invalid/join/ABCD2345#world=Cherry+%26+Oak&from=Sam';
    jest.mocked(Linking.getInitialURL).mockImplementationOnce(() => sleep(600, link));
    await launchApp({ sharing });
    expect(await findText('Sam invites you to “Cherry & Oak”')).toBeOnTheScreen();
  });

  it('opens Join from an invite link', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('villageplanner://join/ABCD2345');
    await launchApp({ sharing });
    expect(await findText('Sign in to join')).toBeOnTheScreen();
  });
});
