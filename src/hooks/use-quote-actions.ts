import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { PdfChannel } from '@/services/pdf/send-pdf';
import { createQuoteMessage } from '@/services/quotes/quote-pdf';
import {
  changeQuoteStatus,
  deleteQuote,
  markQuoteSent,
  type QuoteDecision,
} from '@/services/quotes/quote-status';
import { confirmAction } from '@/stores/dialog-store';

import { useSendPdf } from './use-send-pdf';
import { useServiceMutation } from './use-service-mutation';

interface QuoteActions {
  /** Asks for the channel unless one is given. */
  sendQuote(quoteId: string, channel?: PdfChannel): Promise<void>;
  changeStatus(quoteId: string, status: QuoteDecision): Promise<unknown>;
  /** Asks first, and closes the screen afterwards. */
  confirmDeletion(quoteId: string): Promise<void>;
}

/** The actions on a saved quote. */
export function useQuoteActions(): QuoteActions {
  const navigation = useRootNavigation();
  const sendPdf = useSendPdf();
  const sentMutation = useServiceMutation(({ database }, quoteId: string) =>
    markQuoteSent(database, quoteId),
  );
  const deleteMutation = useServiceMutation(({ database }, quoteId: string) =>
    deleteQuote(database, quoteId),
  );
  const statusMutation = useServiceMutation(
    ({ database }, { quoteId, status }: { quoteId: string; status: QuoteDecision }) =>
      changeQuoteStatus(database, quoteId, status),
  );

  async function sendQuote(quoteId: string, channel?: PdfChannel): Promise<void> {
    const result = await sendPdf({
      title: 'Send quote',
      channel,
      createMessage: (context) => createQuoteMessage(context, quoteId),
    });

    // Android and the share sheet report `unknown` whether or not the user sent anything.
    if (result === 'sent' || result === 'unknown') await sentMutation.run(quoteId);
  }

  async function confirmDeletion(quoteId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this quote?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });

    if (isConfirmed && (await deleteMutation.run(quoteId)).isSuccess) navigation.goBack();
  }

  return {
    sendQuote,
    changeStatus: (quoteId, status) => statusMutation.run({ quoteId, status }),
    confirmDeletion,
  };
}
