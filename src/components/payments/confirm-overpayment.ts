import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { getExcessCents } from '@/domain/invoice';
import { formatMoney } from '@/domain/money';
import type { PaymentFields } from '@/schemas/payment';
import { chooseOption } from '@/stores/dialog-store';

/**
 * Returns the fields to save, after asking about any amount above the balance, or null when the user cancels.
 * `replacedCents` is the amount of the payment being corrected.
 */
export async function confirmOverpayment(
  job: JobSummary,
  fields: PaymentFields,
  replacedCents = 0,
): Promise<PaymentFields | null> {
  const excessCents = getExcessCents(job, fields.cents, replacedCents);
  if (excessCents === 0 || fields.cents <= replacedCents) return fields;

  const excess = formatMoney(excessCents);
  const tippedFields = {
    ...fields,
    cents: fields.cents - excessCents,
    tipCents: fields.tipCents + excessCents,
  };

  return chooseOption<PaymentFields>({
    title: `That’s ${excess} more than the balance`,
    message: 'Keep the extra as a tip, or record an overpayment that you can refund later.',
    options: [
      { label: `Keep ${excess} as a tip`, value: tippedFields, variant: 'primary' },
      { label: 'Record overpayment', value: fields },
    ],
  });
}
