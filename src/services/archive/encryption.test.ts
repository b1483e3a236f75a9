import { randomBytes } from 'node:crypto';

import { FakeClock } from '@dev/fakes/fake-clock';
import { nodeCrypto } from '@dev/node/node-crypto';

import { createArchiveTask } from './archive-task';
import { openEncrypted, SEGMENT_BYTES, writeEncrypted } from './encrypted-segments';
import { createArchiveKey, ENCRYPTION_HEADER_BYTES, unlockArchiveKey } from './encryption-header';

const LOW_SCRYPT_COST = 4;
const COST_OFFSET = 13;
const CHECKSUM_OFFSET = 72;
const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + 28;

const task = createArchiveTask(new FakeClock());

function createKey(password = 'correct horse') {
  return createArchiveKey(nodeCrypto, password, task, LOW_SCRYPT_COST);
}

/** Returns the header and each sealed segment. */
async function encryptParts(key, plaintext: Uint8Array) {
  const parts = [];
  await writeEncrypted(
    nodeCrypto,
    key,
    async (bytes) => void parts.push(bytes),
    (append) => append(plaintext),
  );

  return parts;
}

async function decryptParts(key, parts: Uint8Array[]) {
  const bytes = Buffer.concat(parts);
  const source = await openEncrypted(nodeCrypto, key, {
    byteSize: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  });

  return Buffer.from(await source.readRange(0, source.byteSize));
}

test.each([1, SEGMENT_BYTES - 1, SEGMENT_BYTES, SEGMENT_BYTES + 1, 2 * SEGMENT_BYTES])(
  'decrypts a plaintext of %d bytes',
  async (byteCount) => {
    const key = await createKey();
    const plaintext = randomBytes(byteCount);

    const decrypted = await decryptParts(key, await encryptParts(key, plaintext));

    expect(decrypted.equals(plaintext)).toBe(true);
  },
);

test('writes a header and segments of the documented sizes', async () => {
  const parts = await encryptParts(await createKey(), new Uint8Array(SEGMENT_BYTES + 2));

  expect(parts.map((part) => part.length)).toEqual([ENCRYPTION_HEADER_BYTES, SEALED_SEGMENT_BYTES, 30]);
});

test('reports a file that ends at a segment boundary as truncated', async () => {
  const key = await createKey();
  const parts = await encryptParts(key, new Uint8Array(2 * SEGMENT_BYTES + 1));

  await expect(decryptParts(key, parts.slice(0, -1))).rejects.toMatchObject({ code: 'truncated' });
});

test('reports swapped segments as altered', async () => {
  const key = await createKey();
  const [header, first, second, third] = await encryptParts(key, new Uint8Array(2 * SEGMENT_BYTES + 1));

  await expect(decryptParts(key, [header, second, first, third])).rejects.toMatchObject({ code: 'altered' });
});

test('derives a different key for each file with the same password', async () => {
  expect((await createKey()).key).not.toEqual((await createKey()).key);
});

test('accepts a password whose accent is encoded differently', async () => {
  const { key, header } = await createKey('contrase\u00f1a');

  expect((await unlockArchiveKey(nodeCrypto, header, 'contrasen\u0303a', task)).key).toEqual(key);
});

test('refuses a header that demands more scrypt memory than the limit', async () => {
  const { header } = await createKey();
  header[COST_OFFSET] = 18;
  const checksum = await nodeCrypto.computeSha256(header.subarray(0, CHECKSUM_OFFSET));
  header.set(checksum.subarray(0, 8), CHECKSUM_OFFSET);

  await expect(unlockArchiveKey(nodeCrypto, header, 'correct horse', task)).rejects.toThrow('scrypt cost 18');
});

test('stops deriving the key once the task is cancelled', async () => {
  const cancelledTask = createArchiveTask(new FakeClock(), { isCancelled: () => true });

  await expect(createArchiveKey(nodeCrypto, 'password', cancelledTask)).rejects.toMatchObject({
    code: 'cancelled',
  });
});
