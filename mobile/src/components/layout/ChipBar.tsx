import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { readableWidth, spacing } from '@/theme/metrics';

interface ChipBarProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A line of chips pinned under the header, which chooses what the body shows. */
export function ChipBar<Value>({ options, selectedValue, onSelect }: ChipBarProps<Value>): ReactNode {
  return (
    <View style={styles.bar}>
      <ChipGroup isScrollable options={options} selectedValues={[selectedValue]} onPress={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...readableWidth, paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
