import { type ReactElement, useState } from 'react';

import { InvoiceList } from '@/components/invoices/invoice-list';
import { Toolbar } from '@/components/layouts/list-layout';
import { Screen } from '@/components/layouts/screen';
import { QuoteList } from '@/components/quotes/quote-list';
import { RevenueView } from '@/components/revenue/revenue-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Outstanding } from '@/db/repositories/invoice-balance-repository';
import { formatMoney } from '@/domain/money';
import { useOutstandingQuery } from '@/hooks/use-invoices';
import { formatCount } from '@/utils/format-text';

const SECTIONS = ['Revenue', 'Invoices', 'Quotes'] as const;

function describeOutstanding({ cents, invoiceCount }: Outstanding): string {
  return invoiceCount === 0
    ? 'No unpaid invoices'
    : `${formatMoney(cents)} unpaid on ${formatCount(invoiceCount, 'invoice')}`;
}

export function MoneyScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Revenue');
  const outstanding = useOutstandingQuery().data;

  return (
    <Screen title="Money" subtitle={outstanding && describeOutstanding(outstanding)}>
      <Toolbar>
        <SegmentedControl
          label="Money section"
          values={SECTIONS}
          getLabel={(value) => value}
          selectedValue={section}
          onSelect={(value) => setSection(value)}
        />
      </Toolbar>
      {section === 'Revenue' && (
        <RevenueView outstanding={outstanding} onOpenInvoices={() => setSection('Invoices')} />
      )}
      {section === 'Invoices' && <InvoiceList />}
      {section === 'Quotes' && <QuoteList />}
    </Screen>
  );
}
