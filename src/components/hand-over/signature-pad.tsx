import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/text';
import {
  BASELINE_FRACTION,
  buildStrokePath,
  getFitScale,
  type PadSize,
  type Point,
  SIGNATURE_BACKGROUND_COLOR,
  SIGNATURE_COLOR,
  SIGNATURE_STROKE_WIDTH,
  type Stroke,
} from '@/domain/signature';
import { THEME_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';

interface SignaturePadProps {
  /** Printed below the signature line. */
  signerName: string;
  strokes: readonly Stroke[];
  onStrokeEnd(stroke: Stroke): void;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const UNMEASURED_SIZE: PadSize = { width: 360, height: 480 };

/**
 * Draws the current stroke on the UI thread, so React renders once for each stroke, not for each point.
 * That stroke stays visible until the next one begins: to clear the pad, mount it with a new `key`.
 */
export function SignaturePad({ signerName, strokes, onStrokeEnd }: SignaturePadProps): ReactElement {
  const [{ width, height }, setPadSize] = useState(UNMEASURED_SIZE);
  const currentStroke = useSharedValue<Stroke>([]);
  const scale = getFitScale(strokes, { width, height });
  const baselineY = height * BASELINE_FRACTION;

  const toStrokePoint = ({ x, y }: Point): Point => {
    'worklet';
    return { x: clamp(x, 0, width) / scale, y: (clamp(y, 0, height) - baselineY) / scale };
  };

  const gesture = Gesture.Pan()
    .withTestId('signature-pad')
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => currentStroke.set([toStrokePoint(event)]))
    .onUpdate((event) => currentStroke.set([...currentStroke.get(), toStrokePoint(event)]))
    .onFinalize(() => scheduleOnRN(onStrokeEnd, currentStroke.get()));

  const animatedProps = useAnimatedProps(() => ({ d: buildStrokePath(currentStroke.get()) }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityLabel="Signature pad"
        accessibilityHint="Double-tap and hold, then draw your signature"
        collapsable={false}
        style={styles.pad}
        onLayout={(event) => setPadSize(event.nativeEvent.layout)}
      >
        <View style={[styles.signatureLine, { top: baselineY }]}>
          <Text size="sm" numberOfLines={1} style={styles.signerName}>
            {signerName}
          </Text>
        </View>
        <Svg width="100%" height="100%" style={styles.drawing}>
          <G
            transform={`translate(0 ${baselineY}) scale(${scale})`}
            fill="none"
            stroke={SIGNATURE_COLOR}
            strokeWidth={SIGNATURE_STROKE_WIDTH / scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={strokes.map(buildStrokePath).join('')} />
            <AnimatedPath animatedProps={animatedProps} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

// The pad is dark on white in both color schemes, as the signature is printed.
const styles = StyleSheet.create({
  pad: {
    flex: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: THEME_COLORS.light.controlBorder,
    borderRadius: RADIUS.card,
    backgroundColor: SIGNATURE_BACKGROUND_COLOR,
  },
  signatureLine: {
    position: 'absolute',
    right: SPACING.xl,
    left: SPACING.xl,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: THEME_COLORS.light.controlBorder,
    pointerEvents: 'none',
  },
  signerName: { color: THEME_COLORS.light.secondaryText },
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
