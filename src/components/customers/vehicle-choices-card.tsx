import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactElement, ReactNode } from 'react';

import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { CustomerSummary } from '@/db/repositories/customer-search-repository';
import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import { isOwnerArchived } from '@/domain/job-owner';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { joinDetails } from '@/utils/format-text';

import { VehicleRow } from './vehicle-row';

interface VehicleChoicesCardProps {
  customer: CustomerSummary;
  /** Identifies the `VehiclePickerCard` that receives a newly added vehicle. */
  requestId: string;
  onSelect(selection: CustomerVehicle): void;
  children?: ReactNode;
}

/** One customer's vehicles to pick from. */
export function VehicleChoicesCard({
  customer,
  requestId,
  onSelect,
  children,
}: VehicleChoicesCardProps): ReactElement {
  const navigation = useRootNavigation();

  function addVehicle(): void {
    navigation.navigate('VehicleEditor', { customerId: customer.id, requestId });
  }

  return (
    <SectionCard icon={IconUser} title={customer.name} action={{ label: 'Add vehicle', onPress: addVehicle }}>
      {isOwnerArchived(customer) && (
        <Text size="sm" color="secondaryText">
          Archived. Booking a job restores this customer.
        </Text>
      )}
      {customer.vehicles.map((vehicle) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} onPress={() => onSelect({ customer, vehicle })} />
      ))}
      {customer.vehicles.length === 0 && (
        <Text color="secondaryText">{joinDetails(['No vehicles yet', customer.phone])}</Text>
      )}
      {children}
    </SectionCard>
  );
}
