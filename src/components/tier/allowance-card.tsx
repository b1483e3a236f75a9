import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { FREE_CHECK_INS_PER_MONTH } from '@/domain/tier';
import { useHasFeature, useMonthlyCheckInCountQuery } from '@/hooks/use-tier';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function formatAllowance(checkInCount: number): string {
  return `${Math.min(checkInCount, FREE_CHECK_INS_PER_MONTH)} of ${FREE_CHECK_INS_PER_MONTH} free check-ins used`;
}

/** Shown on the free tier, from the month's first check-in. */
export function AllowanceCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const hasUnlimitedJobs = useHasFeature('unlimitedJobs');
  const { data: checkInCount } = useMonthlyCheckInCountQuery();

  if (hasUnlimitedJobs || !checkInCount) return null;

  return (
    <Card variant="row">
      <ListRow
        title={formatAllowance(checkInCount)}
        subtitle="Resets on the 1st. Pro has no limit."
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
