import type { AppUpdates } from './app-updates.ts';

/** Leaves the network and CPU to the first screen before the precache download starts. */
const REGISTRATION_DELAY_MS = 1000;
const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

let registration: ServiceWorkerRegistration | undefined;

/** Registering again is harmless, and retries an installation that failed. */
async function registerServiceWorker(onUpdateReady: () => void) {
  const tag = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]');
  if (!tag) return;
  registration = await navigator.serviceWorker.register(tag.content);

  function watchPendingWorker() {
    // The first worker also passes through `waiting`, but with no active worker before it.
    if (registration?.waiting && registration.active) onUpdateReady();
    if (registration?.installing) registration.installing.onstatechange = watchPendingWorker;
  }
  registration.onupdatefound = watchPendingWorker;
  watchPendingWorker();
  await registration.update();
}

/** A page that no worker controls loads its chunks from the server, where a release replaces them. */
async function isRemovedChunk(target: EventTarget | null): Promise<boolean> {
  if (!(target instanceof HTMLScriptElement)) return false;
  const response = await fetch(target.src, { method: 'HEAD' }).catch(() => undefined);
  return response?.status === 404;
}

export const appUpdates: AppUpdates = {
  watchForUpdates(onUpdateReady) {
    const listeners = new AbortController();
    const { signal } = listeners;

    function checkForUpdate() {
      // The check fails offline and where service workers are disabled. The app runs either way.
      registerServiceWorker(onUpdateReady).catch(() => undefined);
    }

    async function checkFailedResource({ target }: Event) {
      if (await isRemovedChunk(target)) onUpdateReady();
    }

    const timeoutId = setTimeout(checkForUpdate, REGISTRATION_DELAY_MS);
    const intervalId = setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
    addEventListener('online', checkForUpdate, { signal });
    addEventListener('error', (event) => void checkFailedResource(event), {
      capture: true,
      signal,
    });
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
      listeners.abort();
    };
  },

  applyUpdate() {
    const worker = registration?.waiting;
    if (!worker) {
      location.reload();
      return;
    }
    // A navigation that starts during activation waits for it, and the new worker answers.
    worker.addEventListener('statechange', () => location.reload(), { once: true });
    worker.postMessage({ type: 'SKIP_WAITING' });
  },
};
