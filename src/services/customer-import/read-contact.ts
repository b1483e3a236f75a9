import { isMobileLabel, parsePhone } from '@/domain/phone';
import { emailField } from '@/schemas/contact-fields';
import { MAX_ADDRESS_LENGTH } from '@/schemas/fields';

import type { AddressColumns } from './import-columns';
import { collapseWhitespace, removeNumberFormat, type RowReader } from './row-reader';

export interface ImportedContact {
  name: string;
  /** Empty, or the canonical form from `parsePhone`. */
  phone: string;
  email: string;
  address: string;
}

// A comma or slash also occurs inside one number, so it separates numbers only after four digits.
const PHONE_SEPARATOR_PATTERN =
  /:::|[;\n|]| or |(?<=\d{4}) ?[,/](?= ?[\d(+])|(?<=\d),? (?=(?:phone|mobile|cell|home|work|fax|other)\b)/i;
const EMAIL_SEPARATOR_PATTERN = /[\s:;,<>()|]+/;
const FAX_LABEL_PATTERN = /fax|pager|assistant/i;

function readName(row: RowReader): string {
  const fullName = row.readField('fullName');
  const firstName = row.readField('firstName');
  const lastName = row.readField('lastName');

  // Beside only a last-name column, a `Name` column holds the first name.
  const isFullNamePartial = row.columns.fields.firstName.length === 0 && !fullName.includes(lastName);
  if (isFullNamePartial) return `${fullName} ${lastName}`.trim();

  return (
    fullName || `${firstName} ${lastName}`.trim() || row.readField('contactName') || row.readField('company')
  );
}

/** Returns the row's distinct numbers without faxes, mobile numbers first because the app sends texts. */
function readPhones(row: RowReader): string[] {
  const mobilePhones: string[] = [];
  const otherPhones: string[] = [];

  for (const columnIndex of row.columns.fields.phone) {
    const columnLabel = row.readCell(row.columns.phoneLabels.get(columnIndex));

    for (const text of row.readCell(columnIndex).split(PHONE_SEPARATOR_PATTERN)) {
      const labelledText = `${columnLabel} ${text}`;
      if (text.trim() === '' || FAX_LABEL_PATTERN.test(labelledText)) continue;

      const phone = parsePhone(removeNumberFormat(text));
      if (phone === null) row.reportInvalidValue('Phone', text.trim());
      else if (isMobileLabel(labelledText)) mobilePhones.push(phone);
      else otherPhones.push(phone);
    }
  }

  return [...new Set([...mobilePhones, ...otherPhones])];
}

function readEmails(row: RowReader): string[] {
  const emails = row.readCells(row.columns.fields.email).flatMap((cell) => {
    const cellEmails = cell
      .split(EMAIL_SEPARATOR_PATTERN)
      .filter((word) => word.includes('@') && emailField.safeParse(word).success);
    if (cellEmails.length === 0) row.reportInvalidValue('Email', cell);

    return cellEmails;
  });

  return [...new Set(emails)];
}

function joinAddressParts(parts: readonly string[]): string {
  return parts
    .flatMap((part) => part.split('\n'))
    .map(collapseWhitespace)
    .filter(Boolean)
    .join(', ');
}

function readAddress(row: RowReader, columns: AddressColumns, name: string): string {
  // Google joins several addresses of one kind with ` ::: `, in each of their columns.
  const readParts = (columnIndexes: number[]): string[] =>
    row.readCells(columnIndexes).flatMap((cell) => cell.split(':::', 1));

  const streetLines = readParts(columns.street);
  // QuickBooks Desktop starts an address with the customer's name.
  const formattedLines = readParts(columns.formatted).filter((line) => line !== name);
  if (streetLines.length === 0 && formattedLines.length > 0) return joinAddressParts(formattedLines);

  // A spreadsheet drops the leading zero of a ZIP code.
  const postalCodes = readParts(columns.postalCode).map((code) =>
    removeNumberFormat(code).replace(/^\d{4}$/, '0$&'),
  );
  const regionLine = [...readParts(columns.region), ...postalCodes].join(' ');
  return joinAddressParts([...streetLines, ...readParts(columns.city), regionLine]);
}

/** Returns the first of `values`, and adds the others to the row's notes. */
function takeFirstValue(row: RowReader, label: string, [firstValue = '', ...otherValues]: string[]): string {
  for (const value of otherValues) row.noteLines.push(`Other ${label}: ${value}`);

  return firstValue;
}

export function readContact(row: RowReader): ImportedContact {
  const name = readName(row);
  const addresses = new Set(
    row.columns.addresses.map((columns) => readAddress(row, columns, name)).filter(Boolean),
  );

  return {
    name,
    phone: takeFirstValue(row, 'phone', readPhones(row)),
    email: takeFirstValue(row, 'email', readEmails(row)),
    address: row.limitLength('Address', takeFirstValue(row, 'address', [...addresses]), MAX_ADDRESS_LENGTH),
  };
}
