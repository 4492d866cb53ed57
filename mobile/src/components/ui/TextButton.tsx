import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** For screen readers, when the label alone does not say what it acts on. */
  accessibilityLabel?: string;
}

export function TextButton({ label, onPress, tone = 'primary', accessibilityLabel }: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <Text variant="strong" color={tone} align="center" style={{ fontSize: 14 }}>
        {label}
      </Text>
    </Touchable>
  );
}
