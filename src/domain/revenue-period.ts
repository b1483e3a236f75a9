import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import type { TimeRange } from './job-time';
import { getWeekRange, listWeekDays } from './week';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A local week, month or year. `endAt` is exclusive. */
export interface RevenuePeriod extends TimeRange {
  unit: PeriodUnit;
}

const MONTHS_PER_YEAR = 12;

function getMonthRange(timestamp: number, monthOffset: number): TimeRange {
  const start = addMonths(startOfMonth(timestamp), monthOffset);

  return { startAt: start.getTime(), endAt: addMonths(start, 1).getTime() };
}

function getYearRange(timestamp: number, yearOffset: number): TimeRange {
  const start = addYears(startOfYear(timestamp), yearOffset);

  return { startAt: start.getTime(), endAt: addYears(start, 1).getTime() };
}

/** Returns the period that is `offset` units after the one holding `timestamp`. */
export function getRevenuePeriod(unit: PeriodUnit, timestamp: number, offset = 0): RevenuePeriod {
  if (unit === 'week') return { unit, ...getWeekRange(timestamp, offset) };
  if (unit === 'month') return { unit, ...getMonthRange(timestamp, offset) };

  return { unit, ...getYearRange(timestamp, offset) };
}

function listMonthWeeks(month: TimeRange): TimeRange[] {
  const weeks: TimeRange[] = [];
  let startAt = month.startAt;

  while (startAt < month.endAt) {
    const endAt = Math.min(getWeekRange(startAt).endAt, month.endAt);
    weeks.push({ startAt, endAt });
    startAt = endAt;
  }

  return weeks;
}

/** Returns a week's days, a month's weeks clipped to that month, or a year's months. */
export function splitPeriod(period: RevenuePeriod): TimeRange[] {
  if (period.unit === 'week') return listWeekDays(period);
  if (period.unit === 'month') return listMonthWeeks(period);

  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    getMonthRange(period.startAt, monthIndex),
  );
}
