import type { SecureStorage } from './secure-storage-types.ts';

const KEY = 'village-planner-session';

/** Browsers have no keychain. Local storage is private to the app's origin. */
export const secureStorage: SecureStorage = {
  readSecret: () => Promise.resolve(localStorage.getItem(KEY)),
  writeSecret(secret) {
    localStorage.setItem(KEY, secret);
    return Promise.resolve();
  },
  deleteSecret() {
    localStorage.removeItem(KEY);
    return Promise.resolve();
  },
};
