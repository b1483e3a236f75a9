import { concatBytes } from '@noble/hashes/utils.js';

import { type Crypto, SEAL_OVERHEAD_BYTES } from '@/platform/crypto';
import type { FileWriter } from '@/platform/files';

import { ArchiveError } from './archive-error';
import { type ArchiveKey, ENCRYPTION_HEADER_BYTES } from './encryption-header';
import { createView } from './zip-format';
import type { ByteSource } from './zip-reader';

export const SEGMENT_BYTES = 1024 * 1024;
const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + SEAL_OVERHEAD_BYTES;

/** Authenticating the index and the final flag detects reordered, removed and appended segments. */
function buildAdditionalData(header: Uint8Array, segmentIndex: number, isFinal: boolean): Uint8Array {
  const indexBytes = new Uint8Array(4);
  createView(indexBytes).setUint32(0, segmentIndex, true);

  return concatBytes(header, indexBytes, Uint8Array.of(isFinal ? 1 : 0));
}

/** Writes the header, then everything that `writePlaintext` appends, as encrypted segments. */
export async function writeEncrypted<Result>(
  crypto: Crypto,
  { key, header }: ArchiveKey,
  appendBytes: FileWriter['appendBytes'],
  writePlaintext: (appendPlaintext: FileWriter['appendBytes']) => Promise<Result>,
): Promise<Result> {
  const segment = new Uint8Array(SEGMENT_BYTES);
  let segmentLength = 0;
  let segmentIndex = 0;

  async function flushSegment(isFinal: boolean): Promise<void> {
    const additionalData = buildAdditionalData(header, segmentIndex, isFinal);
    await appendBytes(await crypto.encryptBytes(segment.subarray(0, segmentLength), key, additionalData));

    segmentIndex += 1;
    segmentLength = 0;
  }

  await appendBytes(header);
  const result = await writePlaintext(async (bytes) => {
    for (let offset = 0; offset < bytes.length;) {
      // A full segment is flushed only once more bytes follow, because the last one is marked as final.
      if (segmentLength === SEGMENT_BYTES) await flushSegment(false);

      const part = bytes.subarray(offset, offset + SEGMENT_BYTES - segmentLength);
      segment.set(part, segmentLength);
      segmentLength += part.length;
      offset += part.length;
    }
  });
  await flushSegment(true);

  return result;
}

/** Returns random access to the plaintext of `source`. It holds one decrypted segment. */
export async function openEncrypted(
  crypto: Crypto,
  { key, header }: ArchiveKey,
  source: ByteSource,
): Promise<ByteSource> {
  const sealedByteSize = source.byteSize - ENCRYPTION_HEADER_BYTES;
  const segmentCount = Math.max(1, Math.ceil(sealedByteSize / SEALED_SEGMENT_BYTES));
  const byteSize = sealedByteSize - segmentCount * SEAL_OVERHEAD_BYTES;

  async function decryptSegment(index: number): Promise<{ index: number; bytes: Uint8Array }> {
    const isFinal = index === segmentCount - 1;
    const offset = ENCRYPTION_HEADER_BYTES + index * SEALED_SEGMENT_BYTES;
    const sealedBytes = await source.readRange(offset, SEALED_SEGMENT_BYTES);

    try {
      const additionalData = buildAdditionalData(header, index, isFinal);
      return { index, bytes: await crypto.decryptBytes(sealedBytes, key, additionalData) };
    } catch (cause) {
      throw new ArchiveError(isFinal ? 'truncated' : 'altered', `segment ${index} failed authentication`, {
        cause,
      });
    }
  }

  // Starting with the final segment detects a truncated file at once.
  let segment = await decryptSegment(segmentCount - 1);

  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, byteSize - offset)));

    for (let filledLength = 0; filledLength < bytes.length;) {
      const position = offset + filledLength;
      const index = Math.floor(position / SEGMENT_BYTES);
      if (segment.index !== index) segment = await decryptSegment(index);

      const start = position % SEGMENT_BYTES;
      const part = segment.bytes.subarray(start, start + bytes.length - filledLength);
      bytes.set(part, filledLength);
      filledLength += part.length;
    }

    return bytes;
  }

  return { byteSize, readRange };
}
