import type { ReactElement } from 'react';

import { MenuButton } from '@/components/ui/menu-button';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import type { PaymentKind } from '@/domain/invoice';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function InvoiceMenu({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useRootNavigation();
  const { job } = invoice;

  function openPaymentEditor(kind: PaymentKind): void {
    navigation.navigate('PaymentEditor', { invoiceId: invoice.id, kind });
  }

  return (
    <MenuButton
      title={`Invoice ${invoice.number}`}
      items={[
        { label: 'Record a tip', onPress: () => openPaymentEditor('tip') },
        {
          label: 'Record a refund',
          isHidden: invoice.paidCents <= 0,
          onPress: () => openPaymentEditor('refund'),
        },
        {
          label: 'Record a cancellation fee',
          isHidden: job.status !== 'cancelled',
          onPress: () => openPaymentEditor('payment'),
        },
        { label: 'Open job', onPress: () => navigation.navigate('Job', { jobId: job.id }) },
        {
          label: 'Open customer',
          onPress: () => navigation.navigate('Customer', { customerId: job.customerId }),
        },
      ]}
    />
  );
}
