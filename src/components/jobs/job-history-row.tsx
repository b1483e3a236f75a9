import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatDate } from '@/utils/format-date';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { getJobBadge } from './job-badge';

/** One job in the history of a customer or a vehicle. Opens the job. */
export function JobHistoryRow({ job }: { job: JobSummary }): ReactElement {
  const navigation = useRootNavigation();
  const badge = getJobBadge(job);
  const hasBalanceDue = job.status === 'completed' && job.balanceCents > 0;
  const badgeLabel = hasBalanceDue ? `${formatMoney(job.balanceCents)} due` : badge.label;
  const vehicleName = formatVehicleName(job.vehicle);
  const totalText = formatMoney(job.totals.totalCents);

  return (
    <ListRow
      title={formatDate(job.startAt)}
      subtitle={vehicleName}
      accessibilityHint={joinDetails([vehicleName, totalText, badgeLabel])}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text weight="semibold">{totalText}</Text>
          <Badge label={badgeLabel} tone={badge.tone} />
        </Column>
      }
    />
  );
}
