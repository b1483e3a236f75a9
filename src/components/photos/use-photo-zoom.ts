import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { constrainZoom, NO_ZOOM, type Point, scaleAroundPoint, type Size } from './zoom-geometry';

interface PhotoZoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
  resetZoom(): void;
  setViewportSize(size: Size): void;
  setPhotoSize(size: Size): void;
}

const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

/** Pinch, drag and double tap, on the UI thread. Without zoom, a horizontal drag calls `onSwipe` instead. */
export function usePhotoZoom(onSwipe: (indexOffset: number) => void): PhotoZoom {
  const zoom = useSharedValue(NO_ZOOM);
  const isSwiping = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const [viewportSize, setViewportSize] = useState(UNMEASURED_SIZE);
  const [photoSize, setPhotoSize] = useState(UNMEASURED_SIZE);

  function resetZoom(): void {
    zoom.set(NO_ZOOM);
    setIsZoomed(false);
  }

  function toggleZoomAt(point: Point): void {
    const nextZoom = scaleAroundPoint(NO_ZOOM, isZoomed ? 1 : TOGGLED_SCALE, point, viewportSize);

    zoom.set(constrainZoom(nextZoom, photoSize, viewportSize));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = zoom.get().scale * scaleChange;
      const nextZoom = scaleAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, viewportSize);

      isSwiping.set(false);
      zoom.set(constrainZoom(nextZoom, photoSize, viewportSize));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onStart(() => isSwiping.set(zoom.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, photoSize, viewportSize));
    })
    .onEnd(({ translationX }) => {
      if (isSwiping.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .runOnJS(true)
    .onStart(toggleZoomAt);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: viewportSize.width / 2, y: viewportSize.height / 2 }),
    resetZoom,
    setViewportSize,
    setPhotoSize,
  };
}
