import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { TEMPORARY_DIRECTORY } from '@/platform/files';
import type { Pickers } from '@/platform/pickers';

import { copyExternalFile } from './copy-external-file';
import { nativeFiles } from './native-files';

async function copyToCache({ uri }: DocumentPickerAsset): Promise<string> {
  const cacheUri = nativeFiles.getCacheUri(`${TEMPORARY_DIRECTORY}/${randomUUID()}`);

  // The iOS picker has already made a copy that the app owns.
  if (Platform.OS === 'ios') await nativeFiles.moveFile(uri, cacheUri);
  else await copyExternalFile(uri, cacheUri);

  return cacheUri;
}

export const nativePickers: Pickers = {
  async pickFile() {
    // The library's own copy runs on the main thread, which a backup of several gigabytes would block.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    return { name: asset.name, byteSize: asset.size ?? null, copyToCache: () => copyToCache(asset) };
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });

    return assets?.[0]?.uri ?? null;
  },
};
