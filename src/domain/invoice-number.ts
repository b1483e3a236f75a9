export interface InvoiceNumber {
  /** Empty, or the two letters of the installation that issued the number. */
  prefix: string;
  sequence: number;
}

// I and O are omitted because they read as 1 and 0.
const PREFIX_LETTERS = Array.from('ABCDEFGHJKLMNPQRSTUVWXYZ');

export function listInvoicePrefixes(): string[] {
  return PREFIX_LETTERS.flatMap((first) => PREFIX_LETTERS.map((second) => first + second));
}

/** `1043` or `KB-1043` */
export function formatInvoiceNumber({ prefix, sequence }: InvoiceNumber): string {
  return prefix === '' ? String(sequence) : `${prefix}-${sequence}`;
}

/** Parses a number as people type it, such as `1043`, `#1043`, `Invoice 1043` or `kb 1043`. */
export function parseInvoiceNumber(text: string): InvoiceNumber | null {
  const match = /^(?:invoice|receipt)?[\s#]*([a-z]{2})?[\s-]*(\d{1,12})$/i.exec(text.trim());
  if (!match) return null;

  const [, prefix = '', sequenceText] = match;
  return { prefix: prefix.toUpperCase(), sequence: Number(sequenceText) };
}
