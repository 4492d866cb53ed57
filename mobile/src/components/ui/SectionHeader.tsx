import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  /** A count or a total. */
  summary?: string | number;
  action?: TextButtonProps;
}

export function SectionHeader({ title, summary, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.row, action && styles.withAction]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {summary !== undefined && (
        <Text variant="label" color="primary">
          {summary}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  // The 44-point button overlaps the surrounding gaps, so that every header is equally high.
  withAction: { marginVertical: -10 },
  title: { flex: 1 },
});
