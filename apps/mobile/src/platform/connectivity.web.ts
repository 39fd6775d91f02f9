export function getIsOnline(): boolean {
  return navigator.onLine;
}

/** NetInfo's web build ignores these events in a browser that has `navigator.connection`. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  addEventListener('online', () => listener(true), { signal });
  addEventListener('offline', () => listener(false), { signal });
  return () => controller.abort();
}
