import { isSameDay } from 'date-fns/isSameDay';

import type { TimeRange } from '@/domain/job-time';

import { formatRelativeDay, formatTime } from './format-date';

/** `Tomorrow, 11:00 AM` */
export function formatRelativeTime(timestamp: number, now: number): string {
  return `${formatRelativeDay(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** `Today, 11:00 AM – 2:00 PM`. The end names its day when that differs from the start's. */
export function formatJobTime({ startAt, endAt }: TimeRange, now: number): string {
  const endText = isSameDay(startAt, endAt) ? formatTime(endAt) : formatRelativeTime(endAt, now);

  return `${formatRelativeTime(startAt, now)} – ${endText}`;
}
