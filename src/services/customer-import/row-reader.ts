import type { FieldName, ImportColumns } from './import-columns';

const MAX_EXCERPT_LENGTH = 80;
const PLACEHOLDER_PATTERN = /^(#?[Nn]\/[Aa]|NULL|null|[Nn]one|[-–—]+)$/;

/** Removes the wrappers that keep a spreadsheet from converting a value, such as `="07601"` and `'+1512…`. */
function cleanCell(cell: string): string {
  const text = cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+@-]|\d{3})/, '');

  return PLACEHOLDER_PATTERN.test(text) ? '' : text.normalize('NFC');
}

/** Undoes the number format that a spreadsheet gives a phone, ZIP code or year, such as `78,701` or `2021.0`. */
export function removeNumberFormat(text: string): string {
  const integerText = /^(\d{1,3}(?:,\d{3})+|\d{4,})(?:[.,]00?)?$/.exec(text)?.[1];

  return integerText?.replaceAll(',', '') ?? text;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function toExcerpt(text: string): string {
  return collapseWhitespace(
    text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text,
  );
}

/** Reads the fields of one row, and collects what does not fit a field so that nothing is lost. */
export class RowReader {
  readonly noteLines: string[] = [];
  readonly warnings: string[] = [];
  readonly columns: ImportColumns;
  private readonly cells: readonly string[];

  constructor(cells: readonly string[], columns: ImportColumns) {
    this.cells = cells;
    this.columns = columns;
  }

  /** Returns an empty string for a missing column. */
  readCell(columnIndex: number | undefined): string {
    const cell = columnIndex === undefined ? '' : this.cells[columnIndex];

    return cell ? cleanCell(cell) : '';
  }

  /** Returns the non-empty cells. */
  readCells(columnIndexes: readonly number[]): string[] {
    return columnIndexes.map((columnIndex) => this.readCell(columnIndex)).filter(Boolean);
  }

  /** Returns the field's best non-empty cell, on one line. */
  readField(name: FieldName): string {
    const [text] = this.readCells(this.columns.fields[name]);

    return text ? collapseWhitespace(text) : '';
  }

  /** `problem` completes a sentence that starts with `label`, such as `isn’t valid`. */
  moveToNotes(label: string, text: string, problem: string): void {
    this.noteLines.push(`${label}: ${text}`);
    this.warnings.push(`${label} ${problem}, so it goes in the notes.`);
  }

  reportInvalidValue(label: string, text: string): void {
    this.moveToNotes(label, text, `“${toExcerpt(text)}” isn’t valid`);
  }

  /** Returns `text`, or an empty string after moving a longer text to the notes. */
  limitLength(label: string, text: string, maxLength: number): string {
    if (text.length <= maxLength) return text;

    this.moveToNotes(label, text, `is longer than ${maxLength} characters`);
    return '';
  }
}
