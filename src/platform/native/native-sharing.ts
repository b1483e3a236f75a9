import { Mutex } from 'async-mutex';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/platform/sharing';

const SHEET_OPEN_DELAY_MS = 1000;

// An overlapping shareAsync call rejects on Android and can crash on iPad.
const shareMutex = new Mutex();

export const nativeSharing: Sharing = {
  shareFile: ({ uri, mimeType, fileName }) =>
    shareMutex.runExclusive(() => shareAsync(uri, { mimeType, dialogTitle: fileName })),

  async shareText(text) {
    // On iOS, Share.share never settles when the user picks an app and then cancels there.
    const sheetOpened = new Promise<void>((resolve) => setTimeout(resolve, SHEET_OPEN_DELAY_MS));

    await Promise.race([Share.share({ message: text }), sheetOpened]);
  },
};
