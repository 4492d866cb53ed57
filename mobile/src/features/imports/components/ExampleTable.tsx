import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

/** The first row holds the column names. */
export function ExampleTable({ rows }: { rows: string[][] }): ReactNode {
  return (
    <RowGroup>
      {rows.map((cells, rowIndex) => (
        <Row
          key={cells.join()}
          accessible
          aria-label={`Example: ${cells.join(', ')}`}
          gap="xs"
          style={{ paddingVertical: spacing.md }}
        >
          {cells.map((cell) => (
            <Text
              key={cell}
              variant={rowIndex === 0 ? 'label' : 'caption'}
              color={rowIndex === 0 ? 'primary' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
              style={{ flex: 1 }}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}
