import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps, useWindowDimensions, type ViewStyle } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useBottomInset } from '@/hooks/useBottomInset';
import { readableWidth, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

export interface BodyOptions {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Lets the last row scroll clear of the floating button. */
  hasFloatingButton?: boolean;
}

interface BodyProps {
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  contentStyle: ViewStyle;
}

/** Returns what every scrolling body shares: gutters, readable width, safe area and pull to refresh. */
export function useBodyProps({ onRefresh, hasFloatingButton }: BodyOptions): BodyProps {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const refresh = useAction(async () => onRefresh?.());
  return {
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        tintColor={colors.primary}
        colors={[colors.brand]}
      />
    ),
    contentStyle: {
      gap: spacing.md,
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.lg + Math.max(0, width - readableWidth.maxWidth) / 2,
      paddingBottom: spacing.xxl + bottomInset + (hasFloatingButton ? sizes.floatingButton + spacing.sm : 0),
    },
  };
}
