import { UserFacingError } from '@/domain/errors';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

const SPLIT_ADVICE = 'Split it into smaller files and import each one.';

export function createEncodingError(cause?: unknown): UserFacingError {
  return new UserFacingError(
    'the import file is not UTF-8 text',
    'This file isn’t a UTF-8 CSV. Open it in Excel, Numbers or Google Sheets, save it as “CSV UTF-8” and choose the new file.',
    { cause },
  );
}

export function createFileSizeError(byteSize: number): UserFacingError {
  return new UserFacingError(
    `byteSize must be at most ${MAX_IMPORT_BYTES}, received ${byteSize}`,
    `This file is over 20 MB. ${SPLIT_ADVICE}`,
  );
}

export function createRowCountError(): UserFacingError {
  return new UserFacingError(
    `the import file has more than ${MAX_IMPORT_ROWS} rows`,
    `This file has more than 50,000 rows. ${SPLIT_ADVICE}`,
  );
}

export function createNameColumnError(): UserFacingError {
  return new UserFacingError(
    'the import file has no name column',
    'This file has no name column. Add a header row with “Name”, or “First name” and “Last name”, above the customers.',
  );
}

export function createQuoteError(rowNumber: number): UserFacingError {
  return new UserFacingError(
    `row ${rowNumber} of the import file has a malformed quoted field`,
    `Row ${rowNumber} has a stray quotation mark ("), so the rows after it can’t be read. Remove it and choose the file again.`,
  );
}
