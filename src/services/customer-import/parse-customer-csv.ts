import { type DateOrder, inferDateOrder, isAmbiguousDate } from '@/domain/date-text';

import { ContactIndex } from './contact-index';
import { type ImportedCustomer, mergeCustomerRows, type RowGroup } from './merge-customer-rows';
import { type CustomerRow, readCustomerRow, type SkippedRow } from './read-customer-row';
import { listIgnoredColumns, readCustomerTable } from './read-customer-table';

/** Holds the `YYYY-MM-DD` that `text` means in each order. */
export interface AmbiguousDate extends Record<DateOrder, string> {
  rowNumber: number;
  text: string;
}

export interface ParsedCustomerCsv {
  customers: ImportedCustomer[];
  skippedRows: SkippedRow[];
  ignoredColumns: string[];
  /** The first date that needs a `dateOrder`, which no other date in the file proves. */
  ambiguousDate: AmbiguousDate | null;
}

function findAmbiguousDate(rows: readonly CustomerRow[]): AmbiguousDate | null {
  for (const { rowNumber, lastVisit } of rows) {
    if (lastVisit && isAmbiguousDate(lastVisit)) return { ...lastVisit, rowNumber };
  }

  return null;
}

/** As `parseCustomerCsv`, but yields the fraction of rows read after each step, so that a caller can pause. */
export function* parseCustomerCsvInSteps(
  text: string,
  dateOrder?: DateOrder,
): Generator<number, ParsedCustomerCsv> {
  const { header, rows } = readCustomerTable(text);
  const skippedRows: SkippedRow[] = [];
  const groups: RowGroup[] = [];
  const groupIndex = new ContactIndex<RowGroup>();

  function addToGroup(row: CustomerRow): void {
    const existingGroup = groupIndex.findEntry(row);
    const group: RowGroup = existingGroup ?? [row];

    if (existingGroup) existingGroup.push(row);
    else groups.push(group);
    groupIndex.addEntry(row, group);
  }

  for (const [index, tableRow] of rows.entries()) {
    const row = readCustomerRow(tableRow, header);

    if ('reason' in row) skippedRows.push(row);
    else addToGroup(row);
    yield (index + 1) / rows.length;
  }

  const customerRows = groups.flat();
  const knownDateOrder = dateOrder ?? inferDateOrder(customerRows.flatMap((row) => row.lastVisit ?? []));
  const customers: ImportedCustomer[] = [];

  for (const group of groups) {
    customers.push(mergeCustomerRows(group, knownDateOrder));
    yield 1;
  }

  return {
    customers,
    skippedRows,
    ignoredColumns: listIgnoredColumns(header, rows),
    ambiguousDate: knownDateOrder ? null : findAmbiguousDate(customerRows),
  };
}

/** Reads the customers in a CSV export or spreadsheet. Throws `UserFacingError` for a file that is refused. */
export function parseCustomerCsv(text: string, dateOrder?: DateOrder): ParsedCustomerCsv {
  const steps = parseCustomerCsvInSteps(text, dateOrder);

  let step = steps.next();
  while (!step.done) step = steps.next();

  return step.value;
}
