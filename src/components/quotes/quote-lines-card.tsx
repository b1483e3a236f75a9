import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { SectionCard } from '@/components/ui/section-card';
import { ValueRow } from '@/components/ui/value-row';
import { formatMoney } from '@/domain/money';
import type { Totals } from '@/domain/pricing';

export function QuoteLinesCard({ totals, action }: { totals: Totals; action?: Action }): ReactElement {
  return (
    <SectionCard icon={IconReceipt} title="Services" action={action}>
      {totals.displayLines.map((line, index) => (
        <ValueRow key={index} label={line.label} value={formatMoney(line.cents)} />
      ))}
      <Divider />
      <ValueRow label="Total" value={formatMoney(totals.totalCents)} isEmphasized />
    </SectionCard>
  );
}
