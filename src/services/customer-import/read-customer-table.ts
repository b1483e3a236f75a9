import Papa from 'papaparse';

import { getMappedIndexes, type ImportColumns, isNameHeader, mapColumns } from './import-columns';
import {
  createEncodingError,
  createFileSizeError,
  createNameColumnError,
  createQuoteError,
  createRowCountError,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from './import-errors';

export interface TableRow {
  /** From 1, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface TableHeader extends TableRow {
  delimiter: string;
  columns: ImportColumns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_CHARACTERS = 20_000;

/**
 * Returns the row and delimiter that give the most known columns, including a name.
 * Papa Parse's own delimiter detection is misled by title rows.
 */
function findHeader(csvText: string): TableHeader {
  const leadingText = csvText.slice(0, HEADER_SEARCH_CHARACTERS);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(leadingText, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS }).data.flatMap(
      (cells, index) =>
        cells.some(isNameHeader)
          ? { rowNumber: index + 1, cells, delimiter, columns: mapColumns(cells) }
          : [],
    ),
  );
  if (candidates.length === 0) throw createNameColumnError();

  return candidates.reduce((best, candidate) =>
    getMappedIndexes(candidate.columns).size > getMappedIndexes(best.columns).size ? candidate : best,
  );
}

function readRows(csvText: string, header: TableHeader): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(csvText, {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, which would delay the refusal of too many rows.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.some((error) => error.type === 'Quotes')) throw createQuoteError(rowNumber);

      if (rowNumber > header.rowNumber && cells.some((cell) => cell.trim() !== ''))
        rows.push({ rowNumber, cells });
      if (rows.length > MAX_IMPORT_ROWS) throw createRowCountError();
    },
  });

  return rows;
}

/** Returns the header and the non-empty rows below it. Throws `UserFacingError` for a file that is refused. */
export function readCustomerTable(text: string): { header: TableHeader; rows: TableRow[] } {
  if (text.length > MAX_IMPORT_BYTES) throw createFileSizeError(text.length);
  // UTF-16 without a byte-order mark decodes as UTF-8, with a NUL beside each character.
  if (text.includes('\0')) throw createEncodingError();

  const csvText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(csvText);

  return { header, rows: readRows(csvText, header) };
}

/** Returns the headers of the columns that hold values but map to no field. */
export function listIgnoredColumns(header: TableHeader, rows: readonly TableRow[]): string[] {
  const mappedIndexes = new Set([
    ...getMappedIndexes(header.columns),
    ...header.columns.phoneLabels.values(),
  ]);
  const filledIndexes = new Set<number>();

  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell !== '') filledIndexes.add(index);
    });
  }

  return header.cells
    .map((cell) => cell.trim())
    .filter((cell, index) => cell !== '' && filledIndexes.has(index) && !mappedIndexes.has(index));
}
