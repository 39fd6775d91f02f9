import { DISABLED_MONITOR, type Monitor } from './monitor.ts';

/** Embrace's React Native SDK has no web implementation, so the web app reports nothing. */
export function startMonitor(): Monitor {
  return DISABLED_MONITOR;
}
