import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { toLocalDate } from './local-date';
import { getWeekRange } from './week';

/** In display order. Overdue is last because it can hold years of lapsed customers. */
export const REMINDER_SECTIONS = ['dueThisWeek', 'comingUp', 'overdue'] as const;
export type ReminderSection = (typeof REMINDER_SECTIONS)[number];

export const RECENT_TEXT_DAYS = 14;
const COMING_UP_DAYS = 7;

/** The `*On` fields are inclusive `YYYY-MM-DD` days. */
export interface ReminderBounds {
  weekStartOn: string;
  weekEndOn: string;
  comingUpEndOn: string;
  /** An open job that ends after this time makes its customer booked. */
  bookedFromAt: number;
  recentTextFromAt: number;
}

export function getReminderBounds(now: number): ReminderBounds {
  const today = startOfDay(now);
  const week = getWeekRange(now);

  return {
    weekStartOn: toLocalDate(week.startAt),
    weekEndOn: toLocalDate(week.endAt - 1),
    comingUpEndOn: toLocalDate(addDays(today, COMING_UP_DAYS).getTime()),
    bookedFromAt: today.getTime(),
    recentTextFromAt: addDays(today, -RECENT_TEXT_DAYS).getTime(),
  };
}
