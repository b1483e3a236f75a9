import type { OutgoingFile } from './sharing';

export interface TextMessage {
  /** Empty lets the user choose the recipient. */
  phone: string;
  body: string;
  attachment?: OutgoingFile;
}

export interface MailMessage {
  /** Empty lets the user choose the recipient. */
  email: string;
  subject: string;
  body: string;
  attachment?: OutgoingFile;
}

/** Android reports `unknown` whatever the user did. `unavailable` means that no composer opened. */
export type ComposeResult = 'sent' | 'cancelled' | 'unknown' | 'unavailable';

export interface Messaging {
  composeText(message: TextMessage): Promise<ComposeResult>;
  composeMail(message: MailMessage): Promise<ComposeResult>;
}
