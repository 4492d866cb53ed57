import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  isOnHeader?: boolean;
}

export function Avatar({ name, size = sizes.tile, isOnHeader }: AvatarProps): ReactNode {
  const { colors, tints } = useTheme();
  const backgroundColor = isOnHeader ? colors.onBrandSurface : tints.primary;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size > sizes.touchTarget ? 'subtitle' : 'strong'}
        color={isOnHeader ? 'onBrand' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
