import IconPlus from '@tabler/icons-react-native/IconPlus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { FrameSize } from '@/components/capture/fitted-frame';
import { Icon } from '@/components/ui/icon';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, type DiagramBody } from '@/domain/diagram/diagram-body';
import { getDistance, type Point } from '@/domain/diagram/polygon';
import type { DamageType } from '@/domain/report';
import { FILL_COLORS } from '@/theme/colors';
import { RADIUS, TARGET_SIZE } from '@/theme/tokens';

import { MarkNumber } from './mark-number';
import { VehicleOutline } from './vehicle-outline';

/** A mark on the diagram. `type` is null until the user has chosen one. */
export interface DiagramPin extends Point {
  type: DamageType | null;
}

/** Every position is a fraction of the diagram's size. */
interface EditableDiagramProps {
  body: DiagramBody;
  size: FrameSize;
  pins: readonly DiagramPin[];
  activeIndex: number | null;
  /** `pinIndex` is set when the tap was on a pin. */
  onTap(position: Point, pinIndex: number | null): unknown;
  /** The pin stays at `position` until the returned promise settles. */
  onPinDrop(pinIndex: number, position: Point): Promise<void>;
}

// Small enough that marks can be added close together. The list below the diagram has the full-size targets.
const TAP_RADIUS = 20;
const DRAG_RADIUS = TARGET_SIZE.large / 2;
const PIN_SIZE = 48;
// A gloved tap is slow and slides a little.
const MAX_TAP_DURATION_MS = 2000;
const MIN_DRAG_DISTANCE = 14;

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function EditableDiagram({
  body,
  size,
  pins,
  activeIndex,
  onTap,
  onPinDrop,
}: EditableDiagramProps): ReactElement {
  const [drag, setDrag] = useState<{ pinIndex: number; position: Point } | null>(null);
  const touchedPinIndex = useSharedValue<number | null>(null);

  function toPosition({ x, y }: Point): Point {
    return { x: clampFraction(x / size.width), y: clampFraction(y / size.height) };
  }

  function toViewPoint({ x, y }: Point): Point {
    return { x: x * size.width, y: y * size.height };
  }

  function findPinIndex(touch: Point, radius: number): number | null {
    const distances = pins.map((pin) => getDistance(touch, toViewPoint(pin)));
    const minDistance = Math.min(...distances);

    return minDistance <= radius ? distances.indexOf(minDistance) : null;
  }

  async function endDrag(touch: Point, isCompleted: boolean): Promise<void> {
    const pinIndex = touchedPinIndex.get();

    if (isCompleted && pinIndex !== null) await onPinDrop(pinIndex, toPosition(touch));
    setDrag(null);
  }

  const tapGesture = Gesture.Tap()
    .withTestId('diagram-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((touch, isCompleted) => {
      if (isCompleted) onTap(toPosition(touch), findPinIndex(touch, TAP_RADIUS));
    });

  const dragGesture = Gesture.Pan()
    .withTestId('diagram-drag')
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    // The translation restarts when the pan activates, so only this event has the touch-down position.
    .onBegin((touch) => touchedPinIndex.set(findPinIndex(touch, DRAG_RADIUS)))
    .onUpdate((touch) => {
      const pinIndex = touchedPinIndex.get();
      if (pinIndex !== null) setDrag({ pinIndex, position: toPosition(touch) });
    })
    .onEnd((touch, isCompleted) => void endDrag(touch, isCompleted));

  function renderPin(pin: DiagramPin, index: number): ReactElement {
    const isDragged = drag?.pinIndex === index;
    const { x, y } = toViewPoint(isDragged ? drag.position : pin);

    return (
      <View
        key={index}
        style={[
          styles.pin,
          (isDragged || index === activeIndex) && styles.activePin,
          { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 },
        ]}
      >
        {pin.type ? (
          <MarkNumber number={index + 1} type={pin.type} />
        ) : (
          <View style={styles.newPin}>
            <Icon icon={IconPlus} color="onFill" />
          </View>
        )}
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        accessibilityLabel="Vehicle diagram"
        accessibilityHint="Adds a mark where you tap"
        role="img"
        collapsable={false}
        style={size}
      >
        <Svg {...size} viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
          <VehicleOutline body={body} />
        </Svg>
        {pins.map(renderPin)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    pointerEvents: 'none',
  },
  activePin: {
    borderWidth: 3,
    borderColor: FILL_COLORS.success,
    backgroundColor: `${FILL_COLORS.success}33`,
  },
  newPin: { padding: 4, borderRadius: RADIUS.full, backgroundColor: FILL_COLORS.success },
});
