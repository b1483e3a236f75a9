import { z } from 'zod';

import { formatMoney, MAX_AMOUNT_CENTS, parseMoney } from '@/domain/money';

export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;

const INVALID_MONEY_MESSAGE = `Enter an amount like 120 or 1,200.50, up to ${formatMoney(MAX_AMOUNT_CENTS)}`;

/** Typed text to cents. */
export const moneyField = z.string().transform(parseMoney).pipe(z.number(INVALID_MONEY_MESSAGE));

/** Typed text to cents; blank is 0. */
export const optionalMoneyField = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(moneyField);

export function createTextField(maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** Typed text, with or without thousands separators, to an integer from `min` to `max`; blank is null. */
export function createOptionalIntegerField(
  min: number,
  max: number,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d*|\d{1,3}(,\d{3})+)$/, message)
    .transform((text) => (text === '' ? null : Number(text.replaceAll(',', ''))))
    .pipe(z.number(message).min(min, message).max(max, message).nullable());
}
