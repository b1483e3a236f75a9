import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';

import { JobHeaderCard } from '@/components/jobs/job-header-card';
import { JobMenu } from '@/components/jobs/job-menu';
import { JobNotesCard } from '@/components/jobs/job-notes-card';
import { JobProgressCard } from '@/components/jobs/job-progress-card';
import { JobServicesCard } from '@/components/jobs/job-services-card';
import { NextStepButton } from '@/components/jobs/next-step-button';
import { ReturnIntervalCard } from '@/components/jobs/return-interval-card';
import { DetailLayout } from '@/components/layouts/detail-layout';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { JOB_STATUS_LABELS } from '@/constants/labels';
import { JOB_STATUS_TONES } from '@/constants/status-tones';
import { useJobOverviewQuery } from '@/hooks/use-jobs';
import type { RootScreenProps } from '@/navigation/route-types';
import type { JobOverview } from '@/services/jobs/job-overview';

function renderCards(job: JobOverview | null): ReactElement {
  if (!job) return <EmptyState icon={IconTrash} title="This job was deleted" />;

  return (
    <>
      <JobHeaderCard job={job} />
      <ReturnIntervalCard job={job} />
      <JobNotesCard job={job} />
      <JobProgressCard job={job} />
      <JobServicesCard job={job} />
    </>
  );
}

export function JobScreen({ route }: RootScreenProps<'Job'>): ReactElement {
  const jobQuery = useJobOverviewQuery(route.params.jobId);
  const job = jobQuery.data;

  return (
    <DetailLayout
      title="Job"
      query={jobQuery}
      headerStatus={
        job && <Badge label={JOB_STATUS_LABELS[job.status]} tone={JOB_STATUS_TONES[job.status]} />
      }
      headerActions={job && <JobMenu job={job} />}
      renderFooter={() => job && <NextStepButton job={job} size="large" />}
    >
      {renderCards}
    </DetailLayout>
  );
}
