import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Database } from '@/db/database';
import { recordJobStatus, updateJob } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { createTimeRange, getDurationMinutes, type TimeRange } from '@/domain/job-time';
import type { ReportPhase } from '@/domain/report';

import { recordJobCompletion } from './complete-job';

/** Returns null when `phase`, signed at `now`, agrees with the day for which the job is booked. */
function getCorrectedStartAt({ startAt, endAt }: TimeRange, phase: ReportPhase, now: number): number | null {
  const dayStartAt = startOfDay(now).getTime();
  const isBookedLater = startAt > endOfDay(now).getTime();
  const isBookedEarlier = endAt <= dayStartAt;

  if (phase === 'checkIn') return isBookedLater || isBookedEarlier ? now : null;

  const durationMs = endAt - startAt;
  return isBookedLater ? Math.max(now - durationMs, dayStartAt) : null;
}

/**
 * Starts the job for a check-in signature and completes it for a hand-back signature.
 * Today, Week and reminders date a job by `startAt`, so a job done on another day than booked moves to that day.
 */
export function recordSignedPhase(database: Database, jobId: string, phase: ReportPhase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    const correctedStartAt = getCorrectedStartAt(job, phase, transaction.getNow());

    if (correctedStartAt !== null) {
      const startAt = startOfMinute(correctedStartAt).getTime();

      await updateJob(transaction, jobId, createTimeRange(startAt, getDurationMinutes(job)));
    }

    if (phase === 'checkIn') await recordJobStatus(transaction, jobId, 'inProgress');
    else await recordJobCompletion(transaction, jobId);
  });
}
