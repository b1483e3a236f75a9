import IconMessage from '@tabler/icons-react-native/IconMessage';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { isArrivalPending, isJobOpen } from '@/domain/job';
import { useSendJobText } from '@/hooks/use-send-job-text';

import { OnMyWayButton } from './on-my-way-button';

/** Offers "On my way" on the day of the job, and a text with the booked time before that day. */
export function JobTextButton({ job, now }: { job: JobSummary; now: number }): ReactElement | null {
  const sendBookedTime = useSendJobText('booked');

  if (job.customer.phone === '' || !isJobOpen(job.status)) return null;
  if (isSameDay(job.startAt, now))
    return isArrivalPending(job, now) ? <OnMyWayButton jobId={job.id} /> : null;
  if (job.startAt < now) return null;

  return (
    <Button
      label="Text appointment time"
      icon={IconMessage}
      variant="outline"
      onPress={() => sendBookedTime.run(job.id)}
    />
  );
}
