import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStore } from '@/services/secureStore';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' }));

it('keeps a secret out of backups to another device', async () => {
  await nativeSecureStore.setItem('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', { keychainAccessible: 'thisDeviceOnly' });
});
