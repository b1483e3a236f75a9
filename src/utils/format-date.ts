import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { MINUTES_PER_HOUR } from '@/domain/time-units';

/** `11:00 AM` */
export function formatTime(timestamp: number): string {
  return format(timestamp, 'h:mm a');
}

/** `Jan 7, 2027` */
export function formatDate(timestamp: number): string {
  return format(timestamp, 'MMM d, yyyy');
}

/** `Jan 7, 2027, 11:00 AM` */
export function formatDateTime(timestamp: number): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** `Today`, `Tomorrow`, `Yesterday`, `Thu, Jan 14`, or `Dec 3, 2026` in another year. */
export function formatRelativeDay(timestamp: number, now: number): string {
  const dayOffset = differenceInCalendarDays(timestamp, now);

  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';

  return isSameYear(timestamp, now) ? format(timestamp, 'EEE, MMM d') : formatDate(timestamp);
}

/** `45 min`, `3 h` or `1 h 30 min` */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;

  if (hours === 0) return `${minutes} min`;

  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
