import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';

import { HistoryCards } from '@/components/customers/history-cards';
import { OwnerFooter } from '@/components/customers/owner-footer';
import { OwnerMenu } from '@/components/customers/owner-menu';
import { VehicleDetailsCard } from '@/components/customers/vehicle-details-card';
import { DetailLayout } from '@/components/layouts/detail-layout';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { isOwnerArchived } from '@/domain/job-owner';
import { useVehicleOverviewQuery } from '@/hooks/use-vehicles';
import type { RootScreenProps } from '@/navigation/route-types';
import { formatVehicleName } from '@/utils/format-text';

export function VehicleScreen({ navigation, route }: RootScreenProps<'Vehicle'>): ReactElement {
  const { vehicleId } = route.params;
  const owner = { vehicleId };
  const overviewQuery = useVehicleOverviewQuery(vehicleId);
  const overview = overviewQuery.data;
  const isArchived = overview !== undefined && isOwnerArchived(overview.vehicle);

  const headerActions = overview && (
    <>
      <IconButton
        icon={IconPencil}
        label="Edit vehicle"
        onPress={() => navigation.navigate('VehicleEditor', { customerId: overview.customer.id, vehicleId })}
      />
      <OwnerMenu
        owner={owner}
        name={formatVehicleName(overview.vehicle)}
        isArchived={isArchived}
        isRetained={overview.isRetained}
      />
    </>
  );

  return (
    <DetailLayout
      title="Vehicle"
      headerStatus={isArchived && <Badge label="Archived" tone="neutral" />}
      headerActions={headerActions}
      query={overviewQuery}
      renderFooter={({ customer }) => (
        <OwnerFooter
          owner={owner}
          isArchived={isArchived}
          selection={{ customerId: customer.id, vehicleId }}
        />
      )}
    >
      {({ customer, vehicle, ...history }) => (
        <>
          <VehicleDetailsCard customer={customer} vehicle={vehicle} />
          <HistoryCards owner={owner} ownerName={formatVehicleName(vehicle)} history={history} />
        </>
      )}
    </DetailLayout>
  );
}
