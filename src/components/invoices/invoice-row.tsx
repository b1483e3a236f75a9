import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { InvoiceListItem } from '@/db/repositories/invoice-list-repository';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { InvoiceStatusBadge } from './invoice-status-badge';

/** Shows the balance of an unpaid invoice and the total of a paid one. */
export function InvoiceRow({ invoice }: { invoice: InvoiceListItem }): ReactElement {
  const navigation = useRootNavigation();
  const isPaid = invoice.status === 'paid';
  const amount = formatMoney(isPaid ? invoice.totalCents : invoice.balanceCents);

  return (
    <Card variant="row">
      <ListRow
        title={invoice.job.customer.name}
        subtitle={joinDetails([`#${invoice.number}`, formatDate(invoice.issuedAt)])}
        accessibilityLabel={`Invoice ${invoice.number}, ${invoice.job.customer.name}`}
        accessibilityHint={`${amount} ${isPaid ? 'paid' : 'due'}`}
        onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
        trailing={
          <Column gap="xs" align="flex-end">
            <Text weight="semibold">{amount}</Text>
            <InvoiceStatusBadge invoice={invoice} />
          </Column>
        }
      />
    </Card>
  );
}
