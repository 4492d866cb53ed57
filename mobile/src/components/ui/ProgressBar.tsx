import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  track: { height: spacing.sm, borderRadius: radii.round, backgroundColor: tints.neutral },
  fill: { height: spacing.sm, minWidth: spacing.sm, borderRadius: radii.round },
}));
