import { z } from 'zod';

import { parsePhone } from '@/domain/phone';

import { createTextField } from './fields';

const MAX_EMAIL_LENGTH = 254;

/** Typed text to the canonical form of `parsePhone`; blank stays blank. */
export const phoneField = z
  .string()
  .trim()
  .transform((text) => (text === '' ? '' : parsePhone(text)))
  .pipe(z.string('Enter a number like (512) 555-0110, or start with + and a country code'));

/** Typed text to a trimmed email address; blank stays blank. */
export const emailField = createTextField(MAX_EMAIL_LENGTH).regex(
  /^$|^[^\s@,;:<>()"]+@[^\s@,;:<>()".]+(\.[^\s@,;:<>()".]+)+$/,
  'Enter an email like dana@example.com',
);
