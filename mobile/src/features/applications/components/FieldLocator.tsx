import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ApplicationFieldPosition } from '@/api/schema.gen';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useDocuments } from '@/features/documents/hooks/useDocuments';
import { useServerImage } from '@/hooks/useServerImage';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { findLoadedRecord } from '@/utils/loadable';

const FRAME_HEIGHT = 170;
/** At this width, a Letter page's small print is legible. */
const ZOOMED_PAGE_WIDTH = 680;

interface FieldLocatorProps {
  documentId: string;
  position: ApplicationFieldPosition;
}

/** The page around a field, with the field outlined. A tap shows the page's whole width. */
export function FieldLocator({ documentId, position }: FieldLocatorProps): ReactNode {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(true);
  const processingState = findLoadedRecord(useDocuments(), documentId).data?.processingState;
  const image = useServerImage(`/files/${documentId}/pages/${position.pageNumber}`, processingState);
  const width = isZoomed ? ZOOMED_PAGE_WIDTH : frameWidth;
  const height = width / position.pageAspectRatio;
  const outline = {
    left: position.left * width,
    top: position.top * height,
    width: position.width * width,
    height: position.height * height,
  };
  const left = -computeOffset(outline.left, outline.width, frameWidth, width);
  const top = -computeOffset(outline.top, outline.height, FRAME_HEIGHT, height);
  const hasFailed = !image.data && Boolean(image.error) && processingState !== 'pending';

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      {image.data !== undefined && (
        <Touchable
          aria-label={`The field on page ${position.pageNumber}`}
          accessibilityHint="Zooms in or out"
          style={StyleSheet.absoluteFill}
          onPress={() => setIsZoomed(!isZoomed)}
        >
          <View style={{ position: 'absolute', left, top, width, height }}>
            <Image
              accessibilityLabel=""
              source={{ uri: image.data }}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
            <View style={[styles.outline, outline]} />
          </View>
        </Touchable>
      )}
      {hasFailed && <TextButton label="The page didn’t load. Retry" onPress={() => void image.refetch()} />}
      {!image.data && !hasFailed && <ActivityIndicator aria-label="Loading" />}
    </View>
  );
}

/** Centers the field, or shows its start when it is longer than the frame, without moving past the page's edge. */
function computeOffset(start: number, length: number, frameLength: number, pageLength: number): number {
  const margin = Math.max((frameLength - length) / 2, spacing.lg);
  return Math.max(0, Math.min(start - margin, pageLength - frameLength));
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: FRAME_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  outline: {
    position: 'absolute',
    borderRadius: 2,
    boxShadow: `0 0 0 2px ${colors.brand}, 0 0 8px 1px ${colors.brand}`,
  },
}));
