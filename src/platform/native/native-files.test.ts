import { disk, resetDisk } from '@tests/support/expo-file-system-mock';

import { nativeFiles } from './native-files';

jest.mock('expo-file-system', () => jest.requireActual('@tests/support/expo-file-system-mock'));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const uri = 'file:///cache/new/a.jpg';

beforeEach(resetDisk);

test('creates the parent directory of a moved file', async () => {
  await nativeFiles.writeBytes(uri, BYTES);

  await nativeFiles.moveFile(uri, nativeFiles.getDocumentUri('photos/a.jpg'));

  expect([...disk.contentsByUri]).toEqual([['file:///documents/photos/a.jpg', BYTES]]);
});

test('rejects when iOS ignores a failed creation', async () => {
  disk.isFull = true;

  await expect(nativeFiles.openWriter(uri)).rejects.toThrow('failed to create file');
});

test('rejects a write that stored too few bytes', async () => {
  await nativeFiles.writeBytes(uri, BYTES);
  disk.isFull = true;

  await expect(nativeFiles.writeBytes(uri, BYTES)).rejects.toThrow('wrote 1 of 4 bytes');
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (methodName) => {
  await expect(nativeFiles[methodName](uri)).resolves.toBeUndefined();
});

test('reads a range of what a writer appended', async () => {
  const writer = await nativeFiles.openWriter(uri);
  await writer.appendBytes(BYTES);
  await writer.appendBytes(BYTES);
  await writer.close();

  const reader = await nativeFiles.openReader(uri);

  expect([reader.byteSize, await reader.readRange(3, 2)]).toEqual([8, Uint8Array.of(4, 1)]);
});
