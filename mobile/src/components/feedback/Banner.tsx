import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Stack';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';
import type { Tone } from '@/theme/colors';
import { radii, sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  /** A short sentence in bold before the message. */
  title?: string;
  message: string;
  action?: TextButtonProps;
}

export function Banner({ tone, icon = 'alert-circle', title, message, action }: BannerProps): ReactNode {
  return (
    <Row role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: useTheme().tints[tone] }]}>
      <Icon name={icon} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {title ? <Text variant="label" color={tone}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {action && <TextButton tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: sizes.cardPadding, borderRadius: radii.input },
  message: { flex: 1, paddingVertical: 10 },
});
