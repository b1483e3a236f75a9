import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { isArrivalPending, isJobOpen } from '@/domain/job';
import { getNextJobStep } from '@/domain/job-step';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { JobWithReports } from '@/services/jobs/job-overview';
import { SPACING } from '@/theme/tokens';
import { formatTime } from '@/utils/format-date';
import { formatRelativeTime } from '@/utils/format-job-time';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { AddressLink } from './address-link';
import { getJobBadge, type JobBadge } from './job-badge';
import { NextStepButton } from './next-step-button';
import { OnMyWayButton } from './on-my-way-button';

interface AgendaJobCardProps {
  job: JobWithReports;
  now: number;
  isNext: boolean;
  hasPrimaryAction: boolean;
}

const NEXT_BADGE: JobBadge = { label: 'Next', tone: 'active' };

export function AgendaJobCard({ job, now, isNext, hasPrimaryAction }: AgendaJobCardProps): ReactElement {
  const navigation = useRootNavigation();
  const startText = isSameDay(job.startAt, now)
    ? formatTime(job.startAt)
    : formatRelativeTime(job.startAt, now);
  const subtitle = joinDetails([formatVehicleName(job.vehicle), formatMoney(job.totals.totalCents)]);
  const badge = isNext && job.status === 'scheduled' ? NEXT_BADGE : getJobBadge(job);
  const step = getNextJobStep(job);
  const hasAddress = isJobOpen(job.status) && job.address !== '';
  const isFinished = step === 'bookAgain';

  return (
    <Card variant="row">
      <ListRow
        title={joinDetails([startText, job.customer.name])}
        subtitle={subtitle}
        accessibilityHint={joinDetails([subtitle, badge.label])}
        trailing={<Badge {...badge} />}
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
      />
      {hasAddress && <AddressLink address={job.address} />}
      {!isFinished && (
        <Row align="stretch" wrap style={[styles.actions, hasAddress && styles.actionsBelowAddress]}>
          {isArrivalPending(job, now) && <OnMyWayButton jobId={job.id} style={styles.button} />}
          {(isNext || step !== 'startCheckIn') && (
            <NextStepButton
              job={job}
              variant={hasPrimaryAction ? 'primary' : 'outline'}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  actionsBelowAddress: { paddingTop: 0 },
  // Sized by their labels, so that the buttons stack when they do not fit side by side.
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
