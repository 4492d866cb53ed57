import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { radii, readableWidth, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { useAppLock } from '../hooks/useAppLock';

interface PrivacyCoverProps {
  title: string;
  message?: string;
  action?: ReactNode;
}

export function PrivacyCover({ title, message, action }: PrivacyCoverProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Gradient name="header" style={[StyleSheet.absoluteFill, { paddingBottom: bottom }]}>
      <Column isFlexible gap="sm" style={styles.content}>
        <View style={styles.outerCircle}>
          <View style={styles.innerCircle}>
            <Logo size={72} />
          </View>
        </View>
        <Text role={action ? 'heading' : undefined} variant="title" color="onBrand" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onBrandSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </Column>
      <View style={styles.action}>{action}</View>
    </Gradient>
  );
}

export function LockCover(): ReactNode {
  const { unlockApp } = useAppLock();
  const { isDark } = useTheme();
  useHardwareBack(BackHandler.exitApp);
  useEffect(() => {
    Keyboard.dismiss();
    void unlockApp();
  }, [unlockApp]);
  return (
    <PrivacyCover
      title="Capnora is locked"
      message="Use Face ID, your fingerprint or your phone’s passcode."
      action={<Button label="Unlock" icon="lock-open" variant={isDark ? 'primary' : 'secondary'} onPress={unlockApp} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  outerCircle: {
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.onBrandDecoration,
  },
  innerCircle: { padding: spacing.xxl, borderRadius: radii.round, backgroundColor: colors.onBrandSurface },
  message: { maxWidth: 260 },
  action: { ...readableWidth, padding: spacing.lg, paddingBottom: spacing.xxl },
}));
