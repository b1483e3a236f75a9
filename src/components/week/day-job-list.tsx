import IconCalendarPlus from '@tabler/icons-react-native/IconCalendarPlus';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';

import { AddressLink } from '@/components/jobs/address-link';
import { getJobBadge } from '@/components/jobs/job-badge';
import { ListBody } from '@/components/layouts/list-body';
import type { QueryState } from '@/components/layouts/query-content';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import type { TimeRange } from '@/domain/job-time';
import { formatMoney } from '@/domain/money';
import { filterByDay } from '@/domain/week';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatJobTime } from '@/utils/format-job-time';
import { formatVehicleName, joinDetails } from '@/utils/format-text';
import { formatLongDay } from '@/utils/format-week';

const DEFAULT_START_HOUR = 9;

interface DayJobListProps {
  day: TimeRange;
  weekQuery: QueryState<JobSummary[]>;
  now: number;
  onClose(): void;
}

/** One day of the week at full size, for jobs whose blocks are too small to show an address. */
export function DayJobList({ day, weekQuery, now, onClose }: DayJobListProps): ReactElement {
  const navigation = useRootNavigation();
  const { data: weekJobs, error, refetch } = weekQuery;
  const jobs = weekJobs && filterByDay(weekJobs, day);

  function bookAfterLastJob(): void {
    const endTimes = (jobs ?? []).map((job) => job.endAt).filter((endAt) => endAt < day.endAt);
    const startAt = Math.max(setHours(day.startAt, DEFAULT_START_HOUR).getTime(), ...endTimes);

    // Without `startAt`, the form proposes a time of its own.
    const hasPassedToday = startAt < now && now < day.endAt;
    navigation.navigate('NewJob', hasPassedToday ? undefined : { startAt });
  }

  const createAction = { label: 'New job', onPress: bookAfterLastJob };

  return (
    <ListBody
      query={{ data: jobs, error, refetch }}
      getKey={(job) => job.id}
      listHeader={
        <Row>
          <Column fill>
            <Text role="heading" size="lg" weight="semibold">
              {formatLongDay(day.startAt)}
            </Text>
          </Column>
          <Button label="Whole week" variant="link" onPress={onClose} />
        </Row>
      }
      renderItem={(job) => (
        <Card variant="row">
          <ListRow
            title={job.customer.name}
            subtitle={`${formatJobTime(job, now)}\n${joinDetails([formatVehicleName(job.vehicle), formatMoney(job.totals.totalCents)])}`}
            trailing={<Badge {...getJobBadge(job)} />}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
          />
          {job.address ? <AddressLink address={job.address} /> : null}
        </Card>
      )}
      emptyState={{ icon: IconCalendarPlus, title: 'No jobs on this day', action: createAction }}
      createAction={createAction}
    />
  );
}
