import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={`${count} unread`} style={styles.badge}>
      <Text variant="chip" color="onBrand" align="center">
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}));
