import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radii, sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of an icon, such as a short code. */
  children?: ReactNode;
}

export function IconTile({ icon, tone = 'primary', children }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().tints[tone] }]}>
      {icon ? <Icon name={icon} color={tone} size={22} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
