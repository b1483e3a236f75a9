import { PAYMENT_LINK_LABELS } from '@/constants/money-labels';
import type { Database } from '@/db/database';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import { formatMoney } from '@/domain/money';
import { buildPaymentLink, PAYMENT_LINK_KINDS, type PaymentLink } from '@/domain/payment-links';
import { buildGreeting } from '@/services/jobs/job-messages';

/** What the customer is asked to pay now: a requested deposit until it is received, otherwise the balance. */
export interface PaymentRequest {
  cents: number;
  /** Empty when nothing is due. */
  links: PaymentLink[];
}

export async function getPaymentRequest(
  database: Database,
  invoice: InvoiceSummary,
): Promise<PaymentRequest> {
  if (invoice.status === 'paid') return { cents: 0, links: [] };

  const settings = await getSettings(database);
  const cents = invoice.depositDueCents > 0 ? invoice.depositDueCents : invoice.balanceCents;
  const details = {
    cents,
    note: `Invoice ${invoice.number}`,
    payeeName: settings.businessName || settings.ownerName,
  };

  return {
    cents,
    links: PAYMENT_LINK_KINDS.flatMap(
      (kind) => buildPaymentLink(kind, settings[`${kind}Link`], details) ?? [],
    ),
  };
}

function describeAmountDue({ number, status, depositDueCents, balanceCents }: InvoiceSummary): string {
  if (status === 'paid') return `Here is your receipt for invoice ${number}. Thank you!`;
  if (depositDueCents > 0)
    return `A ${formatMoney(depositDueCents)} deposit holds your appointment (invoice ${number}).`;

  return `Invoice ${number} has a balance of ${formatMoney(balanceCents)}.`;
}

/** Returns the message that asks for the amount due, with each way to pay, or that accompanies a receipt. */
export async function buildInvoiceMessage(database: Database, invoice: InvoiceSummary): Promise<string> {
  const greeting = buildGreeting(invoice.job.customer.name, await getSettings(database));
  const introduction = `${greeting} ${describeAmountDue(invoice)}`;
  const { links } = await getPaymentRequest(database, invoice);
  if (links.length === 0) return introduction;

  // Zelle is paid from the customer's bank app, which takes the phone or email.
  const linkLines = links.map(
    ({ kind, url, recipient }) => `${PAYMENT_LINK_LABELS[kind]}: ${kind === 'zelle' ? recipient : url}`,
  );
  return [`${introduction} You can pay here:`, '', ...linkLines].join('\n');
}
