import IconCalendarExclamation from '@tabler/icons-react-native/IconCalendarExclamation';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatRelativeTime } from '@/utils/format-job-time';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

export function MissedJobsCard({ jobs, now }: { jobs: JobSummary[]; now: number }): ReactElement | null {
  const navigation = useRootNavigation();

  if (jobs.length === 0) return null;

  return (
    <SectionCard icon={IconCalendarExclamation} title="Never started">
      <Text size="sm" color="secondaryText">
        Open a job to reschedule, complete or cancel it.
      </Text>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          title={job.customer.name}
          subtitle={joinDetails([formatRelativeTime(job.startAt, now), formatVehicleName(job.vehicle)])}
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
        />
      ))}
    </SectionCard>
  );
}
