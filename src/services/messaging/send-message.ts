import type { ComposeResult, MailMessage, TextMessage } from '@/platform/messaging';
import type { PlatformServices } from '@/platform/platform';
import type { Sharing } from '@/platform/sharing';

export type SendResult = Exclude<ComposeResult, 'unavailable'>;

async function shareMessage(
  sharing: Sharing,
  { body, attachment }: TextMessage | MailMessage,
): Promise<SendResult> {
  if (attachment) await sharing.shareFile(attachment);
  else await sharing.shareText(body);

  return 'unknown';
}

/** Opens a prefilled text, or the share sheet on a device that cannot text. */
export async function sendText(
  { messaging, sharing }: PlatformServices,
  message: TextMessage,
): Promise<SendResult> {
  const result = await messaging.composeText(message);

  return result === 'unavailable' ? shareMessage(sharing, message) : result;
}

/** Opens a prefilled mail, or the share sheet on a device without a mail account. */
export async function sendMail(
  { messaging, sharing }: PlatformServices,
  message: MailMessage,
): Promise<SendResult> {
  const result = await messaging.composeMail(message);

  return result === 'unavailable' ? shareMessage(sharing, message) : result;
}
