import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const NORTH_AMERICA_CALLING_CODE = '1';
// libphonenumber-js does not accept a number without its area code.
const LOCAL_NUMBER_PATTERN = /^([2-9]\d{2})[-. ]?(\d{4})$/;

/**
 * Returns the canonical form of a typed phone number, such as `(512) 555-0110` or `+44 20 7946 0958`, or null
 * when `text` is not a possible number. This form is stored, so equal numbers are equal strings.
 */
export function parsePhone(text: string): string | null {
  // A number copied from a contacts app is wrapped in invisible direction marks.
  const visibleText = text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();
  if (LOCAL_NUMBER_PATTERN.test(visibleText)) return visibleText.replace(LOCAL_NUMBER_PATTERN, '$1-$2');

  const phoneNumber = parsePhoneNumberFromString(visibleText, 'US');
  if (!phoneNumber?.isPossible()) return null;

  return phoneNumber.countryCallingCode === NORTH_AMERICA_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Returns `phone` in its canonical form, or unchanged when it is not a possible number. */
export function formatPhone(phone: string): string {
  return parsePhone(phone) ?? phone;
}

/** Returns the digits of a canonical number, starting with its calling code when it has an area code. */
export function getPhoneDigits(phone: string): string {
  const digits = phone.replace(/\D/g, '');

  return phone.startsWith('(') ? NORTH_AMERICA_CALLING_CODE + digits : digits;
}

/** Returns whether an address book's `label` marks a number that can receive texts. */
export function isMobileLabel(label: string): boolean {
  return /mobile|cell|iphone/i.test(label);
}
