import type { SendResult } from '@/services/messaging/send-message';
import { type PdfChannel, type PdfMessage, sendPdf } from '@/services/pdf/send-pdf';
import type { ServiceContext } from '@/services/service-context';
import { chooseOption, type DialogOption } from '@/stores/dialog-store';

import { useServiceMutation } from './use-service-mutation';

export interface SendPdfRequest {
  /** The title of the dialog that asks for the channel, such as `Send invoice`. */
  title: string;
  message?: string;
  cancelLabel?: string;
  /** Skips the dialog. */
  channel?: PdfChannel;
  /** Prints the PDF. Runs only once a channel is chosen. */
  createMessage(context: ServiceContext): Promise<PdfMessage>;
}

const CHANNEL_OPTIONS: DialogOption<PdfChannel>[] = [
  { label: 'Send by text', value: 'text', variant: 'primary' },
  { label: 'Send by email', value: 'mail', variant: 'outline' },
  { label: 'Share or save', value: 'share', variant: 'outline' },
];

/** The returned function resolves to null when the user dismisses the dialog, or after a failure's toast. */
export function useSendPdf(): (request: SendPdfRequest) => Promise<SendResult | null> {
  const mutation = useServiceMutation(
    async (context, { channel, createMessage }: SendPdfRequest & { channel: PdfChannel }) =>
      sendPdf(context.platform, channel, await createMessage(context)),
    { errorMessage: 'Couldn’t send the PDF. Check your free storage and try again.', isReadOnly: true },
  );

  return async function offerPdf(request) {
    const { title, message, cancelLabel } = request;
    const channel =
      request.channel ?? (await chooseOption({ title, message, cancelLabel, options: CHANNEL_OPTIONS }));
    if (channel === null) return null;

    const outcome = await mutation.run({ ...request, channel });
    return outcome.isSuccess ? outcome.result : null;
  };
}
