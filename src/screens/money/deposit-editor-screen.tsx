import type { ReactElement } from 'react';

import { DepositForm } from '@/components/invoices/deposit-form';
import { QueryScreen } from '@/components/layouts/query-content';
import { useInvoiceQuery } from '@/hooks/use-invoices';
import type { RootScreenProps } from '@/navigation/route-types';

export function DepositEditorScreen({ route }: RootScreenProps<'DepositEditor'>): ReactElement {
  return (
    <QueryScreen title="Deposit" query={useInvoiceQuery(route.params.invoiceId)}>
      {(invoice) => <DepositForm invoice={invoice} />}
    </QueryScreen>
  );
}
