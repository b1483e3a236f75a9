import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconQrcode from '@tabler/icons-react-native/IconQrcode';
import { type ReactElement, useState } from 'react';

import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PAYMENT_LINK_LABELS } from '@/constants/money-labels';
import { formatMoney } from '@/domain/money';
import type { PaymentLinkKind } from '@/domain/payment-links';
import { type InvoiceDetail, useTextPaymentRequest } from '@/hooks/use-invoices';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { PaymentLinkTabs } from './payment-link-tabs';
import { PaymentQrCode } from './payment-qr-code';

const QR_CODE_SIZE = 148;

function PaymentLinkPreview({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const navigation = useRootNavigation();
  const [selectedKind, setSelectedKind] = useState<PaymentLinkKind | null>(null);
  const { links, cents } = invoice.request;
  const link = links.find(({ kind }) => kind === selectedKind) ?? links[0];

  if (!link) {
    return (
      <ListRow
        icon={IconQrcode}
        title="Add payment links"
        subtitle="Get a QR code for Venmo, Cash App, Zelle, PayPal or cards"
        onPress={() => navigation.navigate('PaymentLinks')}
      />
    );
  }

  return (
    <>
      <PaymentLinkTabs links={links} selectedKind={link.kind} onSelect={setSelectedKind} />
      <AdaptiveRow align="center">
        <Touchable
          accessibilityLabel={`Enlarge ${PAYMENT_LINK_LABELS[link.kind]} QR code`}
          onPress={() => navigation.navigate('PaymentCode', { invoiceId: invoice.id, kind: link.kind })}
        >
          <PaymentQrCode url={link.url} size={QR_CODE_SIZE} />
        </Touchable>
        <Column fill gap="xs">
          <Text weight="semibold">Scan to pay {formatMoney(cents)}</Text>
          <Text size="sm" numberOfLines={3}>
            {`${PAYMENT_LINK_LABELS[link.kind]}\n${link.recipient}`}
          </Text>
          <Text size="sm" color="secondaryText">
            Tap the code to fill the screen
          </Text>
        </Column>
      </AdaptiveRow>
    </>
  );
}

/** The ways to ask for the amount due: QR codes and a prefilled text. */
export function PaymentRequestCard({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  const textRequest = useTextPaymentRequest();
  if (invoice.status === 'paid') return null;

  return (
    <Card>
      <PaymentLinkPreview invoice={invoice} />
      <Button
        label={invoice.depositDueCents > 0 ? 'Text deposit request' : 'Text balance request'}
        icon={IconMessage}
        variant="outline"
        onPress={() => textRequest.run(invoice)}
      />
    </Card>
  );
}
