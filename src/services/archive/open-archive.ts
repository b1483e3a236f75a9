import { strFromU8 } from 'fflate';
import type { ZodType } from 'zod';

import type { PlatformServices } from '@/platform/platform';
import {
  ARCHIVE_VERSION,
  type ArchiveHeader,
  archiveHeaderSchema,
  type ArchiveManifest,
  archiveManifestSchema,
  archiveVersionSchema,
} from '@/schemas/archive-manifest';
import { isStoredFilePath } from '@/schemas/archive-records';
import { computeCrc32 } from '@/services/files/file-checksums';

import { ArchiveError } from './archive-error';
import { HEADER_ENTRY_NAME, isChunkEntryName, MANIFEST_ENTRY_NAME } from './archive-layout';
import type { ArchiveTask } from './archive-task';
import { openEncrypted } from './encrypted-segments';
import { ENCRYPTION_HEADER_BYTES, ENCRYPTION_MAGIC, unlockArchiveKey } from './encryption-header';
import { type CentralDirectory, LOCAL_HEADER } from './zip-format';
import {
  type ByteSource,
  createEntryIterator,
  findCentralDirectory,
  readZipEntry,
  type ZipEntry,
} from './zip-reader';

/** An archive whose header, manifest and entry names are valid. Its records and files are not yet verified. */
export interface OpenArchive {
  header: ArchiveHeader;
  manifest: ArchiveManifest;
  /** The zip, decrypted. */
  source: ByteSource;
  directory: CentralDirectory;
  close(): Promise<void>;
}

/** Parses `json` as `schema`. Anything invalid is reported as an alteration of the entry `entryName`. */
export function parseEntryJson<Value>(schema: ZodType<Value>, json: string, entryName: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new ArchiveError('altered', `entry ${entryName} holds invalid data`, { cause });
  }
}

async function decryptIfNeeded(
  { crypto }: PlatformServices,
  file: ByteSource,
  password: string | null,
  task: ArchiveTask,
): Promise<ByteSource> {
  const header = await file.readRange(0, ENCRYPTION_HEADER_BYTES);
  if (!strFromU8(header, true).startsWith(ENCRYPTION_MAGIC)) return file;

  return openEncrypted(crypto, await unlockArchiveKey(crypto, header, password, task), file);
}

/** The name of the first entry identifies an archive even when its end is missing. */
async function assertStartsAsArchive(source: ByteSource): Promise<void> {
  const expectedLength = LOCAL_HEADER.byteSize + HEADER_ENTRY_NAME.length;
  const bytes = await source.readRange(0, expectedLength);
  const text = strFromU8(bytes, true);
  if (text.slice(LOCAL_HEADER.byteSize) === HEADER_ENTRY_NAME) return;

  const isShortZip = bytes.length < expectedLength && 'PK'.startsWith(text.slice(0, 2));
  // A download in progress can be a preallocated file of zeros.
  const isUnfinished = isShortZip || bytes.every((byte) => byte === 0);
  throw new ArchiveError(isUnfinished ? 'truncated' : 'foreign', `first entry is not ${HEADER_ENTRY_NAME}`);
}

async function readMetadataEntry(
  source: ByteSource,
  entry: ZipEntry | null,
  expectedName: string,
  task: ArchiveTask,
): Promise<string> {
  if (entry?.name !== expectedName) {
    throw new ArchiveError('altered', `expected entry ${expectedName}, found ${entry?.name}`);
  }

  const bytes = await readZipEntry(source, entry);
  if ((await computeCrc32(bytes, task.yieldIfDue)) !== entry.crc32) {
    throw new ArchiveError('altered', `entry ${entry.name} differs from its CRC-32`);
  }

  return new TextDecoder().decode(bytes);
}

async function readMetadata(source: ByteSource, task: ArchiveTask): Promise<Omit<OpenArchive, 'close'>> {
  await assertStartsAsArchive(source);
  const directory = await findCentralDirectory(source);
  const readNextEntry = createEntryIterator(source, directory);

  const headerJson = await readMetadataEntry(source, await readNextEntry(), HEADER_ENTRY_NAME, task);
  const { version } = parseEntryJson(archiveVersionSchema, headerJson, HEADER_ENTRY_NAME);
  if (version > ARCHIVE_VERSION) throw new ArchiveError('newerVersion', `archive version is ${version}`);

  let lastEntry: ZipEntry | null = null;
  for (let entry = await readNextEntry(); entry; entry = await readNextEntry()) {
    const { name } = entry;
    if (!isStoredFilePath(name) && !isChunkEntryName(name) && name !== MANIFEST_ENTRY_NAME) {
      throw new ArchiveError('unsafeEntryName', `entry name ${name} is not allowed`);
    }

    lastEntry = entry;
    task.reportProgress('opening', entry.offset / source.byteSize);
    await task.yieldIfDue();
  }
  const manifestJson = await readMetadataEntry(source, lastEntry, MANIFEST_ENTRY_NAME, task);

  return {
    header: parseEntryJson(archiveHeaderSchema, headerJson, HEADER_ENTRY_NAME),
    manifest: parseEntryJson(archiveManifestSchema, manifestJson, MANIFEST_ENTRY_NAME),
    source,
    directory,
  };
}

/** Opens the backup or sync archive at `uri`. The caller closes it. */
export async function openArchive(
  platform: PlatformServices,
  uri: string,
  password: string | null,
  task: ArchiveTask,
): Promise<OpenArchive> {
  const file = await platform.files.openReader(uri);

  try {
    const source = await decryptIfNeeded(platform, file, password, task);
    return { ...(await readMetadata(source, task)), close: () => file.close() };
  } catch (error) {
    await file.close();
    throw error;
  }
}
