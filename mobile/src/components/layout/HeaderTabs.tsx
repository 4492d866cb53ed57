import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const TRACK_PADDING = 3;

interface HeaderTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A segmented control on the header that chooses what the screen lists. */
export function HeaderTabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: HeaderTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onSelect(value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="strong"
                color={isSelected ? 'onPaper' : 'onBrand'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.onBrandSurface },
  target: { flex: 1, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.paper },
}));
