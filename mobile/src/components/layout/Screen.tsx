import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SyncBanner } from '@/components/feedback/SyncBanner';
import { createThemedStyles } from '@/theme/useTheme';

/** The frame of every screen. The header stays in place in every state of the body. */
export function Screen({ header, children }: { header: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().screen}>
      {header}
      <SyncBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
