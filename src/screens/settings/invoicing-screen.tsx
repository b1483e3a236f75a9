import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { InvoicingForm } from '@/components/settings/invoicing-form';
import { useInvoicingSettingsQuery } from '@/hooks/use-settings';

export function InvoicingScreen(): ReactElement {
  const settingsQuery = useInvoicingSettingsQuery();

  return (
    <QueryScreen title="Tax and invoices" query={settingsQuery}>
      {(settings) => <InvoicingForm settings={settings} />}
    </QueryScreen>
  );
}
