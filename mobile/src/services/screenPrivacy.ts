import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenPrivacy {
  /** Android captures the app switcher's image before the app can draw a cover. Blanking it also blocks screenshots. */
  setCaptureBlocked: (isBlocked: boolean) => Promise<void>;
}

export const nativeScreenPrivacy: ScreenPrivacy = {
  async setCaptureBlocked(isBlocked) {
    if (Platform.OS === 'android') await (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
