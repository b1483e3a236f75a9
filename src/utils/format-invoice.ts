import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { PAYMENT_KIND_LABELS } from '@/constants/money-labels';
import { getPaymentKind, type PaymentMethod } from '@/domain/invoice';
import { parseLocalDate } from '@/domain/local-date';

import { formatDate } from './format-date';

/** `Cash payment`, `Zelle deposit` or `Venmo refund` */
export function formatPaymentTitle(payment: {
  cents: number;
  isDeposit: boolean;
  method: PaymentMethod;
}): string {
  return `${PAYMENT_METHOD_LABELS[payment.method]} ${PAYMENT_KIND_LABELS[getPaymentKind(payment)].toLowerCase()}`;
}

export function formatPaymentDate({ paidOn }: { paidOn: string }): string {
  return formatDate(parseLocalDate(paidOn));
}

/** Returns an invoice's headline amount and its label. */
export function describeBalance(invoice: { balanceCents: number; paidCents: number }): {
  label: string;
  cents: number;
} {
  if (invoice.balanceCents > 0) return { label: 'Balance due', cents: invoice.balanceCents };
  if (invoice.balanceCents < 0) return { label: 'Overpaid', cents: -invoice.balanceCents };

  return { label: invoice.paidCents > 0 ? 'Paid in full' : 'Nothing due', cents: invoice.paidCents };
}
