import { Directory } from 'expo-file-system';

import type { Directories } from '@/platform/directories';

export const nativeDirectories: Directories = {
  async pickDirectory() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (error instanceof Error && error.message.includes('cancelled')) return null;
      throw error;
    }
  },
};
