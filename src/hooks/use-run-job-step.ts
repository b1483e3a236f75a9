import type { JobStep } from '@/domain/job-step';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { useOpenInvoice } from './use-open-invoice';
import { useStartCheckIn } from './use-start-check-in';

/** Returns a function that opens the screen on which a step of the job is done. */
export function useRunJobStep(jobId: string): (step: JobStep) => Promise<void> {
  const navigation = useRootNavigation();
  const startCheckIn = useStartCheckIn();
  const openInvoice = useOpenInvoice();

  return async (step) => {
    switch (step) {
      case 'startCheckIn':
      case 'resumeCheckIn':
        return startCheckIn(jobId);
      case 'startHandBack':
        return navigation.navigate('HandBack', { jobId });
      case 'collectPayment':
        return openInvoice(jobId);
      case 'bookAgain':
        return navigation.navigate('NewJob', { sourceJobId: jobId });
    }
  };
}
