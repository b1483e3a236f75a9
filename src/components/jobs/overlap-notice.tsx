import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { isJobOpen } from '@/domain/job';
import type { TimeRange } from '@/domain/job-time';
import { useOverlappingJobsQuery } from '@/hooks/use-jobs';
import { useNow } from '@/hooks/use-now';
import { formatJobTime } from '@/utils/format-job-time';

interface OverlapNoticeProps {
  range: TimeRange;
  /** The job being edited, which does not overlap itself. */
  jobId?: string;
}

export function OverlapNotice({ range, jobId }: OverlapNoticeProps): ReactElement {
  const now = useNow();
  const { data: jobsInRange = [] } = useOverlappingJobsQuery(range);
  const otherJobs = jobsInRange.filter((job) => job.id !== jobId && isJobOpen(job.status));

  return (
    <>
      {otherJobs.map((job) => (
        <Notice
          key={job.id}
          tone="warning"
          message={`Overlaps ${job.customer.name}\n${formatJobTime(job, now)}`}
        />
      ))}
    </>
  );
}
