import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeScreenPrivacy } from '@/services/screenPrivacy';

jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

it('blocks screen capture only on Android', async () => {
  await nativeScreenPrivacy.setCaptureBlocked(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
