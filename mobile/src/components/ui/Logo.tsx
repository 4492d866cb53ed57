import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { logo } from '@/theme/logo';
import { useTheme } from '@/theme/useTheme';

/** The mark, for use on the brand gradient. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={logo.viewBox}
      fill="none"
      stroke={useTheme().colors.onBrand}
      strokeWidth={logo.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={logo.path} />
    </Svg>
  );
}
