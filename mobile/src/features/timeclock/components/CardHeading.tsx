import type { ReactNode } from 'react';

import { Column, Row } from '@/components/layout/Stack';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';

interface CardHeadingProps {
  title: string;
  subtitle: string;
  pill?: StatusPillProps;
}

export function CardHeading({ title, subtitle, pill }: CardHeadingProps): ReactNode {
  return (
    <Row gap="sm">
      <Column gap="none" isFlexible>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
      {pill && <StatusPill {...pill} />}
    </Row>
  );
}
