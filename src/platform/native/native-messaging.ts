import { File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { Platform } from 'react-native';

import { splitDialString } from '@/domain/dial-string';
import type { Messaging } from '@/platform/messaging';
import type { OutgoingFile } from '@/platform/sharing';

function toSmsAttachment({ uri, mimeType, fileName }: OutgoingFile): Sms.SMSAttachment {
  // Android forwards the URI to another app, which can read only a content:// URI.
  return { uri: Platform.OS === 'android' ? new File(uri).contentUri : uri, mimeType, filename: fileName };
}

export const nativeMessaging: Messaging = {
  async composeText({ phone, body, attachment }) {
    if (!(await Sms.isAvailableAsync())) return 'unavailable';

    try {
      const options = attachment && { attachments: toSmsAttachment(attachment) };
      // Android puts the recipient into an smsto: URI unescaped, and would read an extension as more digits.
      const { number } = splitDialString(phone);
      return (await Sms.sendSMSAsync(number ? [number] : [], body, options)).result;
    } catch {
      // Android rejects without a default SMS app; iOS rejects when it cannot attach the file or send.
      return 'unavailable';
    }
  },

  async composeMail({ email, subject, body, attachment }) {
    if (!(await MailComposer.isAvailableAsync())) return 'unavailable';

    try {
      const { status } = await MailComposer.composeAsync({
        recipients: email ? [email] : [],
        subject,
        body,
        attachments: attachment ? [attachment.uri] : [],
      });
      // Android reports `sent` whatever the user did.
      if (Platform.OS === 'android') return 'unknown';
      return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
    } catch {
      // Android rejects without a mail client.
      return 'unavailable';
    }
  },
};
