import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createThemedStyles } from '@/theme/useTheme';

const FADE_DURATION_MS = 150;

interface OverlayProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal layer under a sheet or a dialog. A tap outside, Android's back button and VoiceOver's escape dismiss it. */
export function Overlay({ role, label, onDismiss, children }: OverlayProps): ReactNode {
  useHardwareBack(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View
      role={role}
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, useStyles().scrim]}
    >
      <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { justifyContent: 'center', backgroundColor: colors.scrim },
}));
