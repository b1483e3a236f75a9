import IconCar from '@tabler/icons-react-native/IconCar';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { isJobOpen } from '@/domain/job';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function JobServicesCard({ job }: { job: JobSummary }): ReactElement {
  const navigation = useRootNavigation();
  const totalText = formatMoney(job.totals.totalCents);

  return (
    <SectionCard
      icon={IconReceipt}
      title="Services"
      trailing={
        <Text weight="semibold" accessibilityLabel={`Total, ${totalText}`}>
          {totalText}
        </Text>
      }
    >
      {job.totals.displayLines.map((line, index) => (
        <ValueRow key={index} label={line.label} value={formatMoney(line.cents)} />
      ))}
      {job.status !== 'cancelled' && (
        <Button
          label="Add or change services"
          icon={IconPencil}
          variant="outline"
          onPress={() => navigation.navigate('JobLines', { jobId: job.id })}
        />
      )}
      {isJobOpen(job.status) && (
        <Button
          label="Book another vehicle here"
          icon={IconCar}
          variant="outline"
          onPress={() => navigation.navigate('NewJob', { precedingJobId: job.id })}
        />
      )}
    </SectionCard>
  );
}
