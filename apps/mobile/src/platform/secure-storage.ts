import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './secure-storage-types.ts';

const KEY = 'session';

/** A refresh token that a backup copied to a second phone would end the session on both. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  readSecret: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeSecret: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  deleteSecret: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
