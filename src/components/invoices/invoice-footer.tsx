import IconShare from '@tabler/icons-react-native/IconShare';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import { useSendInvoice } from '@/hooks/use-invoices';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function InvoiceFooter({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useRootNavigation();
  const sendInvoice = useSendInvoice();
  const isPaid = invoice.status === 'paid';
  // The primary action records the amount that the QR codes ask for.
  const kind = invoice.depositDueCents > 0 ? 'deposit' : 'payment';

  return (
    <Row align="stretch">
      <Button
        fill
        label="Share PDF"
        icon={IconShare}
        variant={isPaid ? 'primary' : 'outline'}
        onPress={() => sendInvoice(invoice)}
      />
      {!isPaid && (
        <Button
          fill
          label={kind === 'deposit' ? 'Record deposit' : 'Record payment'}
          onPress={() => navigation.navigate('PaymentEditor', { invoiceId: invoice.id, kind })}
        />
      )}
    </Row>
  );
}
