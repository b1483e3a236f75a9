import type { ReactElement } from 'react';

import { MenuButton } from '@/components/ui/menu-button';
import { canReopenJob, canRescheduleJob, isJobOpen } from '@/domain/job';
import { getNextJobStep } from '@/domain/job-step';
import { useCancelJob, useCompleteJob, useDeleteJob, useReopenJob } from '@/hooks/use-jobs';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { JobOverview } from '@/services/jobs/job-overview';
import { showToast } from '@/stores/toast';

import { chooseCancellation, confirmCompletion, confirmDeletion } from './job-dialogs';

export function JobMenu({ job }: { job: JobOverview }): ReactElement {
  const { id: jobId, status } = job;
  const navigation = useRootNavigation();
  const completeJob = useCompleteJob(jobId);
  const cancelJob = useCancelJob(jobId);
  const reopenJob = useReopenJob(jobId);
  const deleteJob = useDeleteJob(jobId);
  const nextStep = getNextJobStep(job);
  const isCheckedIn = nextStep === 'startHandBack';
  const hasSignedReport = job.reports.some((report) => report.state !== 'draft');

  async function handleComplete(): Promise<void> {
    if (await confirmCompletion(isCheckedIn)) await completeJob.run();
  }

  async function handleCancel(): Promise<void> {
    const decision = await chooseCancellation(job.paidCents);

    if (decision) await cancelJob.run(decision);
  }

  async function handleReopen(): Promise<void> {
    const { isSuccess } = await reopenJob.run();

    if (isSuccess) showToast('Job reopened');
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
          label: 'Change vehicle',
          onPress: () => navigation.navigate('JobLines', { jobId }),
          isHidden: status === 'cancelled' || hasSignedReport,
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
        { label: 'Reopen job', onPress: handleReopen, isHidden: !canReopenJob(status, job.reports) },
        { label: 'Cancel job', onPress: handleCancel, isHidden: !isJobOpen(status) },
        { label: 'Delete job', onPress: handleDelete, isDestructive: true, isHidden: !job.isDeletable },
      ]}
    />
  );
}
