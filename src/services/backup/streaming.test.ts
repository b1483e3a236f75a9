import { getPhotoPath } from '@/domain/file-paths';
import { storeFiles } from '@/services/files/file-store';
import { exportTestBackup, importTestArchive, readAllFiles } from '@tests/support/archive-helpers';
import { createTestContext } from '@tests/support/test-context';

// `npm run bench -- backup` measures peak memory with thousands of photos.

const PASSWORD = 'correct horse';

/** Returns an array that receives the size of each range read from, and each chunk appended to, a file. */
function recordChunkSizes({ platform: { files } }) {
  const chunkSizes = [];
  const openReader = files.openReader.bind(files);
  const openWriter = files.openWriter.bind(files);

  jest.spyOn(files, 'openReader').mockImplementation(async (uri) => {
    const reader = await openReader(uri);

    return {
      ...reader,
      readRange(offset, length) {
        chunkSizes.push(length);
        return reader.readRange(offset, length);
      },
    };
  });
  jest.spyOn(files, 'openWriter').mockImplementation(async (uri) => {
    const writer = await openWriter(uri);

    return {
      ...writer,
      appendBytes(bytes) {
        chunkSizes.push(bytes.length);
        return writer.appendBytes(bytes);
      },
    };
  });

  return chunkSizes;
}

describe('an encrypted backup of 20 photos of 500 KB', () => {
  let source;
  let target;
  let chunkSizesByOperation;

  beforeAll(async () => {
    source = await createTestContext();
    target = await createTestContext();
    const photoFiles = Array.from({ length: 20 }, (_value, index) => {
      const id = source.database.createId();

      return { id, path: getPhotoPath(id), bytes: new Uint8Array(500_000).fill(index) };
    });
    await storeFiles(source, photoFiles, async () => undefined);
    chunkSizesByOperation = { written: recordChunkSizes(source), read: recordChunkSizes(target) };

    const backup = await exportTestBackup(source, { password: PASSWORD });
    await importTestArchive(target, backup, { password: PASSWORD });
  });

  test('restores every photo unchanged', () => {
    expect(Object.keys(readAllFiles(target))).toHaveLength(20);
    expect(readAllFiles(target)).toEqual(readAllFiles(source));
  });

  test.each(['written', 'read'])('is %s in chunks of about 1 MB at most', (operation) => {
    const chunkSizes = chunkSizesByOperation[operation];

    expect(chunkSizes.length).toBeGreaterThanOrEqual(10);
    expect(Math.max(...chunkSizes)).toBeLessThan(1_100_000);
  });
});
