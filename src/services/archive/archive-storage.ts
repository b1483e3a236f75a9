import type { StoredFile } from '@/db/schema/file-tables';
import { type FileWriter, TEMPORARY_DIRECTORY } from '@/platform/files';
import type { PlatformServices } from '@/platform/platform';
import { computeSha256Hex } from '@/services/files/file-store';
import { formatBytes } from '@/utils/format-bytes';

import { ArchiveError } from './archive-error';

// Android counts space that is reserved for the system as free, and the next job's photos need room.
const FREE_SPACE_MARGIN_BYTES = 300e6;

export async function assertFreeSpace({ files }: PlatformServices, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes === null) return;

  const missingBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES - freeBytes;
  if (missingBytes <= 0) return;

  throw new ArchiveError(
    'storageFull',
    `requiredBytes ${requiredBytes} does not fit freeBytes ${freeBytes}`,
    {
      userMessage: `There isn’t enough free storage. Free up ${formatBytes(missingBytes)}, then try again.`,
    },
  );
}

/** Handles a failed write to app storage. The native errors have no code for a full disk, their usual cause. */
export function throwStorageFull(cause: unknown): never {
  throw new ArchiveError('storageFull', 'failed to write to app storage', { cause });
}

/** Runs `work` with a writer of the file at `uri`, and closes it. */
export async function runWithWriter<Result>(
  { files }: PlatformServices,
  uri: string,
  work: (appendBytes: FileWriter['appendBytes']) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(uri).catch(throwStorageFull);

  try {
    return await work((bytes) => writer.appendBytes(bytes).catch(throwStorageFull));
  } finally {
    await writer.close().catch(throwStorageFull);
  }
}

/** Runs `work` with the URI of a new directory, and deletes that directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  { files, crypto }: PlatformServices,
  work: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = files.getCacheUri(`${TEMPORARY_DIRECTORY}/${crypto.createUuid()}`);

  try {
    return await work(directoryUri);
  } finally {
    // What remains is deleted at the next launch.
    await files.deleteDirectory(directoryUri).catch(() => undefined);
  }
}

/** Runs at launch, to delete what an interrupted operation left behind. */
export function deleteTemporaryFiles({ files }: PlatformServices): Promise<void> {
  return files.deleteDirectory(files.getCacheUri(TEMPORARY_DIRECTORY));
}

/** Returns the content of `file`, or null when it is missing, unreadable or differs from its hash. */
export async function readIntactFile(
  { files, crypto }: PlatformServices,
  file: Pick<StoredFile, 'path' | 'sha256'>,
): Promise<Uint8Array | null> {
  const bytes = await files.readBytes(files.getDocumentUri(file.path)).catch(() => null);

  return bytes && (await computeSha256Hex(crypto, bytes)) === file.sha256 ? bytes : null;
}
