import type { UseQueryResult } from '@tanstack/react-query';

import { getOutstanding, type Outstanding } from '@/db/repositories/invoice-balance-repository';
import { type InvoiceListItem, listInvoices } from '@/db/repositories/invoice-list-repository';
import { getInvoice, type InvoiceSummary } from '@/db/repositories/invoice-repository';
import { createInvoicePdfMessage } from '@/services/invoices/invoice-pdf';
import {
  buildInvoiceMessage,
  getPaymentRequest,
  type PaymentRequest,
} from '@/services/invoices/payment-request';
import { requestDeposit } from '@/services/invoices/request-deposit';
import { type SendResult, sendText } from '@/services/messaging/send-message';

import { useSendPdf } from './use-send-pdf';
import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { type PagedQuery, usePagedQuery, useServiceQuery } from './use-service-query';

export interface InvoiceDetail extends InvoiceSummary {
  request: PaymentRequest;
}

export function useInvoiceQuery(invoiceId: string): UseQueryResult<InvoiceDetail> {
  return useServiceQuery(['invoice', invoiceId], async ({ database }) => {
    const invoice = await getInvoice(database, invoiceId);

    return { ...invoice, request: await getPaymentRequest(database, invoice) };
  });
}

export function useInvoiceListQuery(query: string): PagedQuery<InvoiceListItem> {
  return usePagedQuery(['invoices', query], ({ database }, page) => listInvoices(database, query, page));
}

export function useOutstandingQuery(): UseQueryResult<Outstanding> {
  return useServiceQuery(['outstanding'], ({ database }) => getOutstanding(database));
}

export function useRequestDeposit(invoiceId: string): ServiceMutation<number> {
  return useServiceMutation(({ database }, depositCents: number) =>
    requestDeposit(database, invoiceId, depositCents),
  );
}

/** Opens a prefilled text that asks for the deposit or the balance. */
export function useTextPaymentRequest(): ServiceMutation<InvoiceSummary, SendResult> {
  return useServiceMutation(
    async ({ database, platform }, invoice: InvoiceSummary) =>
      sendText(platform, {
        phone: invoice.job.customer.phone,
        body: await buildInvoiceMessage(database, invoice),
      }),
    { errorMessage: 'Couldn’t open your messages app.', isReadOnly: true },
  );
}

export function useSendInvoice(): (invoice: InvoiceSummary) => Promise<unknown> {
  const sendPdf = useSendPdf();

  return (invoice) =>
    sendPdf({
      title: invoice.status === 'paid' ? 'Send receipt' : 'Send invoice',
      createMessage: (context) => createInvoicePdfMessage(context, invoice.id),
    });
}
