import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** Lays children out from top to bottom. */
export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps): ReactNode {
  return <View style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

/** Lays children out from left to right, centered vertically. */
export function Row({ canWrap, style, ...props }: StackProps & { canWrap?: boolean }): ReactNode {
  return (
    <Column
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
