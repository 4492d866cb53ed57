import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export interface HeaderStat {
  label: string;
  /** Replaces a plural `label` when `value` is 1. */
  singularLabel?: string;
  value: string | number;
  isSelected?: boolean;
  onPress?: () => void;
}

/** Live numbers in the header. A number with onPress filters or opens a list. */
export function HeaderStats({ stats }: { stats: HeaderStat[] }): ReactNode {
  return (
    <View style={useStyles().row}>
      {stats.map((stat) => (
        <StatTile key={stat.label} {...stat} />
      ))}
    </View>
  );
}

function StatTile({ value, isSelected, onPress, ...stat }: HeaderStat): ReactNode {
  const styles = useStyles();
  const label = value === 1 ? (stat.singularLabel ?? stat.label) : stat.label;
  const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };
  const content = (
    <>
      <Text variant="figure" color={isSelected ? 'onPaper' : 'onBrand'} {...textProps}>
        {value.toLocaleString('en-US')}
      </Text>
      <Text variant="caption" color={isSelected ? 'onPaper' : 'onBrand'} style={styles.label} {...textProps}>
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={`${value} ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.onBrandSurface,
  },
  selected: { backgroundColor: colors.paper },
  label: { fontSize: 12 },
}));
