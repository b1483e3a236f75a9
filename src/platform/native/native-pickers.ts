import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Pickers } from '@/platform/pickers';

async function copyToCache({ uri, size }: DocumentPickerAsset): Promise<string> {
  // The iOS picker has already made a temporary copy that the app owns.
  if (Platform.OS === 'ios') return uri;

  const copy = new File(Paths.cache, `picked-${randomUUID()}`);
  await new File(uri).copy(copy);
  if (size && copy.size !== size) throw new Error(`copied ${copy.size} of ${size} bytes from ${uri}`);

  return copy.uri;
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
