import { clampNumber } from '@/domain/clamp-number';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's center from the viewport's center. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Scales so that the detail under `focalPoint`, measured from the viewport's top left corner, stays there. */
export function scaleAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampNumber(requestedScale, 1, MAX_SCALE);
  const scaleRatio = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;

  return { scale, x: focalX - (focalX - zoom.x) * scaleRatio, y: focalY - (focalY - zoom.y) * scaleRatio };
}

/** Limits the offset so that no edge of the photo can be dragged into the viewport. */
export function constrainZoom(zoom: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const displayScale = zoom.scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, photo.width * displayScale - viewport.width) / 2;
  const maxY = Math.max(0, photo.height * displayScale - viewport.height) / 2;

  return { scale: zoom.scale, x: clampNumber(zoom.x, -maxX, maxX), y: clampNumber(zoom.y, -maxY, maxY) };
}
