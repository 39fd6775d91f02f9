import type { AccountSession } from './account-session.ts';
import type { SyncEnvironment } from './environment.ts';
import { getBackoffDelay } from './retry-loop.ts';
import type { LiveListener } from './sync-api.ts';

/** Keeps a live connection open until the returned function is called. */
export function maintainLiveConnection(
  { api, startTimer, getRandomNumber }: SyncEnvironment,
  session: AccountSession,
  listener: Omit<LiveListener, 'onClose'>,
): () => void {
  let isStopped = false;
  let failureCount = 0;
  /** Closes the socket or cancels the reconnect timer, whichever is active. */
  let cancelAttempt: (() => void) | undefined;

  function scheduleReconnect(): void {
    if (isStopped) return;
    cancelAttempt = startTimer(connectSocket, getBackoffDelay(failureCount, getRandomNumber()));
    failureCount += 1;
  }

  function openSocket(accessToken: string): void {
    if (isStopped) return;
    const socket = api.openLiveConnection(accessToken, {
      onReady() {
        failureCount = 0;
        listener.onReady();
      },
      onWorldChanged: (worldId, cursor) => listener.onWorldChanged(worldId, cursor),
      onClose(code) {
        if (code === 'UNAUTHENTICATED') session.discardAccessToken(accessToken);
        scheduleReconnect();
      },
    });
    cancelAttempt = () => socket.close();
  }

  function connectSocket(): void {
    session
      .authorizeRequest((accessToken) => Promise.resolve(accessToken))
      .then(openSocket, scheduleReconnect);
  }

  connectSocket();
  return () => {
    isStopped = true;
    cancelAttempt?.();
  };
}
