import { hexToBytes } from '@noble/hashes/utils.js';
import { base32 } from '@scure/base';

const CODE_LENGTH = 10;
const CODE_PATTERN = /^[A-Z2-7]{10}$/;
// Whitespace, periods, and the hyphens, dashes and invisible marks that keyboards and PDF viewers produce.
const SEPARATOR_PATTERN = /[\s.\-\u00ad\u200b-\u2015\u2212]/g;

/** Returns the first 10 RFC 4648 base32 characters of the hexadecimal SHA-256 `digest`. */
export function toVerificationCode(digest: string): string {
  return base32.encode(hexToBytes(digest)).slice(0, CODE_LENGTH);
}

/** `K7Q2M-XD4TA` */
export function formatVerificationCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** Returns the code in typed or pasted `text`, or null. Base32 has no 0, 1 or 8, so they stand for O, I and B. */
export function parseVerificationCode(text: string): string | null {
  const code = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .replaceAll('8', 'B');

  return CODE_PATTERN.test(code) ? code : null;
}
