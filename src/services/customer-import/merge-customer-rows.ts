import type { VehicleDetails } from '@/db/repositories/vehicle-repository';
import { type DateOrder, isAmbiguousDate } from '@/domain/date-text';
import { MAX_NOTE_LENGTH } from '@/schemas/fields';

import type { ImportedContact } from './read-contact';
import type { CustomerRow } from './read-customer-row';

export interface ImportedCustomer extends ImportedContact {
  /** The customer's first row. */
  rowNumber: number;
  notes: string;
  /** `YYYY-MM-DD` */
  lastVisitOn: string | null;
  vehicles: VehicleDetails[];
  /** A sentence for the user about each value that is not imported as written. */
  warnings: string[];
}

/** The rows of one customer, in file order. */
export type RowGroup = [CustomerRow, ...CustomerRow[]];

function listDistinctVehicles(rows: RowGroup): VehicleDetails[] {
  const vehicles = rows.flatMap((row) => row.vehicle ?? []);
  const vehiclesByKey = new Map(vehicles.map((vehicle) => [JSON.stringify(vehicle).toLowerCase(), vehicle]));

  return [...vehiclesByKey.values()];
}

/** A null `dateOrder` leaves out each date that could be read either way. */
export function mergeCustomerRows(rows: RowGroup, dateOrder: DateOrder | null): ImportedCustomer {
  const noteLines = new Set(rows.flatMap((row) => row.noteLines));
  const warnings = new Set(rows.flatMap((row) => row.warnings));

  function mergeDetail(fieldName: 'phone' | 'email' | 'address'): string {
    const [firstValue = '', ...otherValues] = new Set(rows.map((row) => row[fieldName]).filter(Boolean));
    for (const value of otherValues) noteLines.add(`Other ${fieldName}: ${value}`);

    return firstValue;
  }

  function resolveLastVisit({ lastVisit }: CustomerRow): string | null {
    if (!lastVisit) return null;
    if (!isAmbiguousDate(lastVisit)) return lastVisit.monthFirst ?? lastVisit.dayFirst;
    if (dateOrder) return lastVisit[dateOrder];

    noteLines.add(`Last visit: ${lastVisit.text}`);
    warnings.add(
      `Last visit “${lastVisit.text}” could be month first or day first, so it goes in the notes.`,
    );
    return null;
  }

  const [{ name, rowNumber }] = rows;
  const details = {
    phone: mergeDetail('phone'),
    email: mergeDetail('email'),
    address: mergeDetail('address'),
  };
  const visitDates = rows.flatMap((row) => resolveLastVisit(row) ?? []);
  const notes = [...noteLines].join('\n');
  if (notes.length > MAX_NOTE_LENGTH)
    warnings.add(`Only the first ${MAX_NOTE_LENGTH} characters of the notes fit.`);

  return {
    name,
    ...details,
    rowNumber,
    notes: notes.slice(0, MAX_NOTE_LENGTH),
    lastVisitOn: visitDates.sort().at(-1) ?? null,
    vehicles: listDistinctVehicles(rows),
    warnings: [...warnings],
  };
}
