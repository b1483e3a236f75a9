import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { TimeRange } from '@/domain/job-time';
import { useOverlappingJobsQuery } from '@/hooks/use-jobs';
import { useNow } from '@/hooks/use-now';
import { formatJobTime } from '@/utils/format-job-time';

interface OverlapNoticeProps {
  range: TimeRange;
  /** The job being edited, which does not overlap itself. */
  jobId?: string;
}

export function OverlapNotice({ range, jobId }: OverlapNoticeProps): ReactElement | null {
  const now = useNow();
  const { data: jobsInRange = [] } = useOverlappingJobsQuery(range);
  const descriptions = jobsInRange
    .filter((job) => job.id !== jobId)
    .map((job) => `${job.customer.name} (${formatJobTime(job, now)})`);

  if (descriptions.length === 0) return null;

  return <Notice tone="warning" message={`Overlaps ${descriptions.join(' and ')}`} />;
}
