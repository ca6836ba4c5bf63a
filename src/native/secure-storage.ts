import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/core/services/storage';

// Readable while the phone is locked, so that an upload can finish. A backup
// restores it to this phone only, so a session never moves to another one.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
