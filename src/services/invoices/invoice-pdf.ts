import QRCode from 'qrcode';

import { PAYMENT_LINK_LABELS } from '@/constants/money-labels';
import { getInvoice, type InvoiceSummary } from '@/db/repositories/invoice-repository';
import { getPaymentKind, sumTipCents } from '@/domain/invoice';
import { formatMoney } from '@/domain/money';
import type { PaymentLink } from '@/domain/payment-links';
import { type Html, html, trustMarkup } from '@/services/pdf/html';
import {
  renderAmountRow,
  renderCustomerAndVehicle,
  renderLineTable,
  renderSection,
} from '@/services/pdf/pdf-blocks';
import { getPdfBranding } from '@/services/pdf/pdf-branding';
import { renderPdfDocument } from '@/services/pdf/pdf-document';
import { printPdf } from '@/services/pdf/print-pdf';
import type { PdfMessage } from '@/services/pdf/send-pdf';
import type { ServiceContext } from '@/services/service-context';
import { formatDate } from '@/utils/format-date';
import { describeBalance, formatPaymentDate, formatPaymentTitle } from '@/utils/format-invoice';
import { joinDetails } from '@/utils/format-text';

import { buildInvoiceMessage, getPaymentRequest, type PaymentRequest } from './payment-request';

// Five codes of 108 pt fill the page's width.
const INVOICE_STYLES = `
.balance { align-items: baseline; border: 0.75pt solid #d4d4d4; border-left: 4pt solid var(--accent); display: flex; justify-content: space-between; padding: 8pt 12pt; }
.balance-amount { font-size: 18pt; font-weight: 700; white-space: nowrap; }
.payment-links { display: flex; }
.payment-link { flex: 1; min-width: 0; text-align: center; }
.payment-link p { padding: 0 3pt; }
.payment-link svg { display: block; height: 108pt; margin: 0 auto; width: 108pt; }
`;

function getDocumentTitle({ status, number }: InvoiceSummary): string {
  return `${status === 'paid' ? 'Receipt' : 'Invoice'} ${number}`;
}

function renderPaymentRows({ payments }: InvoiceSummary): Html[] {
  return payments
    .filter((payment) => getPaymentKind(payment) !== 'tip')
    .map((payment) =>
      renderAmountRow(joinDetails([formatPaymentTitle(payment), formatPaymentDate(payment)]), -payment.cents),
    );
}

function renderBalance(invoice: InvoiceSummary): Html {
  const { label, cents } = describeBalance(invoice);
  const tipCents = sumTipCents(invoice.payments);

  return html`
    <section class="keep-together">
      <div class="balance">
        <div>
          <p class="strong">${label}</p>
          ${invoice.depositDueCents > 0 && html`<p>Deposit due now: ${formatMoney(invoice.depositDueCents)}</p>`}
          ${tipCents > 0 && html`<p class="muted">Plus a ${formatMoney(tipCents)} tip. Thank you!</p>`}
        </div>
        <p class="balance-amount accent">${formatMoney(cents)}</p>
      </div>
    </section>
  `;
}

async function renderPaymentLink({ kind, url, recipient }: PaymentLink, cents: number): Promise<Html> {
  return html`
    <div class="payment-link">
      ${trustMarkup(await QRCode.toString(url, { type: 'svg' }))}
      <p class="strong small">${joinDetails([PAYMENT_LINK_LABELS[kind], formatMoney(cents)])}</p>
      <p class="muted small">${recipient}</p>
    </div>
  `;
}

async function renderPaymentLinks({ links, cents }: PaymentRequest): Promise<Html | null> {
  if (links.length === 0) return null;

  const linkBlocks = await Promise.all(links.map((link) => renderPaymentLink(link, cents)));

  return renderSection('Scan to pay', [html`<div class="payment-links">${linkBlocks}</div>`]);
}

/** A paid invoice is titled as a receipt and has no payment links. */
export async function renderInvoiceHtml(context: ServiceContext, invoice: InvoiceSummary): Promise<string> {
  const { job } = invoice;

  return renderPdfDocument({
    branding: await getPdfBranding(context),
    title: getDocumentTitle(invoice),
    details: [`Issued ${formatDate(invoice.issuedAt)}`, `Service date ${formatDate(job.startAt)}`],
    styles: INVOICE_STYLES,
    body: [
      renderCustomerAndVehicle(job.customer, job.vehicle),
      renderLineTable(job.totals, renderPaymentRows(invoice)),
      renderBalance(invoice),
    ],
    closing: await renderPaymentLinks(await getPaymentRequest(context.database, invoice)),
  });
}

export async function createInvoicePdfMessage(
  context: ServiceContext,
  invoiceId: string,
): Promise<PdfMessage> {
  const invoice = await getInvoice(context.database, invoiceId);
  const { customer } = invoice.job;
  const subject = getDocumentTitle(invoice);

  return {
    file: await printPdf(context, {
      title: `${subject} - ${customer.name}`,
      html: await renderInvoiceHtml(context, invoice),
    }),
    recipient: customer,
    subject,
    body: await buildInvoiceMessage(context.database, invoice),
  };
}
