import type { ReactElement } from 'react';

import { BookingSummaryCard } from '@/components/jobs/booking-summary-card';
import { JobDetailsCard } from '@/components/jobs/job-details-card';
import { OverlapNotice } from '@/components/jobs/overlap-notice';
import { EditorLayout } from '@/components/layouts/editor-layout';
import { QueryScreen } from '@/components/layouts/query-content';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { isJobOpen } from '@/domain/job';
import { createTimeRange, getDurationMinutes } from '@/domain/job-time';
import { useJobDetailsForm } from '@/hooks/use-job-details-form';
import { useJobSummaryQuery, useUpdateJobDetails } from '@/hooks/use-jobs';
import type { RootScreenProps } from '@/navigation/route-types';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { JobDetails } from '@/schemas/job-details';

const TITLE = 'Edit job';

function JobEditorForm({ job }: { job: JobSummary }): ReactElement {
  const navigation = useRootNavigation();
  const updateDetails = useUpdateJobDetails(job.id);
  const form = useJobDetailsForm({
    address: job.address,
    durationMinutes: getDurationMinutes(job),
    notes: job.notes,
  });

  async function saveDetails(details: JobDetails): Promise<void> {
    const { isSuccess } = await updateDetails.run(details);

    if (isSuccess) navigation.goBack();
  }

  return (
    <EditorLayout title={TITLE} isDirty={form.formState.isDirty} onSubmit={form.handleSubmit(saveDetails)}>
      <BookingSummaryCard order={job} />
      <JobDetailsCard control={form.control} />
      {isJobOpen(job.status) && (
        <OverlapNotice range={createTimeRange(job.startAt, form.durationMinutes)} jobId={job.id} />
      )}
    </EditorLayout>
  );
}

export function JobEditorScreen({ route }: RootScreenProps<'JobEditor'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useJobSummaryQuery(route.params.jobId)}>
      {(job) => <JobEditorForm job={job} />}
    </QueryScreen>
  );
}
