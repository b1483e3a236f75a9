import type { ReactElement } from 'react';

import { MenuButton } from '@/components/ui/menu-button';
import { canRescheduleJob, isJobOpen } from '@/domain/job';
import { getNextJobStep } from '@/domain/job-step';
import { useCancelJob, useCompleteJob, useDeleteJob } from '@/hooks/use-jobs';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { JobOverview } from '@/services/jobs/job-overview';

import { chooseCancellation, confirmCompletion, confirmDeletion } from './job-dialogs';

export function JobMenu({ job }: { job: JobOverview }): ReactElement {
  const { id: jobId, status } = job;
  const navigation = useRootNavigation();
  const completeJob = useCompleteJob(jobId);
  const cancelJob = useCancelJob(jobId);
  const deleteJob = useDeleteJob(jobId);
  const nextStep = getNextJobStep(job);
  const isCheckedIn = nextStep === 'startHandBack';

  async function handleComplete(): Promise<void> {
    if (await confirmCompletion(isCheckedIn)) await completeJob.run();
  }

  async function handleCancel(): Promise<void> {
    const decision = await chooseCancellation(job.paidCents);

    if (decision) await cancelJob.run(decision);
  }

  async function handleDelete(): Promise<void> {
    if (!(await confirmDeletion())) return;

    const { isSuccess } = await deleteJob.run();
    if (isSuccess) navigation.goBack();
  }

  return (
    <MenuButton
      title="Job"
      items={[
        {
          label: 'Reschedule',
          onPress: () => navigation.navigate('RescheduleJob', { jobId }),
          isHidden: !canRescheduleJob(status),
        },
        { label: 'Edit details', onPress: () => navigation.navigate('JobEditor', { jobId }) },
        {
          label: 'Edit services',
          onPress: () => navigation.navigate('JobLines', { jobId }),
          isHidden: status === 'cancelled',
        },
        {
          label: isCheckedIn ? 'Complete without hand-back' : 'Complete without a report',
          onPress: handleComplete,
          isHidden: !isJobOpen(status),
        },
        {
          label: 'Book again',
          onPress: () => navigation.navigate('NewJob', { sourceJobId: jobId }),
          isHidden: nextStep === 'bookAgain',
        },
        { label: 'Cancel job', onPress: handleCancel, isHidden: !isJobOpen(status) },
        { label: 'Delete job', onPress: handleDelete, isDestructive: true, isHidden: !job.isDeletable },
      ]}
    />
  );
}
