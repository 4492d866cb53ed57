import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useServerImage } from '@/hooks/useServerImage';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** A document's first page. Without `path`, or until it loads, it shows a blank sheet. */
export function Thumbnail({ path }: { path?: string }): ReactNode {
  return (
    <View aria-hidden style={useStyles().frame}>
      <Icon name="document-text-outline" color="inputBorder" size={24} />
      {path !== undefined && <ThumbnailImage path={path} />}
    </View>
  );
}

function ThumbnailImage({ path }: { path: string }): ReactNode {
  const { data: uri } = useServerImage(path);
  return uri ? (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={path}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: 46,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
