import IconWallet from '@tabler/icons-react-native/IconWallet';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { formatMoney, sumCents } from '@/domain/money';
import type { Revenue } from '@/domain/revenue';

export function MethodBreakdownCard({ revenue: { methods, period } }: { revenue: Revenue }): ReactElement {
  const receivedCents = Math.max(1, sumCents(methods.filter(({ cents }) => cents > 0)));

  return (
    <SectionCard icon={IconWallet} title="By payment method">
      {methods.length === 0 && (
        <Text color="secondaryText">
          No revenue in this {period.unit}. Payments that you record on an invoice show up here.
        </Text>
      )}
      {methods.map(({ method, cents }) => (
        <Column key={method} gap="xs">
          <ValueRow label={PAYMENT_METHOD_LABELS[method]} value={formatMoney(cents)} />
          <ProgressBar label={`${PAYMENT_METHOD_LABELS[method]} share`} fraction={cents / receivedCents} />
        </Column>
      ))}
    </SectionCard>
  );
}
