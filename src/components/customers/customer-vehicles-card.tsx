import IconCar from '@tabler/icons-react-native/IconCar';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { Vehicle } from '@/db/schema/customer-tables';
import { isOwnerArchived } from '@/domain/job-owner';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { VehicleRow } from './vehicle-row';

interface CustomerVehiclesCardProps {
  customerId: string;
  vehicles: readonly Vehicle[];
}

export function CustomerVehiclesCard({ customerId, vehicles }: CustomerVehiclesCardProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <SectionCard
      icon={IconCar}
      title="Vehicles"
      action={{ label: 'Add vehicle', onPress: () => navigation.navigate('VehicleEditor', { customerId }) }}
    >
      {vehicles.map((vehicle) => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          trailing={isOwnerArchived(vehicle) ? <Badge label="Archived" tone="neutral" /> : undefined}
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      ))}
      {vehicles.length === 0 && <Text color="secondaryText">No vehicles yet</Text>}
    </SectionCard>
  );
}
