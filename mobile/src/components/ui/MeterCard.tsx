import type { ReactNode } from 'react';

import { Column, Row } from '@/components/layout/Stack';
import { spacing } from '@/theme/metrics';

import { Card } from './Card';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { Text } from './Text';

export interface Meter {
  label: string;
  value: string;
  /** Follows the value in a lighter style, such as "of 400". */
  suffix?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  isTargetMet?: boolean;
}

interface MeterCardProps extends SectionHeaderProps {
  meters: Meter[];
  footnote?: string;
}

/** A titled chart of horizontal bars. It shows nothing without meters or an action. */
export function MeterCard({ meters, footnote, ...header }: MeterCardProps): ReactNode {
  if (meters.length === 0 && !header.action) return null;
  return (
    <Card>
      <Column style={{ marginHorizontal: -spacing.xs, marginTop: -spacing.xs }}>
        <SectionHeader {...header} />
      </Column>
      {meters.map(({ label, value, suffix, fraction, isTargetMet }) => (
        <Column key={label} style={{ gap: 6 }}>
          <Row gap="xs">
            <Text style={{ flex: 1 }}>{label}</Text>
            {isTargetMet && (
              <>
                <Icon name="checkmark-circle" color="success" size={14} />
                <Text variant="chip" color="success" style={{ marginRight: spacing.xs }}>
                  Met
                </Text>
              </>
            )}
            <Text color="secondaryText" style={{ fontSize: 14 }}>
              <Text variant="strong" style={{ fontSize: 14 }}>
                {value}
              </Text>
              {suffix ? ` ${suffix}` : null}
            </Text>
          </Row>
          <ProgressBar label={label} fraction={fraction} color={isTargetMet ? 'success' : 'primary'} />
        </Column>
      ))}
      {footnote ? (
        <Text variant="caption" color="secondaryText">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}
