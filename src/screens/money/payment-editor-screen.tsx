import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { PaymentForm } from '@/components/payments/payment-form';
import { PAYMENT_KIND_LABELS } from '@/constants/money-labels';
import { useInvoiceQuery } from '@/hooks/use-invoices';
import type { RootScreenProps } from '@/navigation/route-types';

export function PaymentEditorScreen({ route }: RootScreenProps<'PaymentEditor'>): ReactElement {
  const { invoiceId, kind, payment } = route.params;

  return (
    <QueryScreen title={PAYMENT_KIND_LABELS[kind]} query={useInvoiceQuery(invoiceId)}>
      {(invoice) => <PaymentForm invoice={invoice} kind={kind} payment={payment} />}
    </QueryScreen>
  );
}
