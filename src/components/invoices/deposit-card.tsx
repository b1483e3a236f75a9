import IconCalendarDollar from '@tabler/icons-react-native/IconCalendarDollar';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { ValueRow } from '@/components/ui/value-row';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import { canRequestDeposit } from '@/domain/invoice';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';

/** Renders only until the job starts or the deposit is received, which the payment list then shows. */
export function DepositCard({ invoice }: { invoice: InvoiceSummary }): ReactElement | null {
  const navigation = useRootNavigation();
  const { id: invoiceId, depositCents, depositDueCents } = invoice;
  const openEditor = (): void => navigation.navigate('DepositEditor', { invoiceId });

  if (depositDueCents > 0) {
    return (
      <SectionCard
        icon={IconCalendarDollar}
        title="Deposit"
        action={{ label: 'Change', onPress: openEditor }}
      >
        <ValueRow label="Requested" value={formatMoney(depositCents)} />
        {depositDueCents < depositCents && (
          <ValueRow label="Still due" value={formatMoney(depositDueCents)} />
        )}
        <Button
          label="Record full payment"
          variant="outline"
          onPress={() => navigation.navigate('PaymentEditor', { invoiceId, kind: 'payment' })}
        />
      </SectionCard>
    );
  }

  if (invoice.status !== 'unpaid' || !canRequestDeposit(invoice.job.status)) return null;

  return (
    <Card variant="row">
      <ListRow
        icon={IconCalendarDollar}
        title="Request a deposit"
        subtitle="Ask for part of the total before the job"
        onPress={openEditor}
      />
    </Card>
  );
}
