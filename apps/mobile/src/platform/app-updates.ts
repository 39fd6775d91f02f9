export interface AppUpdates {
  /**
   * Stores the app for offline use and calls `onUpdateReady` when a newer version can be started.
   * Returns a function that stops watching.
   */
  watchForUpdates: (onUpdateReady: () => void) => () => void;
  /** Restarts the app in the newer version. */
  applyUpdate: () => void;
}

/** On a phone, the app store installs and updates the app. */
export const appUpdates: AppUpdates = {
  watchForUpdates: () => () => undefined,
  applyUpdate: () => undefined,
};
