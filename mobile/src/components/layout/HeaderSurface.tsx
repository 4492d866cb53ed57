import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/ui/Gradient';
import { radii, readableWidth, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** The gradient with two faint circles behind every header. It extends under the status bar. */
export function HeaderSurface({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Gradient name="header" style={[styles.surface, { paddingTop: Math.max(top + spacing.sm, spacing.xl) }, style]}>
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <View style={styles.content}>{children}</View>
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    paddingBottom: 18,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { ...readableWidth, flexGrow: 1, paddingHorizontal: spacing.lg, gap: 14 },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.onBrandDecoration },
  largeCircle: { width: 190, height: 190, top: -50, right: -60 },
  smallCircle: { width: 110, height: 110, bottom: -50, left: -40 },
}));
