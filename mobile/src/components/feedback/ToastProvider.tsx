import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { radii, readableWidth, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

type ToastTone = 'success' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS = { success: 2500, danger: 6000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.region, { top: Math.max(top + spacing.xs, spacing.lg) }]}>
        {toast && (
          <Animated.View role="status" entering={FadeInUp} exiting={FadeOut} style={styles.toast}>
            <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={toast.tone} />
            <Text variant="strong">{toast.message}</Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  region: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  toast: {
    ...readableWidth,
    // Covers the header's title and buttons whole.
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
