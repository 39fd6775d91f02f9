import type * as Embrace from '@embrace-io/react-native';
import type { Monitor, MonitorEvent } from './monitor.ts';
import { redactError } from './redact-error.ts';

type EmbraceSdk = Pick<typeof Embrace, 'initialize' | 'logHandledError' | 'logMessage'>;
type GlobalErrorHandler = (error: unknown, isFatal?: boolean) => void;

interface EmbraceEnvironment {
  loadSdk: () => Promise<EmbraceSdk>;
  /** False once the player has withdrawn consent. */
  isAllowed: () => boolean;
  /** React Native's `ErrorUtils`. */
  errorUtils: {
    getGlobalHandler(): GlobalErrorHandler;
    setGlobalHandler(handler: GlobalErrorHandler): void;
  };
}

/** Bounds the traffic of a failure loop, and the memory held while the SDK does not answer. */
export const MAX_EVENTS_PER_LAUNCH = 100;
const FATAL_REPORT_TIMEOUT_MS = 2000;

async function startSdk({ loadSdk, isAllowed, errorUtils }: EmbraceEnvironment) {
  const sdk = await loadSdk();
  const defaultHandler = errorUtils.getGlobalHandler();
  if (!(await sdk.initialize({ logLevel: 'error' }))) return undefined;
  // initialize() has installed a handler that uploads the message of each uncaught error.
  const embraceHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    const redactedError = redactError(error);
    if (!isAllowed()) return defaultHandler(redactedError, isFatal);
    // Embrace calls defaultHandler only after its native module answers.
    if (isFatal) setTimeout(() => defaultHandler(redactedError, true), FATAL_REPORT_TIMEOUT_MS);
    embraceHandler(redactedError, isFatal);
  });
  return sdk;
}

function sendEvent(sdk: EmbraceSdk, event: MonitorEvent): Promise<boolean> {
  const { type } = event;
  switch (type) {
    case 'crash':
      return sdk.logHandledError(event.error, { type, phase: event.phase });
    case 'syncFailure':
      return sdk.logHandledError(event.error, {
        type,
        operation: event.operation,
        code: event.code,
      });
    case 'slowCatalogLoad': {
      const properties = { part: event.part, durationMs: String(Math.round(event.durationMs)) };
      return sdk.logMessage(type, 'warning', properties, false);
    }
  }
}

/** Events wait for the SDK to start, and are dropped if it is missing or fails. */
export function createEmbraceMonitor(environment: EmbraceEnvironment): Monitor {
  const startedSdk = startSdk(environment).catch(() => undefined);
  let eventCount = 0;
  return {
    recordEvent(event) {
      eventCount += 1;
      if (eventCount > MAX_EVENTS_PER_LAUNCH || !environment.isAllowed()) return;
      startedSdk.then((sdk) => sdk && sendEvent(sdk, event)).catch(() => undefined);
    },
  };
}
