import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_ZOOM = 2.5;
const MAX_ZOOM = 5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  size: { width: number; height: number };
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableImage({ uri, label, size, isZoomed, onZoomChange }: ZoomableImageProps): ReactNode {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
    else if (scale.get() === 1) scale.set(withTiming(DEFAULT_ZOOM));
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) =>
      offset.set({
        x: clampOffset(offset.get().x + event.changeX, size.width, scale.get()),
        y: clampOffset(offset.get().y + event.changeY, size.height, scale.get()),
      }),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onZoomChange, !isZoomed));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, size.width, scale.get()) },
      { translateY: clampOffset(offset.get().y, size.height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

/** Keeps the scaled image covering its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
