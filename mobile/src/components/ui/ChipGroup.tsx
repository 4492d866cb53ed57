import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The fraction of the window that precedes the selected chip after the line scrolls to it. */
const LEADING_FRACTION = 1 / 3;

export interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  role?: 'radio' | 'checkbox';
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  options,
  selectedValues,
  onPress,
  role = 'radio',
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const scrollerRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const followsSelection = isScrollable === true && role === 'radio';
  const selectedOffset = offsetsByIndex[options.findIndex(({ value }) => selectedValues.includes(value))];

  useEffect(() => {
    if (selectedOffset !== undefined)
      scrollerRef.current?.scrollTo({ x: Math.max(selectedOffset - windowWidth * LEADING_FRACTION, 0) });
  }, [selectedOffset, windowWidth]);

  function storeOffset(index: number, offset: number): void {
    setOffsetsByIndex((offsets) => ({ ...offsets, [index]: offset }));
  }

  const chips = options.map(({ value, label }, index) => {
    const isSelected = selectedValues.includes(value);
    return (
      <Touchable
        key={String(value)}
        role={role}
        aria-checked={isSelected}
        onPress={() => onPress(value)}
        onLayout={followsSelection ? ({ nativeEvent }) => storeOffset(index, nativeEvent.layout.x) : undefined}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selected]}>
          <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'onBrand' : 'text'} style={styles.label}>
            {label}
          </Text>
        </View>
      </Touchable>
    );
  });

  if (!isScrollable) return <View style={styles.wrapped}>{chips}</View>;
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { maxWidth: 300 },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { fontSize: 14, textAlign: 'center' },
}));
