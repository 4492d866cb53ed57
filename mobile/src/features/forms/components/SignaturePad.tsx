import { type ReactNode, type RefObject, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Row } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { buildStrokePath, type Point } from '../strokes';

const VIEW_BOX = { width: 330, height: 140 };
/** At four pixels a point, a capture this wide stays under the server's limit of 2048 pixels. */
const MAX_WIDTH = 480;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SignaturePadProps {
  /** The view to capture. It holds only the strokes, dark on white in both themes. */
  ref?: RefObject<View | null>;
  strokes: string[];
  onAddStroke: (stroke: string) => void;
}

/** Draws the current stroke on the UI thread, so it follows the finger while JavaScript is busy. */
export function SignaturePad({ ref, strokes, onAddStroke }: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  const points = useSharedValue<Point[]>([]);
  const currentStroke = useAnimatedProps(() => ({ d: buildStrokePath(points.get()) || 'M0 0' }));
  const isEmpty = strokes.length === 0;

  useEffect(() => {
    if (isEmpty) points.set([]);
  }, [isEmpty, points]);

  // Without a minimum distance the pan activates before the scroll view can, so the page stays still.
  const pan = Gesture.Pan()
    .withTestId('signature-pad')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => points.set([{ x: x * scale, y: y * scale }]))
    .onUpdate(({ x, y }) => points.set([...points.get(), { x: x * scale, y: y * scale }]))
    .onFinalize(() => scheduleOnRN(onAddStroke, buildStrokePath(points.get())));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={isEmpty ? 'Signature pad, empty' : 'Signature pad, signed'}
        accessibilityHint="To sign without drawing, choose Type instead."
        onLayout={({ nativeEvent: { layout } }) => setScale(VIEW_BOX.width / (layout.width || VIEW_BOX.width))}
        style={styles.frame}
      >
        <View ref={ref} collapsable={false} style={styles.paper}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
            <G fill="none" stroke={colors.onPaper} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
              {!isEmpty && <Path d={strokes.join('')} />}
              <AnimatedPath animatedProps={currentStroke} />
            </G>
          </Svg>
        </View>
        {isEmpty && (
          <Row gap="xs" style={styles.prompt}>
            <Icon name="pencil" color="onPaper" size={14} />
            <Text variant="caption" color="onPaper">
              Sign here with your finger
            </Text>
          </Row>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center', borderRadius: radii.tile, overflow: 'hidden' },
  paper: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height, backgroundColor: colors.paper },
  prompt: { position: 'absolute', left: spacing.md, bottom: spacing.sm, opacity: 0.75, pointerEvents: 'none' },
}));
