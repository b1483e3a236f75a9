import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { Platform } from 'react-native';

import { nativeMessaging } from './native-messaging';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
  MailComposerStatus: { SENT: 'sent' },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    contentUri = 'content://curbshine/Quote.pdf';
  },
}));

const ATTACHMENT = { uri: 'file:///cache/Quote.pdf', fileName: 'Quote.pdf', mimeType: 'application/pdf' };
const TEXT = { phone: '(512) 555-0110', body: 'Hi' };
const MAIL = { email: 'dana@example.com', subject: 'Quote', body: 'Hi', attachment: ATTACHMENT };

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  Sms.isAvailableAsync.mockResolvedValue(true);
  Sms.sendSMSAsync.mockResolvedValue({ result: 'sent' });
  MailComposer.isAvailableAsync.mockResolvedValue(true);
  MailComposer.composeAsync.mockResolvedValue({ status: 'sent' });
});

describe('composeText', () => {
  test.each([
    ['(512) 555-0110', ['5125550110']],
    ['(512) 555-0110 ext. 12', ['5125550110']],
    ['+44 20 7946 0958', ['+442079460958']],
    ['', []],
  ])('addresses "%s" as %j', async (phone, expectedRecipients) => {
    await nativeMessaging.composeText({ phone, body: 'Hi' });

    expect(Sms.sendSMSAsync).toHaveBeenCalledWith(expectedRecipients, 'Hi', undefined);
  });

  test.each([
    ['ios', 'file:///cache/Quote.pdf'],
    ['android', 'content://curbshine/Quote.pdf'],
  ])('attaches a file on %s as %s', async (operatingSystem, uri) => {
    Platform.OS = operatingSystem;

    await nativeMessaging.composeText({ ...TEXT, attachment: ATTACHMENT });

    expect(Sms.sendSMSAsync).toHaveBeenCalledWith(['5125550110'], 'Hi', {
      attachments: { uri, mimeType: 'application/pdf', filename: 'Quote.pdf' },
    });
  });

  test.each(['sent', 'cancelled', 'unknown'])('returns the composer’s result %s', async (result) => {
    Sms.sendSMSAsync.mockResolvedValue({ result });

    expect(await nativeMessaging.composeText(TEXT)).toBe(result);
  });

  test('is unavailable without telephony', async () => {
    Sms.isAvailableAsync.mockResolvedValue(false);

    expect(await nativeMessaging.composeText(TEXT)).toBe('unavailable');
  });

  test('is unavailable without a default SMS app', async () => {
    Sms.sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

    expect(await nativeMessaging.composeText(TEXT)).toBe('unavailable');
  });
});

describe('composeMail', () => {
  test('attaches a file by its file:// URI on Android too', async () => {
    Platform.OS = 'android';

    await nativeMessaging.composeMail(MAIL);

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: ['dana@example.com'],
      subject: 'Quote',
      body: 'Hi',
      attachments: ['file:///cache/Quote.pdf'],
    });
  });

  test.each([
    ['ios', 'sent', 'sent'],
    ['ios', 'saved', 'cancelled'],
    ['ios', 'cancelled', 'cancelled'],
    ['android', 'sent', 'unknown'],
  ])('on %s, maps the status %s to %s', async (operatingSystem, status, expectedResult) => {
    Platform.OS = operatingSystem;
    MailComposer.composeAsync.mockResolvedValue({ status });

    expect(await nativeMessaging.composeMail(MAIL)).toBe(expectedResult);
  });

  test('is unavailable without a mail account', async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(false);

    expect(await nativeMessaging.composeMail(MAIL)).toBe('unavailable');
  });

  test('is unavailable when the composer cannot open', async () => {
    MailComposer.composeAsync.mockRejectedValue(new Error('Index -1 out of bounds'));

    expect(await nativeMessaging.composeMail(MAIL)).toBe('unavailable');
  });
});
