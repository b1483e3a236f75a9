import type { VehicleDetails } from '@/db/repositories/vehicle-repository';
import { MAX_VEHICLE_YEAR, MIN_VEHICLE_YEAR, type VehicleSize } from '@/domain/vehicle';
import { findVehicleSize, splitVehicleName } from '@/domain/vehicle-text';
import { decodeVin, isWellFormedVin, normalizeVin } from '@/domain/vin';
import { MAX_NAME_LENGTH } from '@/schemas/fields';

import { removeNumberFormat, type RowReader } from './row-reader';

function parseVehicleYear(row: RowReader, text: string): number | null {
  if (text === '') return null;

  const year = Number(removeNumberFormat(text));
  if (Number.isInteger(year) && year >= MIN_VEHICLE_YEAR && year <= MAX_VEHICLE_YEAR) return year;

  row.reportInvalidValue('Year', text);
  return null;
}

function readVin(row: RowReader): string {
  const text = row.readField('vin');
  const vin = normalizeVin(text);
  if (vin === '' || isWellFormedVin(vin)) return vin;

  row.reportInvalidValue('VIN', text);
  return '';
}

function readSize(row: RowReader, vehicleName: string): VehicleSize {
  const sizeText = row.readField('size');
  const size = findVehicleSize(sizeText) ?? findVehicleSize(vehicleName);
  if (size) return size;
  if (/suv/i.test(sizeText)) return 'smallSUV';

  row.warnings.push(`${vehicleName || 'The vehicle'} has no known size and starts as a sedan.`);
  return 'sedan';
}

/** Returns null when the row describes no vehicle. */
export function readVehicle(row: RowReader): VehicleDetails | null {
  const nameParts = splitVehicleName(row.readField('vehicleName'));
  const year = parseVehicleYear(row, row.readField('year') || nameParts.year);
  const make = row.limitLength('Make', row.readField('make') || nameParts.make, MAX_NAME_LENGTH);
  const model = row.limitLength('Model', row.readField('model') || nameParts.model, MAX_NAME_LENGTH);
  const color = row.limitLength('Color', row.readField('color'), MAX_NAME_LENGTH);
  const plate = row.limitLength('Plate', row.readField('plate').toUpperCase(), MAX_NAME_LENGTH);
  const vin = readVin(row);
  if (![year, make, model, color, plate, vin, row.readField('size')].some(Boolean)) return null;

  const { modelYear, makes } = decodeVin(vin);
  const [decodedMake = ''] = makes.length === 1 ? makes : [];

  return {
    year: year ?? modelYear,
    make: make || decodedMake,
    model,
    color,
    plate,
    vin,
    size: readSize(row, `${make} ${model}`.trim()),
  };
}
