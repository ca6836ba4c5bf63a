import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule<typeof SecureStore>('expo-secure-store'),
  // The native module supplies this constant.
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

test('keeps a value on this device only', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
