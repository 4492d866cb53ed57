import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { readableWidth, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Column, Row } from './Stack';

/** The pinned bar of a screen's main actions: Buttons with `isFlexible`. `notice` is shown above them. */
export function Footer({ notice, children }: { notice?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: spacing.md + useBottomInset() }]}>
      <Column style={styles.content}>
        {notice}
        <Row canWrap>{children}</Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  content: { ...readableWidth, paddingHorizontal: spacing.lg },
}));
