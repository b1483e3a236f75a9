import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalDate } from '@/domain/local-date';
import type { ReminderSection } from '@/domain/reminder';
import { formatRelativeDay } from '@/utils/format-date';

export const REMINDER_SECTION_LABELS: Record<ReminderSection, string> = {
  dueThisWeek: 'Due this week',
  comingUp: 'Coming up',
  overdue: 'Overdue',
};

/** `today` or `Sat, Jan 9`, for the middle of a sentence. */
export function formatInlineDay(timestamp: number, now: number): string {
  const dayText = formatRelativeDay(timestamp, now);

  return Math.abs(differenceInCalendarDays(timestamp, now)) <= 1 ? dayText.toLowerCase() : dayText;
}

/** `Due tomorrow`, `Due Sat, Jan 9` or `Due 14 days ago` */
export function formatDueDay(dueOn: string, now: number): string {
  const dueAt = parseLocalDate(dueOn);
  const elapsedDays = differenceInCalendarDays(now, dueAt);

  return elapsedDays > 1 ? `Due ${elapsedDays} days ago` : `Due ${formatInlineDay(dueAt, now)}`;
}
