import type { PaymentKind } from '@/domain/invoice';
import type { PaymentLinkKind } from '@/domain/payment-links';
import type { PeriodUnit } from '@/domain/revenue-period';

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  payment: 'Payment',
  deposit: 'Deposit',
  refund: 'Refund',
  tip: 'Tip',
};

export const PAYMENT_LINK_LABELS: Record<PaymentLinkKind, string> = {
  venmo: 'Venmo',
  cashApp: 'Cash App',
  zelle: 'Zelle',
  payPal: 'PayPal',
  card: 'Card',
};

export const PERIOD_UNIT_LABELS: Record<PeriodUnit, string> = { week: 'Week', month: 'Month', year: 'Year' };
