import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '@/hooks/useCopyText';
import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
  label: string;
  value: string;
  isCopyable?: boolean;
}

/** A label and its value, for use in a RowGroup. */
export function DetailRow({ label, value, isCopyable }: DetailRowProps): ReactNode {
  const copyText = useCopyText();
  const content = (
    <View style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      <Text variant="strong" align="right" style={styles.value}>
        {value}
      </Text>
      {isCopyable && <Icon name="copy-outline" size={18} />}
    </View>
  );
  if (!isCopyable) return content;
  return (
    <Touchable accessibilityHint="Copies it" onPress={() => copyText(label, value)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  value: { flex: 1 },
});
