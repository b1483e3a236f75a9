import { isSameDay } from 'date-fns/isSameDay';

import type { ReportState } from './report';

/** In ascending precedence: a job has the last of these statuses for which it has an event. */
export const JOB_STATUSES = ['scheduled', 'enRoute', 'inProgress', 'cancelled', 'completed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export function getJobStatus(events: readonly { status: JobStatus }[]): JobStatus {
  return JOB_STATUSES.findLast((status) => events.some((event) => event.status === status)) ?? 'scheduled';
}

/** Returns true for a job on which work has not begun and that is not cancelled. */
export function isJobUpcoming(status: JobStatus): boolean {
  return status === 'scheduled' || status === 'enRoute';
}

export function isJobOpen(status: JobStatus): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

/** Returns true before check-in, and again on a later day, when interrupted work resumes. */
export function isArrivalPending(
  job: { status: JobStatus; events: readonly { status: JobStatus; occurredAt: number }[] },
  now: number,
): boolean {
  const isCheckedInToday = job.events.some(
    (event) => event.status === 'inProgress' && isSameDay(event.occurredAt, now),
  );

  return isJobOpen(job.status) && !isCheckedInToday;
}

/** A job in progress can move too, as when rain interrupts it. */
export function canRescheduleJob(status: JobStatus): boolean {
  return isJobOpen(status);
}

export function canReopenJob(status: JobStatus, reports: readonly { state: ReportState }[]): boolean {
  return !isJobOpen(status) && reports.every((report) => report.state !== 'completed');
}
