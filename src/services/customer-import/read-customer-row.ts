import type { VehicleDetails } from '@/db/repositories/vehicle-repository';
import { type DateReadings, parseDateText } from '@/domain/date-text';
import { MAX_NAME_LENGTH } from '@/schemas/fields';

import { type ImportedContact, readContact } from './read-contact';
import type { TableHeader, TableRow } from './read-customer-table';
import { readVehicle } from './read-vehicle';
import { RowReader, toExcerpt } from './row-reader';

export interface CustomerRow extends ImportedContact {
  rowNumber: number;
  vehicle: VehicleDetails | null;
  lastVisit: (DateReadings & { text: string }) | null;
  noteLines: string[];
  warnings: string[];
}

export interface SkippedRow {
  rowNumber: number;
  /** The start of the row's content. */
  text: string;
  /** A sentence for the user. */
  reason: string;
}

const TOTAL_LINE_PATTERN = /^(grand |sub)?totals?( (customers|clients|records|rows))?[\s:\d,.]*$/i;

function readLastVisit(row: RowReader): CustomerRow['lastVisit'] {
  const text = row.readField('lastVisit');
  if (text === '') return null;

  const readings = parseDateText(text);
  if (readings.monthFirst !== null || readings.dayFirst !== null) return { ...readings, text };

  row.reportInvalidValue('Last visit', text);
  return null;
}

/** Detects the total or the timestamp below a report. */
function isFooterLine(name: string): boolean {
  return TOTAL_LINE_PATTERN.test(name) || parseDateText(name).monthFirst !== null;
}

function findSkipReason(
  cells: readonly string[],
  contact: ImportedContact,
  header: TableHeader,
): string | null {
  if (cells.slice(header.cells.length).some((cell) => cell.trim() !== '')) {
    return 'It has more columns than the header. Put quotation marks around any value that contains a comma.';
  }
  if (cells.every((cell, index) => cell === header.cells[index])) return 'It repeats the header.';
  if (!/[\p{L}\p{N}]/u.test(contact.name)) return 'It has no name.';
  if (contact.name.length > MAX_NAME_LENGTH) return `The name is longer than ${MAX_NAME_LENGTH} characters.`;

  return isFooterLine(contact.name) ? 'It is a total or a footer, not a customer.' : null;
}

export function readCustomerRow(
  { rowNumber, cells }: TableRow,
  header: TableHeader,
): CustomerRow | SkippedRow {
  const row = new RowReader(cells, header.columns);
  const contact = readContact(row);

  const reason = findSkipReason(cells, contact, header);
  if (reason !== null) {
    const text = toExcerpt(cells.filter((cell) => cell.trim() !== '').join(', '));
    return { rowNumber, text, reason };
  }

  const vehicle = readVehicle(row);
  const lastVisit = readLastVisit(row);
  const noteLines = [...row.readCells(header.columns.fields.notes), ...row.noteLines];

  return { ...contact, rowNumber, vehicle, lastVisit, noteLines, warnings: row.warnings };
}
