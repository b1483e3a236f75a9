import { useRootNavigation } from '@/navigation/use-root-navigation';
import { createInvoice } from '@/services/invoices/create-invoice';

import { useServiceMutation } from './use-service-mutation';

/** Returns a function that opens a job's invoice, creating it first when there is none. */
export function useOpenInvoice(): (jobId: string) => Promise<void> {
  const navigation = useRootNavigation();
  const creation = useServiceMutation(({ database }, jobId: string) => createInvoice(database, jobId));

  return async function openInvoice(jobId) {
    const outcome = await creation.run(jobId);

    if (outcome.isSuccess) navigation.navigate('Invoice', { invoiceId: outcome.result.id });
  };
}
