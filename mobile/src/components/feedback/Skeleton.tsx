import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '40%'] as const;

export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} style={styles.row}>
            <IconTile tone="neutral" />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  row: { paddingVertical: spacing.md },
  line: { width: '32%', height: spacing.md, borderRadius: radii.round, backgroundColor: tints.neutral },
}));
