import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { TimeRange } from '@/domain/job-time';
import type { PeriodUnit, RevenuePeriod } from '@/domain/revenue-period';

import { formatLongDay, formatWeekRange } from './format-week';

/** `Jan 4 – 10, 2027`, `January 2027` or `2027` */
export function formatPeriod(period: RevenuePeriod): string {
  if (period.unit === 'week') return `${formatWeekRange(period)}, ${format(period.endAt - 1, 'yyyy')}`;

  return format(period.startAt, period.unit === 'month' ? 'MMMM yyyy' : 'yyyy');
}

/** Returns the full name of one bar in the chart of a `unit`. */
export function formatIntervalName(unit: PeriodUnit, interval: TimeRange): string {
  if (unit === 'year') return format(interval.startAt, 'MMMM');

  return isSameDay(interval.startAt, interval.endAt - 1)
    ? formatLongDay(interval.startAt)
    : formatWeekRange(interval);
}

/** `Mon` in a week, `4–10` in a month, `J` in a year. */
export function formatAxisLabel(unit: PeriodUnit, { startAt, endAt }: TimeRange): string {
  if (unit === 'week') return format(startAt, 'EEE');
  if (unit === 'year') return format(startAt, 'MMMMM');

  return isSameDay(startAt, endAt - 1)
    ? format(startAt, 'd')
    : `${format(startAt, 'd')}–${format(endAt - 1, 'd')}`;
}

/** Rounds `cents` to fit above a bar, such as `$470`, `$1.2k` or `-$13k`. */
export function formatCompactMoney(cents: number, currencySymbol = '$'): string {
  const prefix = (cents < 0 ? '-' : '') + currencySymbol;
  const dollars = Math.round(Math.abs(cents) / 100);

  if (dollars < 1000) return `${prefix}${dollars}`;
  if (dollars < 10_000) return `${prefix}${Math.round(dollars / 100) / 10}k`;

  return `${prefix}${Math.round(dollars / 1000)}k`;
}
