import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { VehicleSize } from '@/domain/vehicle';

import { joinDetails } from './format-text';

/** `Truck · Blue · RKT 4821` */
export function describeVehicle({
  size,
  color,
  plate,
}: {
  size: VehicleSize;
  color: string;
  plate: string;
}): string {
  return joinDetails([VEHICLE_SIZE_LABELS[size], color, plate]);
}
