import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { PAYMENT_KIND_LABELS } from '@/constants/money-labels';
import { getPaymentKind, type PaymentMethod } from '@/domain/invoice';
import { parseLocalDate } from '@/domain/local-date';
import { formatMoney } from '@/domain/money';

import { formatDate } from './format-date';
import { joinDetails } from './format-text';

/** `Cash payment`, `Zelle deposit` or `Venmo refund` */
export function formatPaymentTitle(payment: {
  cents: number;
  isDeposit: boolean;
  method: PaymentMethod;
}): string {
  return `${PAYMENT_METHOD_LABELS[payment.method]} ${PAYMENT_KIND_LABELS[getPaymentKind(payment)].toLowerCase()}`;
}

/** `Jan 7, 2027 · plus $10.00 tip` */
export function formatPaymentDetails({ paidOn, tipCents }: { paidOn: string; tipCents: number }): string {
  return joinDetails([
    formatDate(parseLocalDate(paidOn)),
    tipCents > 0 ? `plus ${formatMoney(tipCents)} tip` : null,
  ]);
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
