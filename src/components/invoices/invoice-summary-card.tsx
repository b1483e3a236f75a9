import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { describeBalance } from '@/utils/format-invoice';
import { joinDetails } from '@/utils/format-text';

export function InvoiceSummaryCard({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useRootNavigation();
  const { job } = invoice;
  const { label, cents } = describeBalance(invoice);

  return (
    <Card>
      <Column>
        <Text size="sm" color="secondaryText">
          {joinDetails([label, job.customer.name])}
        </Text>
        <Row justify="space-between" wrap>
          <Text size="xxl" weight="bold" accessibilityLabel={`${label}, ${formatMoney(cents)}`}>
            {formatMoney(cents)}
          </Text>
          {job.status !== 'cancelled' && (
            <Button
              label="Edit services"
              variant="link"
              onPress={() => navigation.navigate('JobLines', { jobId: job.id })}
            />
          )}
        </Row>
      </Column>
      {job.totals.displayLines.map((line, index) => (
        <ValueRow key={index} label={line.label} value={formatMoney(line.cents)} />
      ))}
      <Divider />
      <ValueRow label="Total" value={formatMoney(invoice.totalCents)} isEmphasized />
      {invoice.otherNumbers.length > 0 && (
        <Notice message={`Also numbered ${invoice.otherNumbers.join(' and ')} before your devices synced.`} />
      )}
    </Card>
  );
}
