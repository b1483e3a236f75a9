import IconCar from '@tabler/icons-react-native/IconCar';
import IconTruck from '@tabler/icons-react-native/IconTruck';
import type { ReactElement, ReactNode } from 'react';

import type { IconComponent } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { IconPickup, IconSuv } from '@/components/ui/vehicle-icons';
import type { Vehicle } from '@/db/schema/customer-tables';
import type { VehicleSize } from '@/domain/vehicle';
import { describeVehicle } from '@/utils/describe-vehicle';
import { formatVehicleName } from '@/utils/format-text';

export const VEHICLE_SIZE_ICONS: Record<VehicleSize, IconComponent> = {
  coupe: IconCar,
  sedan: IconCar,
  smallSUV: IconSuv,
  largeSUV: IconSuv,
  truck: IconPickup,
  oversize: IconTruck,
};

interface VehicleRowProps {
  vehicle: Vehicle;
  trailing?: ReactNode;
  onPress(): unknown;
}

export function VehicleRow({ vehicle, ...rowProps }: VehicleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      icon={VEHICLE_SIZE_ICONS[vehicle.size]}
      title={formatVehicleName(vehicle)}
      subtitle={describeVehicle(vehicle)}
    />
  );
}
