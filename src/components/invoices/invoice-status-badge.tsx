import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { INVOICE_STATUS_LABELS, JOB_STATUS_LABELS } from '@/constants/labels';
import { INVOICE_STATUS_TONES } from '@/constants/status-tones';
import type { InvoiceListItem } from '@/db/repositories/invoice-list-repository';

export function InvoiceStatusBadge({ invoice }: { invoice: InvoiceListItem }): ReactElement {
  const isVoid = invoice.totalCents === 0 && invoice.paidCents === 0;

  if (isVoid && invoice.job.status === 'cancelled')
    return <Badge label={JOB_STATUS_LABELS.cancelled} tone="neutral" />;
  if (isVoid && invoice.payments.some((payment) => payment.cents < 0))
    return <Badge label="Refunded" tone="neutral" />;

  return <Badge label={INVOICE_STATUS_LABELS[invoice.status]} tone={INVOICE_STATUS_TONES[invoice.status]} />;
}
