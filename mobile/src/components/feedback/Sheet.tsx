import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SheetContext } from '@/contexts/SheetContext';
import { radii, readableWidth, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Overlay } from './Overlay';

const TALL_SNAP_POINTS = ['90%'];

interface SheetProps {
  title: string;
  subtitle?: string;
  /** An IconTile before the title. */
  leading?: ReactNode;
  /** Fixes the height, for content that changes length as the user searches. */
  isTall?: boolean;
  /** Turn it off when the content has vertical gestures of its own, or when onClose may keep the sheet open. */
  canSwipeToClose?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content renders outside the screen's route context. */
export function Sheet({
  title,
  subtitle,
  leading,
  isTall = false,
  canSwipeToClose = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <Overlay role="dialog" label={title} onDismiss={onClose}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={canSwipeToClose}
          enableContentPanningGesture={canSwipeToClose}
          enableOverDrag={false}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.lg}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.body}>
            <Column style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <Row>
                {leading}
                <Column gap="none" isFlexible>
                  <Text role="heading" variant="subtitle" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="secondaryText">
                      {subtitle}
                    </Text>
                  ) : null}
                </Column>
                <IconButton icon="close" label="Close sheet" onPress={onClose} />
              </Row>
              <SheetContext value>{children}</SheetContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </Overlay>
    </Portal>
  );
}

/** The library's own handle and background announce themselves as sliders. */
function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    height: radii.sheet,
    marginBottom: -1,
    paddingTop: 10,
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  indicator: { width: 40, height: 5, borderRadius: radii.round, backgroundColor: colors.inputBorder, opacity: 0.45 },
  body: { backgroundColor: colors.surface },
  content: { ...readableWidth, paddingHorizontal: spacing.xl },
}));
