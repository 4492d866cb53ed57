import type { ReactNode } from 'react';
import { SystemBars } from 'react-native-edge-to-edge';

import { useTheme } from '@/theme/useTheme';

/**
 * Matches Android's navigation buttons to the theme.
 * Only the production entry may import this module, which throws in Expo Go for lack of its native code.
 */
export function SystemNavigationBar(): ReactNode {
  return <SystemBars style={{ navigationBar: useTheme().isDark ? 'light' : 'dark' }} />;
}
