import { Directory, disk, resetDisk } from '@tests/support/expo-file-system-mock';

import { createBookmarkDirectories } from './bookmark-directories';
import { nativeDirectories } from './native-directories';

jest.mock('expo-file-system', () => jest.requireActual('@tests/support/expo-file-system-mock'));
jest.mock('../../../modules/directory-access', () => ({
  directoryAccessModule: null,
  directoryListingModule: null,
}));

const localModules = jest.requireMock('../../../modules/directory-access');

const DRIVE_URI = 'content://com.google.android.apps.docs.storage/tree/acc%3D1%3Bdoc%3Dencoded%3DAbC/';
const STORAGE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ACurbshine/';
const ICLOUD_URI = 'file:///Mobile%20Documents/My%20Shop/';
const SOURCE_URI = 'file:///cache/Curbshine%20backup.zip';
const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  resetDisk();
  disk.contentsByUri.set(SOURCE_URI, BYTES);
  disk.directoryUris.add(DRIVE_URI).add(ICLOUD_URI);
  localModules.directoryListingModule = null;
});

describe('through expo-file-system', () => {
  test.each([
    [DRIVE_URI, null],
    [STORAGE_URI, 'Curbshine'],
    [ICLOUD_URI, 'My Shop'],
  ])('names the picked directory %s as %s', async (uri, name) => {
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri));

    expect(await nativeDirectories.pickDirectory()).toEqual({ reference: uri, name });
  });

  test('returns null when the picker rejects with a cancellation', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('File picking was cancelled by the user'));

    expect(await nativeDirectories.pickDirectory()).toBeNull();
  });

  test('rejects a directory to which access has ended', async () => {
    await expect(nativeDirectories.openDirectory(STORAGE_URI)).rejects.toThrow('is unavailable');
  });

  test('lists a moved file under the ID that the move returned, without a name when that ID is opaque', async () => {
    const directory = await nativeDirectories.openDirectory(DRIVE_URI);

    const id = await directory.moveFileIn(SOURCE_URI);

    expect(await directory.listFiles()).toEqual([{ id, name: null }]);
  });

  test('lists no subdirectory', async () => {
    disk.directoryUris.add(`${ICLOUD_URI}Old/`);

    expect(await (await nativeDirectories.openDirectory(ICLOUD_URI)).listFiles()).toEqual([]);
  });

  test('lists a file that iCloud has evicted under its own ID and name', async () => {
    disk.contentsByUri.set(`${ICLOUD_URI}.a.zip.icloud`, BYTES);

    const directory = await nativeDirectories.openDirectory(ICLOUD_URI);

    expect(await directory.listFiles()).toEqual([{ id: `${ICLOUD_URI}a.zip`, name: 'a.zip' }]);
  });

  test('lists through the local Android module when the build has it', async () => {
    const documents = [{ id: `${DRIVE_URI}doc%3D1`, name: 'a.zip' }];
    localModules.directoryListingModule = {
      listDocuments: async (uri) => (uri === DRIVE_URI ? documents : []),
    };

    expect(await (await nativeDirectories.openDirectory(DRIVE_URI)).listFiles()).toEqual(documents);
  });
});

describe('through an iOS bookmark', () => {
  const nativeModule = {
    pickDirectory: jest.fn(),
    openBookmark: async () => ({ uri: ICLOUD_URI, name: 'My Shop', bookmark: 'renewed' }),
    copyFile: async (sourceUri, destinationUri) =>
      void disk.contentsByUri.set(destinationUri, disk.contentsByUri.get(sourceUri)),
  };
  const directories = createBookmarkDirectories(nativeModule);

  test.each([
    [
      { uri: ICLOUD_URI, name: 'My Shop', bookmark: 'first' },
      { reference: 'first', name: 'My Shop' },
    ],
    [undefined, null],
  ])('maps the pick %j to %j', async (nativeResult, expectedResult) => {
    nativeModule.pickDirectory.mockResolvedValue(nativeResult);

    expect(await directories.pickDirectory()).toEqual(expectedResult);
  });

  test('returns a renewed bookmark as the new reference', async () => {
    expect((await directories.openDirectory('stale')).reference).toBe('renewed');
  });

  test('moves a file in under its own name', async () => {
    const directory = await directories.openDirectory('first');

    expect(await directory.moveFileIn(SOURCE_URI)).toBe('Curbshine backup.zip');
    expect([...disk.contentsByUri]).toEqual([[`${ICLOUD_URI}Curbshine%20backup.zip`, BYTES]]);
  });
});
