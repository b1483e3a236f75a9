import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { Entitlement } from '@/domain/tier';
import { useMonthlyCheckInCountQuery } from '@/hooks/use-tier';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { useEntitlementStore } from '@/stores/entitlement-store';
import { formatDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { formatAllowance } from './allowance-card';

export function formatPaidPeriod({ expiresAt }: Entitlement): string {
  return expiresAt === undefined ? 'Yours to keep' : `Active through ${formatDate(expiresAt)}`;
}

export function SubscriptionCard(): ReactElement {
  const navigation = useRootNavigation();
  const { entitlement, tier } = useEntitlementStore();
  const { data: checkInCount = 0 } = useMonthlyCheckInCountQuery();
  const lapseText =
    entitlement.expiresAt === undefined ? null : `Pro ended ${formatDate(entitlement.expiresAt)}`;

  return (
    <Card variant="row">
      <ListRow
        icon={IconSparkles}
        title="Subscription"
        subtitle={
          tier === 'pro'
            ? formatPaidPeriod(entitlement)
            : joinDetails([lapseText, formatAllowance(checkInCount)])
        }
        trailing={
          tier === 'pro' ? <Badge label="Pro" tone="success" /> : <Badge label="Free" tone="neutral" />
        }
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
