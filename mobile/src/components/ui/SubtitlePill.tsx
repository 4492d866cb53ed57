import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { StatusPill, type StatusPillProps } from './StatusPill';

/** A pill under a ListRow's subtitle, where it takes no width from the title. */
export function SubtitlePill(props: StatusPillProps): ReactNode {
  return (
    <View style={styles.line}>
      <StatusPill {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start', paddingTop: spacing.xs } });
