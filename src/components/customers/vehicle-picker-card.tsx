import IconCar from '@tabler/icons-react-native/IconCar';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import type { ReactElement } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import { useCustomerSummaryQuery } from '@/hooks/use-customers';
import { useScreenResult } from '@/hooks/use-screen-result';
import { useCustomerVehicleQuery } from '@/hooks/use-vehicles';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { vehicleListeners } from '@/stores/screen-results';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { VehicleChoicesCard } from './vehicle-choices-card';
import { VEHICLE_SIZE_ICONS } from './vehicle-row';

interface VehiclePickerCardProps {
  vehicleId: string | null;
  /** While no vehicle is chosen, the card lists this customer's vehicles. */
  customerId?: string;
  error?: string;
  onChange(selection: CustomerVehicle): void;
}

/** Shows the vehicle of a quote or job, and lets the user pick or create another. */
export function VehiclePickerCard({
  vehicleId,
  customerId,
  error,
  onChange,
}: VehiclePickerCardProps): ReactElement {
  const navigation = useRootNavigation();
  const requestId = useScreenResult(vehicleListeners, onChange);
  const selectionQuery = useCustomerVehicleQuery(vehicleId);
  const { data: customer } = useCustomerSummaryQuery(vehicleId === null ? customerId : undefined);
  const errorNotice = error ? <Notice tone="danger" message={error} /> : null;

  function openPicker(firstCustomerId?: string): void {
    navigation.navigate('VehiclePicker', { requestId, firstCustomerId });
  }

  if (vehicleId !== null) {
    return (
      <Card variant="row">
        <QueryContent query={selectionQuery}>
          {(selection) =>
            selection && <SelectionRow {...selection} onPress={() => openPicker(selection.customer.id)} />
          }
        </QueryContent>
        {errorNotice}
      </Card>
    );
  }

  if (customer) {
    return (
      <VehicleChoicesCard customer={customer} requestId={requestId} onSelect={onChange}>
        {errorNotice}
        <Button
          variant="outline"
          icon={IconSearch}
          label="Choose another customer"
          onPress={() => openPicker()}
        />
      </VehicleChoicesCard>
    );
  }

  return (
    <SectionCard icon={IconCar} title="Customer and vehicle">
      <Column gap="sm">
        <Button variant="outline" icon={IconSearch} label="Choose vehicle" onPress={() => openPicker()} />
        <Button
          variant="outline"
          icon={IconUserPlus}
          label="New customer"
          onPress={() => navigation.navigate('QuickAddCustomer', { requestId })}
        />
      </Column>
      {errorNotice}
    </SectionCard>
  );
}

function SelectionRow({ customer, vehicle, onPress }: CustomerVehicle & { onPress(): void }): ReactElement {
  const title = formatVehicleName(vehicle);
  const subtitle = joinDetails([customer.name, VEHICLE_SIZE_LABELS[vehicle.size]]);

  return (
    <ListRow
      icon={VEHICLE_SIZE_ICONS[vehicle.size]}
      title={title}
      subtitle={subtitle}
      accessibilityLabel="Change vehicle"
      accessibilityHint={joinDetails([title, subtitle])}
      trailing={
        <Text size="sm" weight="semibold" color="primaryText">
          Change
        </Text>
      }
      onPress={onPress}
    />
  );
}
