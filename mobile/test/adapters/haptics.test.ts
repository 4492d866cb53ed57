import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { nativeHaptics } from '@/services/haptics';

jest.mock('expo-haptics');

it('plays the platform’s own feedback for a tap', () => {
  nativeHaptics.playTap();

  const actual = [...jest.mocked(impactAsync).mock.calls, ...jest.mocked(performAndroidHapticsAsync).mock.calls];
  expect(actual).toEqual([[Platform.select({ ios: 'light', android: 'virtual-key' })]]);
});
