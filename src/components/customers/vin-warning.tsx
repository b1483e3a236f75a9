import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { hasValidCheckDigit, isWellFormedVin } from '@/domain/vin';

/** Renders nothing unless `vin` is complete and its check digit does not match. */
export function VinWarning({ vin }: { vin: string }): ReactElement | null {
  if (!isWellFormedVin(vin) || hasValidCheckDigit(vin)) return null;

  return (
    <Notice
      tone="warning"
      message="This VIN’s check digit doesn’t match, so one character may be wrong. You can still save it."
    />
  );
}
