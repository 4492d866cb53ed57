import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusPill({ label, icon, tone }: StatusPillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().tints[tone] }]}>
      <Icon name={icon} color={tone} size={14} />
      <Text variant="chip" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingLeft: 7,
    paddingRight: 9,
    borderRadius: radii.round,
  },
});
