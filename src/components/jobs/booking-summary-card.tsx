import type { ReactElement } from 'react';

import { VEHICLE_SIZE_ICONS } from '@/components/customers/vehicle-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { formatMoney } from '@/domain/money';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

interface BookingSummaryCardProps {
  /** The job or quote that is being scheduled. */
  order: Pick<JobSummary, 'customer' | 'vehicle' | 'totals'>;
}

export function BookingSummaryCard({
  order: { customer, vehicle, totals },
}: BookingSummaryCardProps): ReactElement {
  return (
    <Card variant="row">
      <ListRow
        icon={VEHICLE_SIZE_ICONS[vehicle.size]}
        title={customer.name}
        subtitle={joinDetails([formatVehicleName(vehicle), formatMoney(totals.totalCents)])}
      />
    </Card>
  );
}
