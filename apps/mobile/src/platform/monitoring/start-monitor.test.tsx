import { waitFor } from '@testing-library/react-native';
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

describe('startMonitor', () => {
  let monitor;

  beforeEach(async () => {
    jest.clearAllMocks();
    ErrorUtils.setGlobalHandler(() => undefined);
    monitor = startMonitor('appid');
    await waitForNativeCall('setReactNativeSDKVersion');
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
