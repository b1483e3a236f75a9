import { ZipPassThrough } from 'fflate';

import { insertFileChecksums, listFilesWithoutChecksum } from '@/db/repositories/file-checksum-repository';
import type { ServiceContext } from '@/services/service-context';

import { createTimeSlicer } from './time-slicer';

const CRC_CHUNK_BYTES = 64 * 1024;

/** Returns the unsigned CRC-32 of `bytes`. It runs in JavaScript, so `yieldIfDue` is awaited between chunks. */
export async function computeCrc32(bytes: Uint8Array, yieldIfDue: () => Promise<void>): Promise<number> {
  // fflate exposes its CRC-32 only through a zip entry.
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;

  for (let offset = 0; offset < bytes.length; offset += CRC_CHUNK_BYTES) {
    entry.push(bytes.subarray(offset, offset + CRC_CHUNK_BYTES));
    await yieldIfDue();
  }
  entry.push(new Uint8Array(), true);

  return entry.crc >>> 0;
}

/**
 * Stores the CRC-32 of each file ahead of the next backup. Callers need not await it.
 * Never rejects: a backup computes any value that is missing.
 */
export async function cacheFileChecksums(
  { database, platform }: ServiceContext,
  fileIds: readonly string[],
): Promise<void> {
  const yieldIfDue = createTimeSlicer(platform.clock);

  try {
    for (const file of await listFilesWithoutChecksum(database, fileIds)) {
      const bytes = await platform.files.readBytes(platform.files.getDocumentUri(file.path));
      const crc32 = await computeCrc32(bytes, yieldIfDue);

      await insertFileChecksums(database, [{ fileId: file.id, crc32 }]);
    }
  } catch {
    // The photo was retaken in the meantime, or storage is full.
  }
}
