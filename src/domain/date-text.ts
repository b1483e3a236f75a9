import { isExists } from 'date-fns/isExists';

import { DAY_MS } from './time-units';

export type DateOrder = 'monthFirst' | 'dayFirst';

/** The `YYYY-MM-DD` that a text means in each order, or null. Only forms such as `01/02/2026` can differ. */
export type DateReadings = Record<DateOrder, string | null>;

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MIN_YEAR = 1970;
const MAX_TEXT_LENGTH = 80;

const TIME_PATTERN = /(t|\s(at\s)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

function parseYear(text: string): number {
  if (/^\d{4}$/.test(text)) return Number(text);
  if (!/^\d{2}$/.test(text)) return NaN;

  const year = 1900 + Number(text);
  return year < MIN_YEAR ? year + 100 : year;
}

function parseMonth(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : MONTH_PREFIXES.indexOf(text.slice(0, 3)) + 1;
}

function buildDate(yearText: string, monthText: string, dayText: string): string | null {
  const year = parseYear(yearText);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  if (year < MIN_YEAR || !isExists(year, month - 1, day)) return null;

  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function splitDate(text: string): string[] {
  // A spreadsheet writes an unformatted date as a number of days.
  if (SERIAL_DATE_PATTERN.test(text))
    return splitDate(new Date(SERIAL_EPOCH + parseInt(text, 10) * DAY_MS).toISOString());

  return text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[\s,./-]+/)
    .filter(Boolean);
}

/** Reads a date as spreadsheets and people write it. A time of day is ignored. */
export function parseDateText(text: string): DateReadings {
  const parts = text.length > MAX_TEXT_LENGTH ? [] : splitDate(text.trim());
  if (parts.length !== 3) return { monthFirst: null, dayFirst: null };

  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return { monthFirst: date, dayFirst: date };
  }

  const monthFirst = buildDate(third, first, second);
  const dayFirst = buildDate(third, second, first);
  if (!/[a-z]/.test(first + second)) return { monthFirst, dayFirst };

  const namedMonthDate = monthFirst ?? dayFirst;
  return { monthFirst: namedMonthDate, dayFirst: namedMonthDate };
}

export function isAmbiguousDate(readings: DateReadings): readings is Record<DateOrder, string> {
  return (
    readings.monthFirst !== null && readings.dayFirst !== null && readings.monthFirst !== readings.dayFirst
  );
}

/** Returns the order that dates such as `12/25/2026` prove, or null when none does or they disagree. */
export function inferDateOrder(dates: readonly DateReadings[]): DateOrder | null {
  const hasMonthFirstDate = dates.some((date) => date.monthFirst !== null && date.dayFirst === null);
  const hasDayFirstDate = dates.some((date) => date.dayFirst !== null && date.monthFirst === null);
  if (hasMonthFirstDate === hasDayFirstDate) return null;

  return hasMonthFirstDate ? 'monthFirst' : 'dayFirst';
}
