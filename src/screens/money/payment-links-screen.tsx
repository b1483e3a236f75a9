import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { PaymentLinksForm } from '@/components/payments/payment-links-form';
import { useSettingsQuery } from '@/hooks/use-settings';

export function PaymentLinksScreen(): ReactElement {
  return (
    <QueryScreen title="Payment links" query={useSettingsQuery()}>
      {(settings) => <PaymentLinksForm settings={settings} />}
    </QueryScreen>
  );
}
