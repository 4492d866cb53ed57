import type { ReactNode } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      aria-label={label}
      style={[styles.position, { bottom: spacing.lg + useBottomInset() }]}
      onPress={() => {
        haptics.playTap();
        onPress();
      }}
    >
      <Gradient name="button" style={styles.circle}>
        <Icon name="add" color="onBrand" size={28} />
      </Gradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  position: { position: 'absolute', right: spacing.lg, borderRadius: radii.round, boxShadow: shadows.floating },
  circle: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
