import { MOVED_AFTER_CHECK_IN_TEXT } from '@/constants/report-text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { rescheduleJob } from '@/services/jobs/reschedule-job';
import { showToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-text';
import { formatWeekdayTime } from '@/utils/format-week';

import { useSendJobText } from './use-send-job-text';
import { useServiceMutation } from './use-service-mutation';

/** Returns a function that reschedules a job, then offers to undo the move or to text the customer. */
export function useMoveJob(): (job: JobSummary, startAt: number) => Promise<void> {
  const sendText = useSendJobText('rescheduled');
  const reschedule = useServiceMutation(({ database }, input: { jobId: string; startAt: number }) =>
    rescheduleJob(database, input.jobId, input.startAt),
  );

  async function undoMove(jobId: string, startAt: number): Promise<void> {
    const outcome = await reschedule.run({ jobId, startAt });
    if (outcome.isSuccess) showToast(`Moved back to ${formatWeekdayTime(startAt)}.`);
  }

  return async function moveJob(job, startAt) {
    const outcome = await reschedule.run({ jobId: job.id, startAt });
    if (!outcome.isSuccess) return;

    const { previousStartAt, overlappingJobs } = outcome.result;
    const overlapWarning =
      overlappingJobs.length > 0 ? ` It overlaps ${formatCount(overlappingJobs.length, 'other job')}.` : '';
    const checkInWarning = job.status === 'inProgress' ? ` ${MOVED_AFTER_CHECK_IN_TEXT}` : '';

    showToast(
      `Moved ${job.customer.name} to ${formatWeekdayTime(startAt)}.${overlapWarning}${checkInWarning}`,
      [
        { label: 'Undo', onPress: () => void undoMove(job.id, previousStartAt) },
        { label: 'Text customer', onPress: () => void sendText.run(job.id) },
      ],
    );
  };
}
