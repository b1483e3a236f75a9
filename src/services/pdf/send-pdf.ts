import type { PlatformServices } from '@/platform/platform';
import type { OutgoingFile } from '@/platform/sharing';
import { sendMail, type SendResult, sendText } from '@/services/messaging/send-message';

export type PdfChannel = 'text' | 'mail' | 'share';

export interface PdfMessage {
  file: OutgoingFile;
  /** An empty `phone` or `email` lets the user choose the recipient. */
  recipient: { phone: string; email: string };
  subject: string;
  body: string;
}

export async function sendPdf(
  platform: PlatformServices,
  channel: PdfChannel,
  { file, recipient, subject, body }: PdfMessage,
): Promise<SendResult> {
  if (channel === 'text') return sendText(platform, { phone: recipient.phone, body, attachment: file });
  if (channel === 'mail')
    return sendMail(platform, { email: recipient.email, subject, body, attachment: file });

  await platform.sharing.shareFile(file);
  return 'unknown';
}
