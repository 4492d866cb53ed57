import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { Theme } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export function Gradient({ name, ...props }: ViewProps & { name: keyof Theme['gradients'] }): ReactNode {
  return <LinearGradient colors={useTheme().gradients[name]} start={[0, 0]} end={[1, 1]} {...props} />;
}
