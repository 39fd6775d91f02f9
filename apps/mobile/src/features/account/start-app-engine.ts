import { AppState } from 'react-native';
import type { SharingServices } from '../../data/services.ts';
import type { Store } from '../../data/store/store.ts';
import { createSyncFailureEvent } from '../../data/sync/failure-event.ts';
import { startSyncEngine, type SyncEngine } from '../../data/sync/sync-engine.ts';
import { i18n } from '../../i18n/index.ts';
import { subscribeToConnectivity } from '../../platform/connectivity';
import type { Monitor } from '../../platform/monitoring/monitor.ts';
import { showToast } from '../../ui/index.ts';
import { getNoticeMessage } from './notice-messages.ts';

function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  // iOS is "inactive" under a system sheet, where the app is still visible and connected.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}

/** Unsent changes stay on the device, as after any sign-out. */
export async function signOutIfRevoked(
  engine: SyncEngine,
  { signInProvider }: SharingServices,
): Promise<void> {
  if (!(await signInProvider.isCredentialRevoked?.())) return;
  await engine.accounts.signOut();
  showToast({ message: i18n.t('credentialRevoked', { ns: 'settings' }), tone: 'error' });
}

/** Starts the sync engine on the device's real timers, network state and toasts. */
export function startAppEngine(
  store: Store,
  { api, secureStorage }: SharingServices,
  monitor: Monitor,
): Promise<SyncEngine> {
  return startSyncEngine({
    store,
    api,
    secureStorage,
    reportFailure: (operation, error) =>
      monitor.recordEvent(createSyncFailureEvent(operation, error)),
    subscribeToConnectivity,
    subscribeToForeground,
    getRandomNumber: Math.random,
    startTimer(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    // One toast, because a second would replace the first.
    showNotices: (notices) =>
      showToast({ message: notices.map(getNoticeMessage).join(' '), tone: 'error' }),
  });
}
