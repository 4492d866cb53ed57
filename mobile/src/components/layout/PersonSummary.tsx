import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { Column, Row } from './Stack';

const AVATAR_SIZE = 56;
/** The longest name that fits one line at the large size on a 360-point screen. */
const MAX_LARGE_NAME_LENGTH = 18;

/** A person's initials, name and details on the header. */
export function PersonSummary({ name, details }: { name: string; details: string }): ReactNode {
  return (
    <Row style={{ padding: spacing.xs }}>
      <Avatar name={name} size={AVATAR_SIZE} isOnHeader />
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'figure'}
          color="onBrand"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        <Text color="onBrandSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {details}
        </Text>
      </Column>
    </Row>
  );
}
