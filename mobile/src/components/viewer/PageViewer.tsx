import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { PendingContent } from '@/components/feedback/LoadedContent';
import { Row } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServerImage } from '@/hooks/useServerImage';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ZoomableImage } from './ZoomableImage';

interface PageViewerProps {
  /** Page N is at `${basePath}/pages/N`. */
  basePath: string;
  pageCount: number;
  /** Must change when the pages do. */
  version?: string;
}

/** Swipes through page images that the server renders. It fills the space that its parent leaves. */
export function PageViewer({ basePath, pageCount, version }: PageViewerProps): ReactNode {
  const list = useRef<FlatList<number>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function scrollToPage(index: number): void {
    setIsZoomed(false);
    setPageIndex(index);
    list.current?.scrollToOffset({ offset: index * size.width, animated: false });
  }

  return (
    <>
      <View
        style={styles.pages}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        {size.width > 0 && (
          <FlatList
            tabIndex={0}
            ref={list}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            initialNumToRender={1}
            windowSize={3}
            data={Array.from({ length: pageCount }, (_, index) => index + 1)}
            keyExtractor={String}
            getItemLayout={(_, index) => ({ index, length: size.width, offset: index * size.width })}
            onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / size.width))}
            renderItem={({ item: pageNumber, index }) => (
              <View style={[styles.page, size]}>
                <PageImage path={`${basePath}/pages/${pageNumber}`} version={version}>
                  {(uri) => (
                    <ZoomableImage
                      uri={uri}
                      label={`Page ${pageNumber}`}
                      size={size}
                      isZoomed={isZoomed && index === pageIndex}
                      onZoomChange={setIsZoomed}
                    />
                  )}
                </PageImage>
              </View>
            )}
          />
        )}
      </View>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          isDisabled={pageIndex <= 0}
          onPress={() => scrollToPage(pageIndex - 1)}
        />
        <Text variant="label" color="secondaryText">{`Page ${pageIndex + 1} of ${pageCount}`}</Text>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          isDisabled={pageIndex >= pageCount - 1}
          onPress={() => scrollToPage(pageIndex + 1)}
        />
        <View style={styles.zoomButton}>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </View>
      </Row>
    </>
  );
}

function PageImage({
  path,
  version,
  children,
}: {
  path: string;
  version?: string;
  children: (uri: string) => ReactNode;
}): ReactNode {
  const image = useServerImage(path, version);
  const { colors } = useTheme();
  if (image.data) return children(image.data);
  return image.error ? (
    <PendingContent query={image} />
  ) : (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  page: { padding: spacing.lg, paddingBottom: spacing.xs, justifyContent: 'center', overflow: 'hidden' },
  controls: { justifyContent: 'center', paddingBottom: spacing.xs },
  zoomButton: { position: 'absolute', top: 0, right: spacing.sm },
});
