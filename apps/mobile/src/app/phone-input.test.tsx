import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Dimensions, Linking, Platform, Share, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createObservableValue } from '../platform/observable-value.ts';
import {
  createListWithItem,
  createWorld,
  findControl,
  findText,
  launchApp,
  pressControl,
  pressText,
  restartApp,
} from './test-support/app-driver.tsx';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function swipeRow(translationX: number) {
  const events = [{ translationX: 0 }, { translationX }, { translationX }];
  return act(() => fireGestureHandler(getByGestureTestId('swipe-to-delete'), events));
}

function setFontScale(fontScale: number) {
  return act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

describe('a line', () => {
  beforeEach(async () => {
    await setFontScale(1);
    await launchApp();
    await createListWithItem('Piston', 72);
  });

  it('is deleted by a long swipe', async () => {
    await swipeRow(-200);
    await waitFor(() => expect(screen.queryByText('0/72')).toBeNull(), { timeout: 20_000 });
  });

  it('survives a short swipe', async () => {
    await swipeRow(-60);
    await pressControl('button', '+1, Piston');
    expect(await findText('1/72')).toBeOnTheScreen();
  });

  it('opens its target on a long press', async () => {
    await fireEvent(await findText('Piston'), 'longPress');
    expect(await findControl('heading', 'Edit target')).toBeOnTheScreen();
  });

  it('takes an amount after the font scale has doubled', async () => {
    await setFontScale(2);
    await pressControl('button', '+64, Piston');
    expect(await findText('64/72')).toBeOnTheScreen();
  });

  it('lets its name grow and wrap at a doubled font scale', async () => {
    await setFontScale(2);
    const name = await findText('Piston');
    for (const limit of ['numberOfLines', 'maxFontSizeMultiplier']) {
      expect(name.props[limit]).toBeUndefined();
    }
  });

  it('is in view again after a cancelled share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await pressControl('button', 'List options');
    await pressText('Share what is missing');
    await pressControl('button', /^(Share|Send)/);
    expect(Share.share).toHaveBeenCalled();
    expect(await findText('0/72')).toBeOnTheScreen();
  });
});

test("a tablet's screen ends above its taskbar", async () => {
  const phoneWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...phoneWindow, width: 1280 } });
  const getInsets = () => ({ top: 0, right: 0, bottom: 57, left: 0 });
  await jest.mocked(useSafeAreaInsets).withImplementation(getInsets, async () => {
    await launchApp();
    const [insetView] = screen.container.queryAll(
      ({ props }) => StyleSheet.flatten(props.style)?.paddingBottom === 57,
    );
    expect(within(insetView).getByRole('button', { name: 'New world' })).toBeOnTheScreen();
    await screen.unmount();
  });
  await act(() => Dimensions.set({ window: phoneWindow }));
});

test('a cancelled file picker is not an error', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await launchApp();
  await pressControl('tab', 'Settings');
  await pressText('Back up and restore');
  await pressControl('button', /^Choose a backup/);

  expect(getDocumentAsync).toHaveBeenCalled();
  expect(screen.container.queryAll(({ props }) => props.role === 'alert')).toHaveLength(0);
});

test('a build without a server links its own privacy policy', async () => {
  const privacyUrl = 'https://planner.invalid/privacy';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp({ privacyUrl });
  await pressControl('tab', 'Settings');
  await pressText('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith(privacyUrl);
});

describe('the question about crash reports', () => {
  let consent;
  let services;

  beforeEach(async () => {
    const isAllowed = createObservableValue(null);
    consent = { isAllowed, saveAnswer: isAllowed.setValue };
    services = await launchApp({ monitor: { recordEvent: jest.fn(), consent } });
    await createWorld();
    await restartApp(services);
  });

  it('records a refusal', async () => {
    await pressControl('button', 'Don’t send');
    expect(consent.isAllowed.getValue()).toBe(false);
  });

  it('turns on the switch in Settings', async () => {
    await pressControl('button', 'Send reports');
    await pressControl('tab', 'Settings');
    await findText('Send crash reports');
    expect(screen.getByLabelText('Send crash reports')).toHaveProp(
      Platform.OS === 'ios' ? 'value' : 'on',
      true,
    );
  });
});
