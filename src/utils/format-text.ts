import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { VehicleSize } from '@/domain/vehicle';

interface NamedVehicle {
  year: number | null;
  make: string;
  model: string;
  size: VehicleSize;
}

/** `2021 Ford F-150`, or the size's label for a vehicle without a make and model. */
export function formatVehicleName({ year, make, model, size }: NamedVehicle): string {
  const name = `${make} ${model}`.trim() || VEHICLE_SIZE_LABELS[size];

  return year === null ? name : `${year} ${name}`;
}

/** `1 job` or `3 jobs` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}
