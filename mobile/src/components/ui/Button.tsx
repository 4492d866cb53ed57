import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/RuntimeContext';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'danger';
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

const CONTENT_COLORS = { primary: 'onBrand', secondary: 'primary', danger: 'danger' } as const;

export function Button({ label, onPress, icon, variant = 'primary', ...state }: ButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const { haptics } = useServices();
  const color = CONTENT_COLORS[variant];
  const surfaceStyle = [styles.surface, state.isCompact && styles.compact];
  const content = (
    <>
      {state.isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!state.isLoading && icon && <Icon name={icon} color={color} size={state.isCompact ? 18 : 20} />}
      <Text variant={state.isCompact ? 'strong' : 'button'} color={color} align="center">
        {label}
      </Text>
    </>
  );

  return (
    <Touchable
      aria-busy={state.isLoading}
      disabled={state.isDisabled || state.isLoading}
      style={state.isFlexible && styles.flexible}
      onPress={() => {
        if (variant === 'primary') haptics.playTap();
        onPress();
      }}
    >
      {color === 'onBrand' ? (
        <Gradient name="button" style={surfaceStyle}>
          {content}
        </Gradient>
      ) : (
        <View style={[surfaceStyle, { backgroundColor: tints[color] }]}>{content}</View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input, gap: 6 },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
