import { addDays } from 'date-fns/addDays';

import { createTimeRange, type TimeRange } from './job-time';

export const FREE_TIME_SEARCH_DAYS = 14;

const WORKDAY_START_MINUTE = 8 * 60;
const WORKDAY_END_MINUTE = 18 * 60;
const CANDIDATE_STEP_MINUTES = 30;
const TRAVEL_MARGIN_MS = 30 * 60_000;

export interface FreeTimeRequest {
  earliestAt: number;
  durationMinutes: number;
  /** Minutes after midnight on the local clock. Tried first on each day. */
  preferredMinute?: number;
}

function listCandidateMinutes({ durationMinutes, preferredMinute }: FreeTimeRequest): number[] {
  const lastMinute = Math.max(WORKDAY_START_MINUTE, WORKDAY_END_MINUTE - durationMinutes);
  const minutes = preferredMinute === undefined ? [] : [preferredMinute];

  for (let minute = WORKDAY_START_MINUTE; minute <= lastMinute; minute += CANDIDATE_STEP_MINUTES) {
    minutes.push(minute);
  }

  return minutes;
}

function hasTravelMargin(first: TimeRange, second: TimeRange): boolean {
  return first.endAt + TRAVEL_MARGIN_MS <= second.startAt || second.endAt + TRAVEL_MARGIN_MS <= first.startAt;
}

/**
 * Returns the first start in working hours that leaves time to travel to and from each of `busyRanges`.
 * When `FREE_TIME_SEARCH_DAYS` days have none, it returns the start of the following workday.
 */
export function findFreeStartTime(request: FreeTimeRequest, busyRanges: readonly TimeRange[]): number {
  const { earliestAt, durationMinutes } = request;
  const candidateMinutes = listCandidateMinutes(request);

  for (let dayOffset = 0; dayOffset < FREE_TIME_SEARCH_DAYS; dayOffset += 1) {
    for (const minute of candidateMinutes) {
      const startAt = addDays(earliestAt, dayOffset).setHours(0, minute, 0, 0);
      const range = createTimeRange(startAt, durationMinutes);

      if (startAt >= earliestAt && busyRanges.every((busyRange) => hasTravelMargin(range, busyRange)))
        return startAt;
    }
  }

  return addDays(earliestAt, FREE_TIME_SEARCH_DAYS).setHours(0, WORKDAY_START_MINUTE, 0, 0);
}
