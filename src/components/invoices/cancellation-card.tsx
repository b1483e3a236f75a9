import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import {
  getCancellationCreditId,
  getCreditCents,
  getExpectedCancellationCreditCents,
} from '@/domain/invoice';
import { useUpdateCancellationCredit } from '@/hooks/use-invoices';

/** Renders only when sync has merged a cancellation with another device's invoice, payment or completion. */
export function CancellationCard({ job }: { job: JobSummary }): ReactElement | null {
  const update = useUpdateCancellationCredit();
  const creditCents = getCreditCents(job.lines, getCancellationCreditId(job.id));
  if (creditCents === getExpectedCancellationCreditCents(job)) return null;

  const isCancelled = job.status === 'cancelled';

  return (
    <Card>
      <Notice
        tone="warning"
        message={
          isCancelled
            ? 'This job was cancelled, but its total isn’t the amount you kept.'
            : 'This invoice was reduced for a cancellation, but the job went ahead.'
        }
      />
      <Button
        label={isCancelled ? 'Charge only what was paid' : 'Charge the full price'}
        variant="outline"
        onPress={() => update.run(job.id)}
      />
    </Card>
  );
}
