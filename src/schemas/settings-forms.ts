import { z } from 'zod';

import { emailField, phoneField } from './contact-fields';
import {
  createOptionalIntegerField,
  createTextField,
  MAX_ADDRESS_LENGTH,
  optionalMoneyField,
} from './fields';

const MAX_WAIVER_LENGTH = 5000;
const MAX_INVOICE_NUMBER = 99_999_999;

export const businessProfileSchema = z.object({
  businessName: createTextField(),
  ownerName: createTextField(),
  businessPhone: phoneField,
  businessEmail: emailField,
  businessAddress: createTextField(MAX_ADDRESS_LENGTH),
});

/** A typed percentage to thousandths of a percent; blank is 0. A rate has no thousands, so a comma is a decimal point. */
export const taxRateField = z
  .string()
  .transform((text) => text.replace(/%\s*$/, '').replace(',', '.').trim() || '0')
  .pipe(
    z.string().regex(/^(\d{1,2}\.?|\d{0,2}\.\d{1,3})$/, 'Enter a rate like 8.25, with up to three decimals'),
  )
  .transform((text) => Math.round(Number(text) * 1000));

const INVOICE_NUMBER_MESSAGE = 'Enter a whole number like 1001';

export const invoicingSchema = z.object({
  taxRateMilliPercent: taxRateField,
  defaultTravelFeeCents: optionalMoneyField,
  nextInvoiceNumber: createOptionalIntegerField(1, MAX_INVOICE_NUMBER, INVOICE_NUMBER_MESSAGE).pipe(
    z.number(INVOICE_NUMBER_MESSAGE),
  ),
});

export const waiverSchema = z.object({
  waiverText: createTextField(MAX_WAIVER_LENGTH).min(1, 'Enter the wording, or use the standard one'),
});

/** Three or six hex digits, with or without `#`, to `#rrggbb`. */
export const colorField = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#?([0-9a-f]{3}){1,2}$/, 'Enter a color like #15803d')
  .transform((text) => {
    const digits = text.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

export const brandingSchema = z.object({ brandColor: colorField });
