import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, scrollTo, type SharedValue, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { WeekSlot } from '@/domain/week';
import { convertMinutesToPoints, getDropSlot, getEdgeScrollOffset, isSameSlot } from '@/domain/week-grid';

const LONG_PRESS_MS = 350;

export interface DragState {
  gestureId: string;
  origin: WeekSlot;
  dayWidth: number;
  startScrollOffset: number;
  /** From the top of the viewport. */
  startPointerY: number;
  /** Changed by edge scrolling alone. */
  scrollOffset: number;
  translationX: number;
  translationY: number;
  /** The state outlives the gesture until the move is saved, so that the preview does not jump back. */
  isReleased: boolean;
}

/** The UI-thread values that a grid shares with its job blocks and the drag preview. */
export interface GridValues {
  drag: SharedValue<DragState | null>;
  scrollOffset: SharedValue<number>;
  viewportHeight: SharedValue<number>;
}

interface DragGestureOptions {
  gestureId: string;
  origin: WeekSlot;
  dayWidth: number;
  isMovable: boolean;
  onRefuse(): void;
  onStart(): void;
  /** `slot` is null when the gesture was cancelled or ended at its origin. The listener resets `drag`. */
  onEnd(slot: WeekSlot | null): void;
}

export function getDragSlot(state: DragState): WeekSlot {
  'worklet';
  const offsetY = state.translationY + state.scrollOffset - state.startScrollOffset;

  return getDropSlot(state.origin, { x: state.translationX, y: offsetY }, state.dayWidth);
}

/** Returns the long-press drag of one job block. Its handlers run on the UI thread, the listeners do not. */
export function createDragGesture(
  { drag, scrollOffset }: GridValues,
  options: DragGestureOptions,
): PanGesture {
  const { gestureId, origin, dayWidth, isMovable, onRefuse, onStart, onEnd } = options;

  return Gesture.Pan()
    .withTestId(gestureId)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      'worklet';
      // A second finger on another block must not take over the drag.
      if (drag.get() !== null) return;
      if (!isMovable) {
        scheduleOnRN(onRefuse);
        return;
      }

      drag.set({
        gestureId,
        origin,
        dayWidth,
        startScrollOffset: scrollOffset.get(),
        startPointerY: convertMinutesToPoints(origin.minuteOfDay) + event.y - scrollOffset.get(),
        scrollOffset: scrollOffset.get(),
        translationX: 0,
        translationY: 0,
        isReleased: false,
      });
      scheduleOnRN(onStart);
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const state = drag.get();
      if (state?.gestureId !== gestureId || state.isReleased) return;

      drag.set({ ...state, translationX, translationY });
    })
    .onEnd((_event, isSuccess) => {
      'worklet';
      const state = drag.get();
      if (state?.gestureId !== gestureId || state.isReleased) return;

      const slot = getDragSlot(state);
      drag.set({ ...state, isReleased: true });
      scheduleOnRN(onEnd, isSuccess && !isSameSlot(slot, state.origin) ? slot : null);
    });
}

/** Scrolls the grid on each frame while the pointer is near an edge. Mount it only during a drag. */
export function useEdgeScroll(
  { drag, viewportHeight }: GridValues,
  scrollRef: AnimatedRef<Animated.ScrollView>,
): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const state = drag.get();
    if (state === null || state.isReleased) return;

    const scrollOffset = getEdgeScrollOffset({
      scrollOffset: state.scrollOffset,
      viewportHeight: viewportHeight.get(),
      pointerY: state.startPointerY + state.translationY,
      translationY: state.translationY,
      elapsedMs: timeSincePreviousFrame ?? 0,
    });
    if (scrollOffset === state.scrollOffset) return;

    drag.set({ ...state, scrollOffset });
    scrollTo(scrollRef, 0, scrollOffset, false);
  });
}
