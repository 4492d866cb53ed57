import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  playTap: () => void;
}

export const nativeHaptics: Haptics = { playTap: () => void impactAsync(ImpactFeedbackStyle.Light) };
