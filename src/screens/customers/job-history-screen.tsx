import IconHistory from '@tabler/icons-react-native/IconHistory';
import type { ReactElement } from 'react';

import { JobHistoryRow } from '@/components/jobs/job-history-row';
import { ListLayout } from '@/components/layouts/list-layout';
import { Card } from '@/components/ui/card';
import { useJobHistoryQuery } from '@/hooks/use-job-owner';
import type { RootScreenProps } from '@/navigation/route-types';

export function JobHistoryScreen({ route }: RootScreenProps<'JobHistory'>): ReactElement {
  const { owner, ownerName } = route.params;
  const historyQuery = useJobHistoryQuery(owner);

  return (
    <ListLayout
      title="Jobs"
      subtitle={ownerName}
      query={historyQuery}
      getKey={(job) => job.id}
      renderItem={(job) => (
        <Card variant="row">
          <JobHistoryRow job={job} />
        </Card>
      )}
      emptyState={{ icon: IconHistory, title: 'No jobs yet' }}
    />
  );
}
