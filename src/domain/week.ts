import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { TimeRange } from './job-time';
import { MINUTES_PER_HOUR } from './time-units';

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 1440;

/** A wall-clock position in a week. On a daylight-saving day it differs from the time since midnight. */
export interface WeekSlot {
  /** 0 is Monday. */
  dayIndex: number;
  minuteOfDay: number;
}

/** Returns the local week, Monday to Sunday, that is `weekOffset` weeks after the one holding `timestamp`. */
export function getWeekRange(timestamp: number, weekOffset = 0): TimeRange {
  const start = startOfISOWeek(addDays(timestamp, weekOffset * DAYS_PER_WEEK));

  return { startAt: start.getTime(), endAt: addDays(start, DAYS_PER_WEEK).getTime() };
}

/** A slot in the hour that daylight saving skips resolves to an hour later. */
export function getSlotTime(week: TimeRange, { dayIndex, minuteOfDay }: WeekSlot): number {
  return addDays(week.startAt, dayIndex).setHours(0, minuteOfDay, 0, 0);
}

export function getDayRange(week: TimeRange, dayIndex: number): TimeRange {
  return {
    startAt: getSlotTime(week, { dayIndex, minuteOfDay: 0 }),
    endAt: getSlotTime(week, { dayIndex: dayIndex + 1, minuteOfDay: 0 }),
  };
}

export function listWeekDays(week: TimeRange): TimeRange[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => getDayRange(week, dayIndex));
}

export function getMinuteOfDay(timestamp: number): number {
  const date = new Date(timestamp);

  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

export function filterByDay<Item extends TimeRange>(items: readonly Item[], day: TimeRange): Item[] {
  return items.filter((item) => item.startAt < day.endAt && item.endAt > day.startAt);
}
