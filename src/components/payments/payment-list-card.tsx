import IconCash from '@tabler/icons-react-native/IconCash';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { Payment } from '@/db/schema/invoice-tables';
import { getPaymentKind } from '@/domain/invoice';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatPaymentDate, formatPaymentTitle } from '@/utils/format-invoice';
import { joinDetails } from '@/utils/format-text';

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const navigation = useRootNavigation();
  const title = formatPaymentTitle(payment);
  const kind = getPaymentKind(payment);
  const amount = formatMoney(kind === 'tip' ? payment.tipCents : payment.cents);
  const tipText = kind !== 'tip' && payment.tipCents > 0 ? `plus ${formatMoney(payment.tipCents)} tip` : null;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([formatPaymentDate(payment), tipText])}
      accessibilityLabel={`${title}, ${amount}`}
      onPress={() =>
        navigation.navigate('PaymentEditor', {
          invoiceId: payment.invoiceId,
          kind,
          payment,
        })
      }
      trailing={
        <Row gap="xs">
          <Text color={payment.cents < 0 ? 'destructiveText' : 'text'}>{amount}</Text>
          <Icon icon={IconChevronRight} color="secondaryText" />
        </Row>
      }
    />
  );
}

export function PaymentListCard({ payments }: { payments: readonly Payment[] }): ReactElement | null {
  if (payments.length === 0) return null;

  return (
    <SectionCard icon={IconCash} title="Payments">
      <Column>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </Column>
    </SectionCard>
  );
}
