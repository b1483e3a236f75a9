import { getInvoiceId } from '@/domain/invoice';
import type { JobStep } from '@/domain/job-step';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { useStartCheckIn } from './use-start-check-in';

/** Returns a function that opens the screen on which a step of the job is done. */
export function useRunJobStep(jobId: string): (step: JobStep) => Promise<void> {
  const navigation = useRootNavigation();
  const startCheckIn = useStartCheckIn();

  return async (step) => {
    switch (step) {
      case 'startCheckIn':
      case 'resumeCheckIn':
        return startCheckIn(jobId);
      case 'startHandBack':
        return navigation.navigate('HandBack', { jobId });
      case 'collectPayment':
        return navigation.navigate('Invoice', { invoiceId: getInvoiceId(jobId) });
      case 'bookAgain':
        return navigation.navigate('NewJob', { sourceJobId: jobId });
    }
  };
}
