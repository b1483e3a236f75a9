import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from './native-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const FILE = { uri: 'file:///cache/Quote.pdf', fileName: 'Quote.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

test('shares a file with its MIME type', async () => {
  await nativeSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Quote.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Quote.pdf',
  });
});

test('opens one file sheet at a time', async () => {
  let isSheetOpen = false;
  shareAsync.mockImplementation(async () => {
    if (isSheetOpen) throw new Error('Another share request is being processed now');
    isSheetOpen = true;
    await jest.advanceTimersByTimeAsync(500);
    isSheetOpen = false;
  });

  const results = await Promise.allSettled([nativeSharing.shareFile(FILE), nativeSharing.shareFile(FILE)]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});

test('shares text as the sheet’s message', async () => {
  await nativeSharing.shareText('On my way');

  expect(Share.share).toHaveBeenCalledWith({ message: 'On my way' });
});

test('resolves when iOS never settles a text share', async () => {
  Share.share.mockReturnValue(new Promise(() => undefined));
  const onResolved = jest.fn();

  nativeSharing.shareText('On my way').then(onResolved);
  await jest.advanceTimersByTimeAsync(1000);

  expect(onResolved).toHaveBeenCalledTimes(1);
});

test('rejects when the text sheet cannot open', async () => {
  Share.share.mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(nativeSharing.shareText('On my way')).rejects.toThrow('Failed to open share dialog');
});
