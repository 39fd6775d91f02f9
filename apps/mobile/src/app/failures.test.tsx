import { inspect } from 'node:util';
import { Text } from 'react-native';
import { createEmbraceMonitor } from '../platform/monitoring/embrace-monitor.ts';
import { startMonitor } from '../platform/monitoring/start-monitor';
import { ActivityScreen } from '../screens/activity/ActivityScreen.tsx';
import {
  createListWithItem,
  createWorld,
  findControl,
  findText,
  launchApp,
  pressControl,
  pressText,
} from './test-support/app-driver.tsx';

jest.mock('../screens/activity/ActivityScreen.tsx', () => ({ ActivityScreen: jest.fn() }));

function throwError(): never {
  throw new TypeError('Cannot read Survival');
}

/** From World Home. */
async function openCrashingScreen() {
  await pressText('Activity');
  await findText('This screen ran into a problem');
}

function startMonitorWithSdk(sdk) {
  return createEmbraceMonitor({
    loadSdk: async () => sdk,
    errorUtils: ErrorUtils,
    isAllowed: () => true,
  });
}

beforeEach(() => {
  jest.mocked(ActivityScreen).mockImplementation(throwError);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

describe('a screen that crashes', () => {
  it('offers a way back, and the logged amounts are still there', async () => {
    await launchApp();
    await createListWithItem('Piston', 72);
    await pressControl('button', '+16, Piston');
    await pressControl('button', 'Back');
    await openCrashingScreen();

    await pressControl('button', 'Go back');
    await pressText('Town hall');
    expect(await findText('16/72')).toBeOnTheScreen();
  });

  it('renders again on "Try again"', async () => {
    await launchApp();
    await createWorld();
    await openCrashingScreen();

    jest.mocked(ActivityScreen).mockImplementation(() => <Text>Recovered</Text>);
    await pressControl('button', 'Try again');
    expect(await findText('Recovered')).toBeOnTheScreen();
  });

  it("is reported without the error's message", async () => {
    const { monitor } = await launchApp();
    await createWorld();
    await openCrashingScreen();

    expect(monitor.recordEvent).toHaveBeenCalledWith({
      type: 'crash',
      phase: 'render',
      error: expect.objectContaining({ name: 'TypeError' }),
    });
    expect(inspect(monitor.recordEvent.mock.calls, { depth: null })).not.toContain('Survival');
  });
});

describe('the app runs and recovers from a crash', () => {
  const neverResolve = () => new Promise(() => undefined);
  const initialize = async () => true;

  it.each([
    ['is unconfigured', () => startMonitor(undefined)],
    ['has no native module', () => startMonitor('appid')],
    ['throws at start', () => startMonitorWithSdk({ initialize: throwError })],
    ['hangs at start', () => startMonitorWithSdk({ initialize: neverResolve })],
    ['throws on a report', () => startMonitorWithSdk({ initialize, logHandledError: throwError })],
    ['hangs on a report', () => startMonitorWithSdk({ initialize, logHandledError: neverResolve })],
  ])('when Embrace %s', async (_description, createMonitor) => {
    await launchApp({ monitor: createMonitor() });
    await createWorld();
    await openCrashingScreen();
    await pressControl('button', 'Go back');
    expect(await findControl('button', 'New list')).toBeOnTheScreen();
  });
});
