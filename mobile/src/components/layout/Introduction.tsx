import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { Column } from './Stack';

/** The heading and explanation at the top of a step. */
export function Introduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs" style={{ paddingVertical: spacing.sm, paddingHorizontal: 2 }}>
      <Text role="heading" variant="figure">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </Column>
  );
}
