import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { QUOTE_STATUS_LABELS } from '@/constants/labels';
import { QUOTE_STATUS_TONES } from '@/constants/status-tones';
import type { QuoteStatus } from '@/domain/quote';

export function QuoteStatusBadge({ status }: { status: QuoteStatus }): ReactElement {
  return <Badge label={QUOTE_STATUS_LABELS[status]} tone={QUOTE_STATUS_TONES[status]} />;
}
