import { MINUTE_MS } from './time-units';

/** Seven days. Queries for overlapping jobs look back this far. */
export const MAX_JOB_DURATION_MINUTES: number = 7 * 24 * 60;
export const MAX_JOB_DURATION_MS: number = MAX_JOB_DURATION_MINUTES * MINUTE_MS;

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

export function assertJobDuration(durationMinutes: number): void {
  if (!(durationMinutes > 0 && durationMinutes <= MAX_JOB_DURATION_MINUTES)) {
    throw new RangeError(
      `durationMinutes must be above 0 and at most ${MAX_JOB_DURATION_MINUTES}, received ${durationMinutes}`,
    );
  }
}

export function createTimeRange(startAt: number, durationMinutes: number): TimeRange {
  return { startAt, endAt: startAt + durationMinutes * MINUTE_MS };
}

export function getDurationMinutes({ startAt, endAt }: TimeRange): number {
  return Math.round((endAt - startAt) / MINUTE_MS);
}

function getDurationStepMinutes(durationMinutes: number): number {
  if (durationMinutes < 4 * 60) return 15;

  return durationMinutes < 8 * 60 ? 30 : 60;
}

/** Returns the next longer duration: steps are 15 minutes up to 4 hours, 30 up to 8 hours, then 60. */
export function incrementDuration(durationMinutes: number): number {
  const stepMinutes = getDurationStepMinutes(durationMinutes);

  return Math.min(MAX_JOB_DURATION_MINUTES, (Math.floor(durationMinutes / stepMinutes) + 1) * stepMinutes);
}

export function decrementDuration(durationMinutes: number): number {
  const stepMinutes = getDurationStepMinutes(durationMinutes - 1);
  const shorterMinutes = (Math.ceil(durationMinutes / stepMinutes) - 1) * stepMinutes;

  return shorterMinutes > 0 ? shorterMinutes : durationMinutes;
}
