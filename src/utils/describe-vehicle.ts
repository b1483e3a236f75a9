import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { VehicleSize } from '@/domain/vehicle';

import { formatVehicleName, joinDetails } from './format-text';

const MAX_NAMED_VEHICLES = 2;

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

/** Names the first two vehicles, one on each line, and counts the others. */
export function summarizeVehicles(vehicles: readonly Parameters<typeof formatVehicleName>[0][]): string {
  const names = vehicles.slice(0, MAX_NAMED_VEHICLES).map(formatVehicleName);
  const remainingCount = vehicles.length - names.length;

  return joinDetails([names.join('\n'), remainingCount > 0 ? `${remainingCount} more` : null]);
}
