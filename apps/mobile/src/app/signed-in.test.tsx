import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { runInNewContext } from 'node:vm';
import { AppState, Linking, View } from 'react-native';
import { createMemoryBackend } from '../../../../dev/server/memory-backend.ts';
import { secureStorage } from '../platform/secure-storage';
import { createApp } from './create-app.tsx';
import {
  createListWithItem,
  createTestServices,
  findControl,
  findText,
  launchApp,
  pressControl,
  pressText,
  restartApp,
} from './test-support/app-driver.tsx';

const ORIGIN = 'https://server.invalid';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key)?.value ?? null),
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

// The server shares this realm, from which the setup has removed what Hermes lacks.
Intl.Segmenter = runInNewContext('Intl.Segmenter');

function createSharing(backend, playerName: string) {
  const signInProvider = { flow: 'browser', signIn: () => backend.signIn(playerName) };
  return { serverUrl: ORIGIN, webAppUrl: ORIGIN, api: backend.api, signInProvider, secureStorage };
}

function listAppStateSubscriptions() {
  return [...jest.mocked(AppState.addEventListener).mock.calls];
}

function setAppState(state: string, subscriptions = listAppStateSubscriptions()) {
  return act(() =>
    subscriptions.forEach(([type, listener]) => type === 'change' && listener(state)),
  );
}

beforeEach(() => {
  mockKeychain.clear();
  jest.mocked(AppState.addEventListener).mockClear();
});

// Stops the sync engines' timers.
afterEach(() => setAppState('background'));

describe('a session', () => {
  let services;

  async function restartInSettings() {
    await restartApp(services);
    await pressControl('tab', 'Settings');
  }

  beforeEach(async () => {
    services = await launchApp({ sharing: createSharing(createMemoryBackend(), 'Owner') });
    await pressControl('tab', 'Settings');
    await pressControl('button', 'Sign in with Apple');
    await findControl('button', 'Sign out');
  });

  it('is kept in a keychain item that no backup copies to another phone', () => {
    expect([...mockKeychain.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);
  });

  it('survives a restart', async () => {
    await restartInSettings();
    expect(await findText('Owner')).toBeOnTheScreen();
  });

  it('leaves the keychain at sign-out', async () => {
    await pressControl('button', 'Sign out');
    await findText('Not signed in');
    await waitFor(() => expect(mockKeychain.size).toBe(0));
  });

  it('needs a new sign-in when the keychain cannot be read', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Decryption failed.'));
    await restartInSettings();
    expect(await findControl('button', 'Sign in with Apple')).toBeOnTheScreen();
  });

  it('ends at launch if the app was disconnected at Apple', async () => {
    services.sharing.signInProvider.isCredentialRevoked = async () => true;
    await restartInSettings();
    expect(await findText('Not signed in')).toBeOnTheScreen();
  });
});

describe('two players in one world', () => {
  let apps;
  let ownerSubscriptions;

  /** Both apps keep running, and queries see only the one that is not hidden. */
  function renderPhones(visiblePlayer: string) {
    return Object.entries(apps).map(([player, App]) => (
      <View key={player} aria-hidden={player !== visiblePlayer}>
        <App />
      </View>
    ));
  }

  const switchPhone = (player: string) => screen.rerender(<View>{renderPhones(player)}</View>);

  beforeEach(async () => {
    const backend = createMemoryBackend();
    const createPlayerApp = (name: string) =>
      createApp(createTestServices({ sharing: createSharing(backend, name) }));

    apps = { owner: createPlayerApp('Owner') };
    await render(<View>{renderPhones('owner')}</View>);
    await createListWithItem('Piston', 72);
    await pressControl('button', 'Back');
    await pressControl('button', /^Share/);
    await pressControl('button', 'Sign in with Apple');
    await pressControl('button', 'Share this world');
    const code = (await findText(/^\w{4}-\w{4}$/)).children.join('');
    await pressControl('button', 'Back');
    await pressText('Town hall');
    ownerSubscriptions = listAppStateSubscriptions();

    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${ORIGIN}/join/${code}`);
    apps.friend = createPlayerApp('Friend');
    await switchPhone('friend');
    await pressControl('button', 'Sign in with Apple');
    await pressControl('button', 'Join');
    await pressText('Town hall');
  });

  it("see each other's amounts", async () => {
    await pressControl('button', '+64, Piston');
    await switchPhone('owner');
    expect(await findText('64/72')).toBeOnTheScreen();
  });

  it('catch up on return from the background', async () => {
    await setAppState('background', ownerSubscriptions);
    await pressControl('button', '+16, Piston');
    await findText('16/72');
    await pressControl('button', 'Back');
    await findText(/Synced/);
    await switchPhone('owner');
    await findText('0/72');
    await setAppState('active', ownerSubscriptions);
    expect(await findText('16/72')).toBeOnTheScreen();
  });
});
