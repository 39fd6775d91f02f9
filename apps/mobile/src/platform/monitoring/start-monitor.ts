import { createEmbraceMonitor } from './embrace-monitor.ts';
import { DISABLED_MONITOR, type Monitor } from './monitor.ts';

/** Reports to Embrace if the build has an `embraceAppId`. */
export function startMonitor(embraceAppId: string | undefined): Monitor {
  if (!embraceAppId) return DISABLED_MONITOR;
  return createEmbraceMonitor({
    loadSdk: () => import('@embrace-io/react-native'),
    errorUtils: ErrorUtils,
  });
}
