import fc from 'fast-check';

import { getSignaturePath } from '@/domain/file-paths';
import { storeFiles } from '@/services/files/file-store';
import { createTestTask, importTestArchive, readAllData } from '@tests/support/archive-helpers';
import { insertTestCustomer } from '@tests/support/builders';
import { createTestContext } from '@tests/support/test-context';

import { ArchiveError } from './archive-error';
import { createArchiveKey, ENCRYPTION_HEADER_BYTES } from './encryption-header';
import { writeArchive } from './write-archive';

const PASSWORD = 'correct horse';
const LOW_SCRYPT_COST = 4;
const CENTRAL_DIRECTORY_BYTES = 560;

async function createArchive(isEncrypted: boolean) {
  const context = await createTestContext();
  const { database, platform } = context;
  const id = database.createId();
  await storeFiles(
    context,
    [{ id, path: getSignaturePath(id), bytes: Uint8Array.of(1, 2, 3) }],
    insertTestCustomer,
  );

  const task = createTestTask(context);
  const uri = platform.files.getCacheUri('archive');
  const key = isEncrypted
    ? await createArchiveKey(platform.crypto, PASSWORD, task, LOW_SCRYPT_COST)
    : undefined;
  const identity = { kind: 'backup', streamId: id, sequence: 1 };
  await writeArchive(context, { uri, identity, key, cursor: {}, expectedBytes: 1 }, task);

  return { bytes: await platform.files.readBytes(uri), data: await readAllData(context) };
}

/** Generates copies of `bytes` with one overwrite, insertion, removal or truncation from `min` to `max`. */
function generateMutations(bytes: Uint8Array, min: number, max: number) {
  const patch = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constant(new Uint8Array(4).fill(255)),
  );

  return fc
    .tuple(
      fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'remove', 'truncate'),
      fc.integer({ min, max }),
      patch,
    )
    .map(([kind, offset, patchBytes]) => {
      const tails = {
        overwrite: [patchBytes, bytes.subarray(offset + patchBytes.length)],
        insert: [patchBytes, bytes.subarray(offset)],
        remove: [bytes.subarray(offset + patchBytes.length)],
        truncate: [],
      };

      return new Uint8Array(Buffer.concat([bytes.subarray(0, offset), ...tails[kind]]));
    });
}

test.each([
  ['anywhere in a zip', false, (byteSize) => [0, byteSize]],
  ['in the central directory', false, (byteSize) => [byteSize - CENTRAL_DIRECTORY_BYTES, byteSize]],
  ['in the encryption header', true, () => [0, ENCRYPTION_HEADER_BYTES]],
  ['anywhere in an encrypted file', true, (byteSize) => [0, byteSize]],
])('a mutation %s ends in a clear error or the original data', async (_region, isEncrypted, getRange) => {
  const original = await createArchive(isEncrypted);
  let target = await createTestContext();
  const emptyData = await readAllData(target);
  const mutations = generateMutations(original.bytes, ...getRange(original.bytes.length));

  await fc.assert(
    fc.asyncProperty(mutations, async (bytes) => {
      const error = await importTestArchive(target, bytes, { password: PASSWORD }).then(
        () => null,
        (importError) => importError,
      );

      if (error) expect(error).toBeInstanceOf(ArchiveError);
      expect(await readAllData(target)).toEqual(error ? emptyData : original.data);
      if (!error) target = await createTestContext();
    }),
    { seed: 20270107, numRuns: 120 },
  );
});
