import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { disk, resetDisk } from '@tests/support/expo-file-system-mock';

import { nativePickers } from './native-pickers';

jest.mock('expo-file-system', () => jest.requireActual('@tests/support/expo-file-system-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const BYTES = Uint8Array.of(1, 2, 3);

function pickFile(os: string, uri: string) {
  Platform.OS = os;
  disk.contentsByUri.set(uri, BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.zip', size: 3 }] });

  return nativePickers.pickFile();
}

beforeEach(resetDisk);

test.each(['pickFile', 'pickImage'])('%s returns null when the user cancels', async (methodName) => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePickers[methodName]()).toBeNull();
});

test('does not let the library copy the file on the main thread', async () => {
  await pickFile('android', 'content://drive/1');

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});

test('moves the copy that iOS made into the directory that is emptied at launch', async () => {
  const file = await pickFile('ios', 'file:///inbox/backup.zip');

  await file.copyToCache();

  expect([...disk.contentsByUri]).toEqual([['file:///cache/temporary/uuid', BYTES]]);
});

test.each([false, true])(
  'copies an Android document when isProviderPipeBacked is %s',
  async (isPipeBacked) => {
    disk.isProviderPipeBacked = isPipeBacked;
    const file = await pickFile('android', 'content://drive/1');

    expect(disk.contentsByUri.get(await file.copyToCache())).toEqual(BYTES);
  },
);

test('rejects and deletes a partial copy', async () => {
  const file = await pickFile('android', 'content://drive/1');
  disk.isFull = true;

  await expect(file.copyToCache()).rejects.toThrow('copied 1 of 3 bytes');
  expect([...disk.contentsByUri.keys()]).toEqual(['content://drive/1']);
});
