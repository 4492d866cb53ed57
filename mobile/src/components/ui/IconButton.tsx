import type { ReactNode } from 'react';

import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A bare icon on a card or in an input. */
export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={useStyles().plain}>
      <Icon name={icon} color="secondaryText" />
    </Touchable>
  );
}

/** A round, translucent button on the gradient header. */
export function HeaderButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={useStyles().onHeader}>
      <Icon name={icon} color="onBrand" size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: { alignItems: 'center' },
  onHeader: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.onBrandSurface },
}));
