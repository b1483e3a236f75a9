import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import { getQuoteSummary, type QuoteSummary } from '@/db/repositories/quote-repository';
import { formatMoney } from '@/domain/money';
import { isQuoteEditable } from '@/domain/quote';
import { type Html, html } from '@/services/pdf/html';
import {
  renderCustomerAndVehicle,
  renderLineTable,
  renderSection,
  renderSignature,
} from '@/services/pdf/pdf-blocks';
import { getPdfBranding, type PdfBranding } from '@/services/pdf/pdf-branding';
import { renderPdfDocument } from '@/services/pdf/pdf-document';
import { readSignatureDataUri } from '@/services/pdf/pdf-images';
import { printPdf } from '@/services/pdf/print-pdf';
import type { PdfMessage } from '@/services/pdf/send-pdf';
import type { ServiceContext } from '@/services/service-context';
import { formatDate, formatDateTime, formatDuration } from '@/utils/format-date';
import { formatVehicleName, getFirstName } from '@/utils/format-text';

const REPLY_PROMPT = 'Reply YES to approve and I’ll get you booked.';

async function renderApproval({ platform }: ServiceContext, quote: QuoteSummary): Promise<Html> {
  if (quote.status === 'declined') return html`<p>This quote was declined.</p>`;
  if (quote.approvedAt === null) return html`<p>${REPLY_PROMPT}</p>`;
  if (quote.approvalSignatureFileId === null)
    return html`<p>Marked approved on ${formatDate(quote.approvedAt)}.</p>`;

  return renderSignature({
    label: 'Approved by',
    dataUri: await readSignatureDataUri(platform, quote.approvalSignatureFileId),
    signerName: quote.customer.name,
    details: [formatDateTime(quote.approvedAt)],
  });
}

async function renderQuoteHtml(
  context: ServiceContext,
  quote: QuoteSummary,
  branding: PdfBranding,
): Promise<string> {
  const body = html`
    ${renderCustomerAndVehicle(quote.customer, quote.vehicle)} ${renderLineTable(quote.totals)}
    <section class="columns keep-together">
      <div>
        <p class="label">Vehicle size</p>
        <p>${VEHICLE_SIZE_LABELS[quote.vehicle.size]}</p>
      </div>
      <div>
        <p class="label">Estimated time</p>
        <p>${formatDuration(quote.durationMinutes)}</p>
      </div>
    </section>
  `;

  return renderPdfDocument({
    branding,
    title: 'Quote',
    details: [formatDate(quote.createdAt)],
    body,
    closing: renderSection('Approval', [await renderApproval(context, quote)]),
  });
}

/** The text repeats the total and the reply prompt, because a carrier can drop the attachment. */
function buildQuoteText(quote: QuoteSummary, sender: string): string {
  const greeting = `Hi ${getFirstName(quote.customer.name)},`;
  const total = formatMoney(quote.totals.totalCents);
  const summary = `${greeting} here’s your quote${sender} for the ${formatVehicleName(quote.vehicle)}: ${total}.`;

  return isQuoteEditable(quote.status) ? `${summary} ${REPLY_PROMPT}` : summary;
}

/** Prints the quote and words the message that carries it. */
export async function createQuoteMessage(context: ServiceContext, quoteId: string): Promise<PdfMessage> {
  const quote = await getQuoteSummary(context.database, quoteId);
  const branding = await getPdfBranding(context);
  const sender = branding.businessName && ` from ${branding.businessName}`;
  const file = await printPdf(context, {
    title: `Quote - ${quote.customer.name}`,
    html: await renderQuoteHtml(context, quote, branding),
  });

  return {
    file,
    recipient: quote.customer,
    subject: `Your quote${sender}`,
    body: buildQuoteText(quote, sender),
  };
}
