import { concatBytes } from '@noble/hashes/utils.js';

import type { FileWriter } from '@/platform/files';
import type { PlatformServices } from '@/platform/platform';

import { runInTemporaryDirectory, throwStorageFull } from './archive-storage';
import { encodeZipEnd, encodeZipEntry, type NewZipEntry } from './zip-encoding';

export type AddZipEntry = (entry: NewZipEntry) => Promise<void>;

const HEADERS_PER_SPOOL_FILE = 1000;

/**
 * Writes a zip of the entries that `addEntries` adds. The central directory is spooled to temporary files,
 * so memory does not grow with the number of entries.
 */
export function writeZip<Result>(
  platform: PlatformServices,
  appendBytes: FileWriter['appendBytes'],
  addEntries: (addEntry: AddZipEntry) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory(platform, async (spoolDirectoryUri) => {
    const modifiedAt = platform.clock.getNow();
    const directory = { offset: 0, byteSize: 0, entryCount: 0 };
    const spoolUris: string[] = [];
    let centralHeaders: Uint8Array[] = [];

    async function spoolCentralHeaders(): Promise<void> {
      const uri = `${spoolDirectoryUri}/${spoolUris.length}`;
      await platform.files.writeBytes(uri, concatBytes(...centralHeaders)).catch(throwStorageFull);

      spoolUris.push(uri);
      centralHeaders = [];
    }

    const result = await addEntries(async (entry) => {
      const { parts, centralHeader } = encodeZipEntry(entry, directory.offset, modifiedAt);
      for (const part of parts) {
        await appendBytes(part);
        directory.offset += part.length;
      }

      directory.entryCount += 1;
      directory.byteSize += centralHeader.length;
      centralHeaders.push(centralHeader);
      if (centralHeaders.length === HEADERS_PER_SPOOL_FILE) await spoolCentralHeaders();
    });

    for (const uri of spoolUris) await appendBytes(await platform.files.readBytes(uri));
    await appendBytes(concatBytes(...centralHeaders, encodeZipEnd(directory)));

    return result;
  });
}
