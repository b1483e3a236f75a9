import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';

import type { TimeRange } from '@/domain/job-time';

import { formatTime } from './format-date';

/** `Jan 4 – 10` or `Dec 28 – Jan 3` */
export function formatWeekRange({ startAt, endAt }: TimeRange): string {
  const lastInstant = endAt - 1;

  return `${format(startAt, 'MMM d')} – ${format(lastInstant, isSameMonth(startAt, lastInstant) ? 'd' : 'MMM d')}`;
}

/** `Thursday, January 7` */
export function formatLongDay(timestamp: number): string {
  return format(timestamp, 'EEEE, MMMM d');
}

/** `Wed 1:00 PM` */
export function formatWeekdayTime(timestamp: number): string {
  return `${format(timestamp, 'EEE')} ${formatTime(timestamp)}`;
}
