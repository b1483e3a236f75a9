import { clampNumber } from './clamp-number';
import { MINUTES_PER_HOUR } from './time-units';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, type WeekSlot } from './week';
import { MIN_SEGMENT_MINUTES } from './week-layout';

// The geometry of the week grid, in points. The drag calls these worklets on the UI thread, so they may call
// only other worklets. Unlike a plain function, a worklet is not hoisted: declare it before its first use.

export const HOUR_HEIGHT = 64;
export const GUTTER_WIDTH = 36;

const SNAP_MINUTES = 15;
const EDGE_HEIGHT = 64;
const MAX_SCROLL_POINTS_PER_MS = 0.5;

export function convertMinutesToPoints(minutes: number): number {
  'worklet';
  return (minutes * HOUR_HEIGHT) / MINUTES_PER_HOUR;
}

/** Includes room below midnight for a segment that starts just before it. */
export const GRID_HEIGHT: number = convertMinutesToPoints(MINUTES_PER_DAY + MIN_SEGMENT_MINUTES);

export function isSameSlot(first: WeekSlot, second: WeekSlot): boolean {
  'worklet';
  return first.dayIndex === second.dayIndex && first.minuteOfDay === second.minuteOfDay;
}

/** Returns the 15-minute slot nearest to `origin` displaced by `offset`. */
export function getDropSlot(origin: WeekSlot, offset: { x: number; y: number }, dayWidth: number): WeekSlot {
  'worklet';
  const dayIndex = clampNumber(origin.dayIndex + Math.round(offset.x / dayWidth), 0, DAYS_PER_WEEK - 1);
  const offsetMinutes = (offset.y * MINUTES_PER_HOUR) / HOUR_HEIGHT;

  // Holding a job that starts between two slots must not move it.
  if (dayIndex === origin.dayIndex && Math.abs(offsetMinutes) < SNAP_MINUTES / 2) return origin;

  const snappedMinute = Math.round((origin.minuteOfDay + offsetMinutes) / SNAP_MINUTES) * SNAP_MINUTES;
  return { dayIndex, minuteOfDay: clampNumber(snappedMinute, 0, MINUTES_PER_DAY - SNAP_MINUTES) };
}

interface EdgeScrollFrame {
  scrollOffset: number;
  viewportHeight: number;
  /** From the top of the viewport. */
  pointerY: number;
  translationY: number;
  elapsedMs: number;
}

/** Returns the scroll offset after one frame of a drag. Only an edge that the pointer moved toward scrolls. */
export function getEdgeScrollOffset(frame: EdgeScrollFrame): number {
  'worklet';
  const { scrollOffset, viewportHeight, pointerY, translationY, elapsedMs } = frame;
  if (Math.abs(translationY) < convertMinutesToPoints(SNAP_MINUTES)) return scrollOffset;

  const edgeDistance = translationY < 0 ? pointerY : viewportHeight - pointerY;
  const speed = clampNumber(1 - edgeDistance / EDGE_HEIGHT, 0, 1) * MAX_SCROLL_POINTS_PER_MS;
  const maxOffset = Math.max(0, GRID_HEIGHT - viewportHeight);

  return clampNumber(scrollOffset + Math.sign(translationY) * speed * elapsedMs, 0, maxOffset);
}
