import type { ComposeResult, MailMessage, Messaging, TextMessage } from '@/platform/messaging';

export class FakeMessaging implements Messaging {
  readonly texts: TextMessage[] = [];
  readonly mails: MailMessage[] = [];
  /** `unknown` is what Android always reports. */
  result: ComposeResult = 'unknown';

  async composeText(message: TextMessage): Promise<ComposeResult> {
    if (this.result !== 'unavailable') this.texts.push(message);
    return this.result;
  }

  async composeMail(message: MailMessage): Promise<ComposeResult> {
    if (this.result !== 'unavailable') this.mails.push(message);
    return this.result;
  }
}
