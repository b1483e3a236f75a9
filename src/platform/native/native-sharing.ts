import { Mutex } from 'async-mutex';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/platform/sharing';

// An overlapping call rejects on Android and can crash on iPad.
const shareMutex = new Mutex();

export const nativeSharing: Sharing = {
  shareFile: ({ uri, mimeType, fileName }) =>
    shareMutex.runExclusive(() => shareAsync(uri, { mimeType, dialogTitle: fileName })),

  async shareText(text) {
    await shareMutex.runExclusive(() => Share.share({ message: text }));
  },
};
