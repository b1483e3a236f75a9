import IconQrcode from '@tabler/icons-react-native/IconQrcode';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { PAYMENT_LINK_LABELS } from '@/constants/money-labels';
import { formatMoney } from '@/domain/money';
import type { PaymentLinkKind } from '@/domain/payment-links';
import type { PaymentRequest } from '@/services/invoices/payment-request';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';

import { PaymentLinkTabs } from './payment-link-tabs';
import { PaymentQrCode } from './payment-qr-code';

interface FullScreenCodeProps {
  request: PaymentRequest;
  initialKind: PaymentLinkKind;
}

const MAX_HEIGHT_FRACTION = 0.48;

export function FullScreenCode({
  request: { links, cents },
  initialKind,
}: FullScreenCodeProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const link = links.find(({ kind }) => kind === selectedKind) ?? links[0];
  const size = Math.min(
    Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
    Math.round(height * MAX_HEIGHT_FRACTION),
  );

  if (!link) return <EmptyState icon={IconQrcode} title="Nothing to scan" />;

  return (
    <>
      <PaymentLinkTabs links={links} selectedKind={link.kind} onSelect={setSelectedKind} />
      <Column gap="sm" align="center" justify="center" style={{ flexGrow: 1 }}>
        <Text size="xxl" weight="bold">
          {formatMoney(cents)}
        </Text>
        <PaymentQrCode url={link.url} size={size} />
        <Text size="lg" weight="semibold" align="center" numberOfLines={3}>
          {PAYMENT_LINK_LABELS[link.kind]}: {link.recipient}
        </Text>
        <Text size="sm" color="secondaryText" align="center">
          {link.hasAmount ? 'Scan with your phone’s camera.' : 'Scan the code, then enter the amount.'}
        </Text>
      </Column>
    </>
  );
}
