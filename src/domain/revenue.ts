import { PAYMENT_METHODS, type PaymentMethod, sumTipCents } from './invoice';
import type { TimeRange } from './job-time';
import { toLocalDate } from './local-date';
import { sumCents } from './money';
import type { Totals } from './pricing';
import { type RevenuePeriod, splitPeriod } from './revenue-period';

/** A payment or refund with its share of the invoice's tax, which `cents` includes. */
export interface TaxedPayment {
  invoiceId: string;
  cents: number;
  tipCents: number;
  taxCents: number;
  method: PaymentMethod;
  isDeposit: boolean;
  paidOn: string;
}

export interface Revenue {
  period: RevenuePeriod;
  paymentCount: number;
  /** Payments less refunds, with tax and without tips. */
  totalCents: number;
  /** Zero or negative. */
  refundCents: number;
  taxCents: number;
  beforeTaxCents: number;
  tipCents: number;
  intervals: (TimeRange & { cents: number })[];
  /** The methods used, largest amount first. */
  methods: { method: PaymentMethod; cents: number }[];
}

/**
 * Returns the tax in each of an invoice's chronological `payments`. Rounding the running total makes the shares
 * add up to the invoice's tax; an overpayment carries none.
 */
export function allocateTaxCents(
  payments: readonly { cents: number }[],
  { subtotalCents, taxCents }: Pick<Totals, 'subtotalCents' | 'taxCents'>,
): number[] {
  if (taxCents === 0) return payments.map(() => 0);

  // Credits are omitted, so that a refund leaves the tax of earlier payments unchanged.
  const grossCents = subtotalCents + taxCents;
  let paidCents = 0;
  let allocatedCents = 0;

  return payments.map((payment) => {
    const previousAllocatedCents = allocatedCents;
    paidCents += payment.cents;
    allocatedCents = Math.round((taxCents * Math.max(0, Math.min(paidCents, grossCents))) / grossCents);

    return allocatedCents - previousAllocatedCents;
  });
}

function sumCentsInRange(payments: readonly TaxedPayment[], { startAt, endAt }: TimeRange): number {
  const startDate = toLocalDate(startAt);
  const endDate = toLocalDate(endAt);

  return sumCents(payments.filter(({ paidOn }) => paidOn >= startDate && paidOn < endDate));
}

/** `payments` are those dated in `period`. */
export function summarizeRevenue(period: RevenuePeriod, payments: readonly TaxedPayment[]): Revenue {
  const totalCents = sumCents(payments);
  const taxCents = payments.reduce((total, payment) => total + payment.taxCents, 0);
  const methods = PAYMENT_METHODS.map((method) => ({
    method,
    cents: sumCents(payments.filter((payment) => payment.method === method)),
  }));

  return {
    period,
    paymentCount: payments.length,
    totalCents,
    refundCents: sumCents(payments.filter((payment) => payment.cents < 0)),
    taxCents,
    beforeTaxCents: totalCents - taxCents,
    tipCents: sumTipCents(payments),
    intervals: splitPeriod(period).map((range) => ({ ...range, cents: sumCentsInRange(payments, range) })),
    methods: methods.filter(({ cents }) => cents !== 0).sort((first, second) => second.cents - first.cents),
  };
}
