import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { setTimeout as sleep } from 'node:timers/promises';
import { NativeModules } from 'react-native';
import { createSyncFailureEvent } from '../../data/sync/failure-event.ts';
import { SyncApiError } from '../../data/sync/sync-api.ts';
import { startMonitor } from './start-monitor';

// Embrace's real JavaScript runs against this stand-in, which records every call to a native method.
const nativeMethods = {};
NativeModules.EmbraceManager = new Proxy(nativeMethods, {
  get: (methods, name) => (methods[name] ??= jest.fn(async () => true)),
});

async function waitForNativeCall(methodName: string) {
  const method = NativeModules.EmbraceManager[methodName];
  await waitFor(() => expect(method).toHaveBeenCalled(), { timeout: 60_000 });
  return method.mock.lastCall;
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const file of Paths.document.list()) file.delete();
});

describe('without consent', () => {
  it('does not start Embrace before the player has been asked', async () => {
    startMonitor('appid');
    await sleep(0);
    expect(NativeModules.EmbraceManager.isStarted).not.toHaveBeenCalled();
  });

  it('remembers a refusal', () => {
    startMonitor('appid').consent.saveAnswer(false);
    expect(startMonitor('appid').consent.isAllowed.getValue()).toBe(false);
  });
});

describe('with consent from an earlier launch', () => {
  let monitor;

  beforeEach(async () => {
    startMonitor('appid').consent.saveAnswer(true);
    ErrorUtils.setGlobalHandler(() => undefined);
    monitor = startMonitor('appid');
    await waitForNativeCall('setReactNativeSDKVersion');
  });

  it('keeps the file that the native start looks for', () => {
    expect(Paths.document.list().map(({ name }) => name)).toContain('monitoring-allowed');
  });

  it('sends nothing once consent is withdrawn', async () => {
    monitor.consent.saveAnswer(false);
    monitor.recordEvent({ type: 'slowCatalogLoad', part: 'items', durationMs: 1500 });
    await sleep(0);
    expect(NativeModules.EmbraceManager.logMessageWithSeverityAndProperties).not.toHaveBeenCalled();
  });

  it('sends a slow catalog load with its part and duration', async () => {
    monitor.recordEvent({ type: 'slowCatalogLoad', part: 'items', durationMs: 1500.4 });
    const [message, , properties] = await waitForNativeCall('logMessageWithSeverityAndProperties');
    expect([message, properties]).toEqual([
      'slowCatalogLoad',
      { part: 'items', durationMs: '1500' },
    ]);
  });

  it("sends a sync failure's code and not its message", async () => {
    const error = new SyncApiError({ code: 'INTERNAL', message: 'Secret' });
    monitor.recordEvent(createSyncFailureEvent('syncWorld', error));
    expect(await waitForNativeCall('logHandledError')).toEqual([
      'SyncApiError',
      expect.not.stringContaining('Secret'),
      { type: 'syncFailure', operation: 'syncWorld', code: 'INTERNAL' },
    ]);
  });

  it("sends an uncaught error's class and not its message", async () => {
    ErrorUtils.reportError(new RangeError('Secret'));
    const report = JSON.stringify(await waitForNativeCall('logUnhandledJSException'));
    expect(report).toContain('RangeError');
    expect(report).not.toContain('Secret');
  });
});
