import IconCar from '@tabler/icons-react-native/IconCar';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import type { CheckInContent } from '@/schemas/report-snapshot';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

interface ReportSubjectCardProps {
  checkIn: CheckInContent;
  onOpenJob(): void;
}

/** The customer and vehicle as they were at signing. */
export function ReportSubjectCard({
  checkIn: { customer, vehicle },
  onOpenJob,
}: ReportSubjectCardProps): ReactElement {
  return (
    <SectionCard
      icon={IconCar}
      title="Customer and vehicle"
      action={{ label: 'Open job', onPress: onOpenJob }}
    >
      <ListRow
        title={customer.name}
        subtitle={[customer.phone, customer.email, customer.address].filter(Boolean).join('\n')}
      />
      <ListRow
        title={formatVehicleName(vehicle)}
        subtitle={joinDetails([vehicle.color, vehicle.plate, vehicle.vin && `VIN\u00a0${vehicle.vin}`])}
      />
    </SectionCard>
  );
}
