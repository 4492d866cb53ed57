import type { ReactNode } from 'react';
import { Switch as NativeSwitch, View } from 'react-native';

import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface SwitchProps {
  /** For screen readers. */
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}>
      <NativeSwitch
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={colors.onBrand}
        trackColor={{ true: colors.brand, false: colors.inputBorder }}
      />
    </View>
  );
}
