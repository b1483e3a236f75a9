import IconFileExport from '@tabler/icons-react-native/IconFileExport';
import IconFileInvoice from '@tabler/icons-react-native/IconFileInvoice';
import IconReceiptTax from '@tabler/icons-react-native/IconReceiptTax';
import { type ReactElement, useState } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { ValueRow } from '@/components/ui/value-row';
import type { Outstanding } from '@/db/repositories/invoice-balance-repository';
import { formatMoney } from '@/domain/money';
import { getRevenuePeriod } from '@/domain/revenue-period';
import { useNow } from '@/hooks/use-now';
import { useRevenueQuery, useShareRevenueCsv } from '@/hooks/use-revenue';
import { useHasFeature } from '@/hooks/use-tier';
import { formatPeriod } from '@/utils/format-revenue';
import { formatCount } from '@/utils/format-text';

import { MethodBreakdownCard } from './method-breakdown-card';
import { type PeriodSelection, RevenueChartCard } from './revenue-chart-card';

interface RevenueViewProps {
  outstanding: Outstanding | undefined;
  onOpenInvoices(): void;
}

export function RevenueView({ outstanding, onOpenInvoices }: RevenueViewProps): ReactElement {
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'week', offset: 0 });
  const revenueQuery = useRevenueQuery(getRevenuePeriod(selection.unit, useNow(), selection.offset));
  const csvExport = useShareRevenueCsv();
  const canExport = useHasFeature('csvExport');

  return (
    <QueryContent query={revenueQuery}>
      {(revenue) => (
        <ScrollBody>
          <RevenueChartCard revenue={revenue} selection={selection} onSelect={setSelection} />
          <MethodBreakdownCard revenue={revenue} />
          {revenue.paymentCount > 0 && (
            <SectionCard icon={IconReceiptTax} title="Tax, tips and refunds">
              <ValueRow label="Revenue before tax" value={formatMoney(revenue.beforeTaxCents)} />
              <ValueRow label="Sales tax collected" value={formatMoney(revenue.taxCents)} />
              <ValueRow label="Tips, on top of revenue" value={formatMoney(revenue.tipCents)} />
              <ValueRow label="Refunds, already deducted" value={formatMoney(revenue.refundCents)} />
            </SectionCard>
          )}
          {outstanding && outstanding.invoiceCount > 0 && (
            <Card variant="row">
              <ListRow
                icon={IconFileInvoice}
                title={`${formatMoney(outstanding.cents)} outstanding`}
                subtitle={`${formatCount(outstanding.invoiceCount, 'unpaid invoice')}, from any date`}
                onPress={onOpenInvoices}
              />
            </Card>
          )}
          <Card variant="row">
            <ListRow
              icon={IconFileExport}
              title="Export CSV"
              subtitle={`Payments for ${formatPeriod(revenue.period)}`}
              trailing={canExport ? undefined : <Badge label="Pro" tone="success" />}
              onPress={() => csvExport.run(revenue.period)}
            />
          </Card>
        </ScrollBody>
      )}
    </QueryContent>
  );
}
