import { utf8ToBytes } from '@noble/hashes/utils.js';

import {
  type FileChecksum,
  getFileChecksums,
  insertFileChecksums,
} from '@/db/repositories/file-checksum-repository';
import type { ChangeCursor } from '@/db/repositories/record-change-repository';
import type { StoredFile } from '@/db/schema/file-tables';
import type { FileWriter } from '@/platform/files';
import {
  ARCHIVE_VERSION,
  type ArchiveContents,
  type ArchiveHeader,
  type ArchiveManifest,
} from '@/schemas/archive-manifest';
import { computeCrc32 } from '@/services/files/file-checksums';
import { computeSha256Hex } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

import { getChunkEntryName, HEADER_ENTRY_NAME, MANIFEST_ENTRY_NAME, MAX_ENTRY_BYTES } from './archive-layout';
import { readIntactFile, runWithWriter } from './archive-storage';
import type { ArchiveTask } from './archive-task';
import { isFirstDevice } from './device-role';
import { writeEncrypted } from './encrypted-segments';
import type { ArchiveKey } from './encryption-header';
import { type ChangeSelection, readNextChunk, type RecordChunk } from './read-next-chunk';
import { type AddZipEntry, writeZip } from './zip-writer';

export type ArchiveIdentity = Pick<ArchiveHeader, 'kind' | 'streamId' | 'sequence'>;

interface ArchiveRequest extends ChangeSelection {
  uri: string;
  identity: ArchiveIdentity;
  /** The denominator of the reported progress. */
  expectedBytes: number;
  key?: ArchiveKey;
  /** The archive ends with the chunk that reaches either limit. */
  limits?: { maxBytes: number; maxRecordCount: number };
}

export interface WrittenArchive {
  /** Selects the changes that the archive does not hold. */
  cursor: ChangeCursor;
  contents: ArchiveContents;
  /** Files that were left out because they are missing or damaged on this device. */
  missingFileCount: number;
}

const NO_LIMITS = { maxBytes: Infinity, maxRecordCount: Infinity };

function countContents(contents: ArchiveContents, { tableName, records }: RecordChunk): void {
  const liveRecords = records.filter((record) => record.deletedAt === null);

  if (tableName === 'customers') contents.customerCount += liveRecords.length;
  if (tableName === 'jobs') contents.jobCount += liveRecords.length;
  if (tableName === 'photos') contents.photoCount += liveRecords.length;
  if (tableName === 'payments') contents.paymentCount += liveRecords.length;
  if (tableName === 'report_snapshots') {
    contents.signedReportCount += liveRecords.filter((record) => record.phase === 'checkIn').length;
  }
}

/** Adds each of `files` that is intact on disk. A tombstone's file is added too: a signed report may list it. */
async function addFileEntries(
  { database, platform }: ServiceContext,
  files: StoredFile[],
  addEntry: AddZipEntry,
  task: ArchiveTask,
): Promise<{ fileCount: number; missingFileCount: number }> {
  const counts = { fileCount: 0, missingFileCount: 0 };
  if (files.length === 0) return counts;

  const cachedChecksums = await getFileChecksums(
    database,
    files.map((file) => file.id),
  );
  const newChecksums: FileChecksum[] = [];

  for (const file of files) {
    await task.yieldIfDue();

    // One damaged or oversized entry would make the reader refuse the whole archive.
    const bytes = file.byteSize <= MAX_ENTRY_BYTES ? await readIntactFile(platform, file) : null;
    if (!bytes) {
      if (file.deletedAt === null) counts.missingFileCount += 1;
      continue;
    }

    const crc32 = cachedChecksums.get(file.id) ?? (await computeCrc32(bytes, task.yieldIfDue));
    if (!cachedChecksums.has(file.id)) newChecksums.push({ fileId: file.id, crc32 });

    await addEntry({ name: file.path, bytes, crc32 });
    counts.fileCount += 1;
  }

  await insertFileChecksums(database, newChecksums);
  return counts;
}

async function addArchiveEntries(
  context: ServiceContext,
  { identity, cursor, excludedSource, expectedBytes, limits = NO_LIMITS }: ArchiveRequest,
  addZipEntry: AddZipEntry,
  task: ArchiveTask,
): Promise<WrittenArchive> {
  const { database, platform } = context;
  const contents = { customerCount: 0, jobCount: 0, signedReportCount: 0, photoCount: 0, paymentCount: 0 };
  const manifest: ArchiveManifest = { contents, chunks: [] };
  const archive: WrittenArchive = { cursor, contents, missingFileCount: 0 };
  let byteCount = 0;
  let recordCount = 0;

  const addEntry: AddZipEntry = async (entry) => {
    await addZipEntry(entry);
    byteCount += entry.bytes.length;
    task.reportProgress('writing', byteCount / expectedBytes);
  };

  async function addTextEntry(name: string, text: string): Promise<Uint8Array> {
    const bytes = utf8ToBytes(text);
    await addEntry({ name, bytes, crc32: await computeCrc32(bytes, task.yieldIfDue) });

    return bytes;
  }

  async function addChunk(chunk: RecordChunk): Promise<void> {
    const { tableName, records } = chunk;
    const name = getChunkEntryName(manifest.chunks.length + 1, tableName);
    const bytes = await addTextEntry(name, chunk.text);
    const sha256 = await computeSha256Hex(platform.crypto, bytes);

    const files = tableName === 'files' ? (records as StoredFile[]) : [];
    const { fileCount, missingFileCount } = await addFileEntries(context, files, addEntry, task);

    manifest.chunks.push({ name, tableName, byteSize: bytes.length, sha256, fileCount });
    countContents(contents, chunk);
    archive.missingFileCount += missingFileCount;
    recordCount += records.length;
  }

  const header: ArchiveHeader = {
    version: ARCHIVE_VERSION,
    ...identity,
    createdAt: database.getNow(),
    deviceId: database.deviceId,
    isFirstDevice: await isFirstDevice(database),
  };
  await addTextEntry(HEADER_ENTRY_NAME, JSON.stringify(header));

  while (byteCount < limits.maxBytes && recordCount < limits.maxRecordCount) {
    const selection = { cursor: archive.cursor, excludedSource };
    const next = await readNextChunk(database, selection, limits.maxBytes - byteCount, task);
    archive.cursor = next.cursor;
    if (!next.chunk) break;

    await addChunk(next.chunk);
  }

  await addTextEntry(MANIFEST_ENTRY_NAME, JSON.stringify(manifest));
  return archive;
}

/** Writes the selected changes and their files to `request.uri`. After a failure no file remains. */
export async function writeArchive(
  context: ServiceContext,
  request: ArchiveRequest,
  task: ArchiveTask,
): Promise<WrittenArchive> {
  const { platform } = context;
  const { uri, key } = request;

  function writePlaintext(appendBytes: FileWriter['appendBytes']): Promise<WrittenArchive> {
    return writeZip(platform, appendBytes, (addEntry) => addArchiveEntries(context, request, addEntry, task));
  }

  try {
    return await runWithWriter(platform, uri, (appendBytes) =>
      key ? writeEncrypted(platform.crypto, key, appendBytes, writePlaintext) : writePlaintext(appendBytes),
    );
  } catch (error) {
    await platform.files.deleteFile(uri).catch(() => undefined);
    throw error;
  }
}
