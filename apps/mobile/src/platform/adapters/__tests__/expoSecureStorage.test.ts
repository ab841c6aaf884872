import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from '../expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('stores a value so that it is readable while the phone is locked', async () => {
  await expoSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
