import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export interface Haptics {
  playTap: () => void;
}

export const nativeHaptics: Haptics = {
  playTap() {
    // On Android, impactAsync drives the vibrator directly instead of the system's touch feedback.
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
    else void impactAsync(ImpactFeedbackStyle.Light);
  },
};
