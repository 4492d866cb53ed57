import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

/** A capnography wave in a shield, for use on the brand gradient. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      stroke={useTheme().colors.onBrand}
      strokeWidth={3.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M24 4.5 40.5 10v13c0 10-6.8 17-16.5 20.5C14.3 40 7.5 33 7.5 23V10z" />
      <Path d="M14 28.5h4.5l2-9 7.5-1.8 1.5 10.8H34" />
    </Svg>
  );
}
