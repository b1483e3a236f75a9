import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/layouts/detail-layout';
import { FullScreenCode } from '@/components/payments/full-screen-code';
import { Button } from '@/components/ui/button';
import { useInvoiceQuery } from '@/hooks/use-invoices';
import { useWakeLock } from '@/hooks/use-wake-lock';
import type { RootScreenProps } from '@/navigation/route-types';

export function PaymentCodeScreen({ route, navigation }: RootScreenProps<'PaymentCode'>): ReactElement {
  const { invoiceId, kind } = route.params;
  useWakeLock();

  return (
    <DetailLayout
      title="Scan to pay"
      query={useInvoiceQuery(invoiceId)}
      renderFooter={({ depositDueCents }) => (
        <Button
          label="Record payment"
          onPress={() =>
            navigation.replace('PaymentEditor', {
              invoiceId,
              kind: depositDueCents > 0 ? 'deposit' : 'payment',
            })
          }
        />
      )}
    >
      {(invoice) => <FullScreenCode request={invoice.request} initialKind={kind} />}
    </DetailLayout>
  );
}
