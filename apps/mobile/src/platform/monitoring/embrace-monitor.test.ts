import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createEmbraceMonitor, MAX_EVENTS_PER_LAUNCH } from './embrace-monitor.ts';

const SLOW_LOAD_EVENT = { type: 'slowCatalogLoad', part: 'items', durationMs: 1500 };

function createTestMonitor() {
  const defaultHandler = vi.fn();
  let globalHandler = defaultHandler;
  const errorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  const sdk = {
    async initialize() {
      const hangingHandler = vi.fn();
      errorUtils.setGlobalHandler(hangingHandler);
      return true;
    },
    logMessage: vi.fn(),
  };
  const monitor = createEmbraceMonitor({
    loadSdk: async () => sdk,
    isAllowed: () => true,
    errorUtils,
  });
  return { monitor, sdk, errorUtils, defaultHandler };
}

describe('createEmbraceMonitor', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('stops sending after the limit of one launch', async () => {
    const { monitor, sdk } = createTestMonitor();
    for (let index = 0; index <= MAX_EVENTS_PER_LAUNCH; index++)
      monitor.recordEvent(SLOW_LOAD_EVENT);
    await vi.runAllTimersAsync();
    expect(sdk.logMessage).toHaveBeenCalledTimes(MAX_EVENTS_PER_LAUNCH);
  });

  it("passes a fatal error to React Native when Embrace's handler hangs", async () => {
    const { errorUtils, defaultHandler } = createTestMonitor();
    await vi.runAllTimersAsync();
    errorUtils.getGlobalHandler()(new RangeError('Secret'), true);
    await vi.runAllTimersAsync();
    expect(defaultHandler).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'RangeError' }),
      true,
    );
  });
});
