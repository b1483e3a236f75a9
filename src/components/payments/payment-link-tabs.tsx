import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { PAYMENT_LINK_LABELS } from '@/constants/money-labels';
import type { PaymentLink, PaymentLinkKind } from '@/domain/payment-links';

interface PaymentLinkTabsProps {
  links: readonly PaymentLink[];
  selectedKind: PaymentLinkKind;
  onSelect(kind: PaymentLinkKind): void;
}

export function PaymentLinkTabs({
  links,
  selectedKind,
  onSelect,
}: PaymentLinkTabsProps): ReactElement | null {
  if (links.length < 2) return null;

  return (
    <SegmentedControl
      label="Way to pay"
      values={links.map((link) => link.kind)}
      getLabel={(kind) => PAYMENT_LINK_LABELS[kind]}
      selectedValue={selectedKind}
      onSelect={onSelect}
    />
  );
}
