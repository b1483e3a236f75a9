import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatVehicleName } from '@/utils/format-text';

export function VehicleDetailsCard({ customer, vehicle }: CustomerVehicle): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Card>
      <Text size="lg" weight="bold">
        {formatVehicleName(vehicle)}
      </Text>
      <ValueRow label="Size" value={VEHICLE_SIZE_LABELS[vehicle.size]} />
      {vehicle.color !== '' && <ValueRow label="Color" value={vehicle.color} />}
      {vehicle.plate !== '' && <ValueRow label="Plate" value={vehicle.plate} />}
      {vehicle.vin !== '' && <ValueRow label="VIN" value={vehicle.vin} />}
      <Divider />
      <ListRow
        icon={IconUser}
        title={customer.name}
        subtitle={customer.phone}
        onPress={() => navigation.popTo('Customer', { customerId: customer.id })}
      />
    </Card>
  );
}
