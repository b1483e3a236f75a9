import { z } from 'zod';

import { PAYMENT_METHODS, type PaymentKind } from '@/domain/invoice';
import { formatMoney } from '@/domain/money';

import { moneyField, optionalMoneyField } from './fields';

/** The fields of a payment that the user sets. `cents` is negative for a refund. */
export const paymentFieldsSchema = z.object({
  cents: z.int(),
  tipCents: z.int().min(0),
  method: z.enum(PAYMENT_METHODS),
  isDeposit: z.boolean(),
  paidOn: z.iso.date(),
});
export type PaymentFields = z.infer<typeof paymentFieldsSchema>;

const positiveCentsSchema = z.number().min(1, 'Enter an amount above $0');

const baseFormSchema = paymentFieldsSchema.extend({
  cents: optionalMoneyField,
  tipCents: optionalMoneyField,
  method: z.enum(PAYMENT_METHODS).nullable().pipe(z.enum(PAYMENT_METHODS, 'Choose a method')),
});
export type PaymentFormValues = z.input<typeof baseFormSchema>;

/** A tip given on its own has no amount. */
export function createPaymentFormSchema(
  kind: Exclude<PaymentKind, 'refund'>,
): z.ZodType<PaymentFields, PaymentFormValues> {
  const requiredAmountField = moneyField.pipe(positiveCentsSchema);

  return kind === 'tip'
    ? baseFormSchema.extend({ tipCents: requiredAmountField })
    : baseFormSchema.extend({ cents: requiredAmountField });
}

/** The amount is typed as a positive number, and parsed to negative `cents`. */
export function createRefundFormSchema(refundableCents: number): z.ZodType<PaymentFields, PaymentFormValues> {
  const amountSchema = positiveCentsSchema.max(
    refundableCents,
    `You can refund up to ${formatMoney(refundableCents)}`,
  );

  return baseFormSchema.extend({ cents: moneyField.pipe(amountSchema).transform((cents) => -cents) });
}

export function createDepositFormSchema(totalCents: number): z.ZodType<{ cents: number }, { cents: string }> {
  const amountSchema = positiveCentsSchema.max(
    totalCents,
    `The deposit can’t be more than the ${formatMoney(totalCents)} total`,
  );

  return z.object({ cents: moneyField.pipe(amountSchema) });
}
