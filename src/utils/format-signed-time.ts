import { MINUTE_MS, MINUTES_PER_HOUR } from '@/domain/time-units';

import { formatDate, formatTime } from './format-date';

// No time zone changed its offset on this day, so every time of day exists in it.
const REFERENCE_DAY = [2001, 0, 10] as const;

/** Returns the device's offset from UTC at `timestamp`: -360 in Chicago in winter. */
export function getUtcOffsetMinutes(timestamp: number): number {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** `11:00 AM`, as a clock at `utcOffsetMinutes` showed it, whatever the device's time zone. */
export function formatTimeAtOffset(timestamp: number, utcOffsetMinutes: number): string {
  const clock = new Date(timestamp + utcOffsetMinutes * MINUTE_MS);

  return formatTime(new Date(...REFERENCE_DAY, clock.getUTCHours(), clock.getUTCMinutes()).getTime());
}

/** `Jan 7, 2027` */
export function formatDateAtOffset(timestamp: number, utcOffsetMinutes: number): string {
  const clock = new Date(timestamp + utcOffsetMinutes * MINUTE_MS);

  return formatDate(new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate()).getTime());
}

/** `Jan 7, 2027, 11:00 AM` */
export function formatDateTimeAtOffset(timestamp: number, utcOffsetMinutes: number): string {
  return `${formatDateAtOffset(timestamp, utcOffsetMinutes)}, ${formatTimeAtOffset(timestamp, utcOffsetMinutes)}`;
}

/** `Jan 7, 2027, 11:00 AM (UTC-06:00)` */
export function formatDateTimeWithOffset(timestamp: number, utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / MINUTES_PER_HOUR)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % MINUTES_PER_HOUR).padStart(2, '0');

  return `${formatDateTimeAtOffset(timestamp, utcOffsetMinutes)} (UTC${sign}${hours}:${minutes})`;
}
