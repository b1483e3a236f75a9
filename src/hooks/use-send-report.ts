import { createReportMessage } from '@/services/evidence/report-message';
import type { ReportReference } from '@/services/evidence/signed-report';
import type { SendResult } from '@/services/messaging/send-message';

import { useSendPdf } from './use-send-pdf';

/** Returns a function that offers the report's PDF by text, email or the share sheet. */
export function useSendReport(): (reference: ReportReference) => Promise<SendResult | null> {
  const sendPdf = useSendPdf();

  return (reference) =>
    sendPdf({
      title: 'Send the report',
      message: 'The code on the customer’s copy is your proof that nothing changed after signing.',
      cancelLabel: 'Not now',
      createMessage: (context) => createReportMessage(context, reference),
    });
}
