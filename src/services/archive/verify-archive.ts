import type { ZodType } from 'zod';

import type { Database } from '@/db/database';
import { listSnapshotsOfPhoto } from '@/db/repositories/merge-repository';
import type { StoredFile } from '@/db/schema/file-tables';
import type { Crypto } from '@/platform/crypto';
import type { ManifestChunk } from '@/schemas/archive-manifest';
import {
  type ArchiveRecord,
  getPathId,
  RECORD_SCHEMAS,
  type RecordOf,
  type SyncedTableName,
} from '@/schemas/archive-records';
import { isSnapshotValid, listSnapshotFiles } from '@/services/evidence/snapshot-validation';
import { computeSha256Hex } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

import { ArchiveError } from './archive-error';
import { MANIFEST_ENTRY_NAME } from './archive-layout';
import { readIntactFile } from './archive-storage';
import type { ArchiveTask } from './archive-task';
import { getMatchingLocalFiles } from './merge-records';
import { type OpenArchive, parseEntryJson } from './open-archive';
import type { StagedFile, StagingArea } from './staging-area';
import { createEntryIterator, readZipEntry, type ZipEntry } from './zip-reader';

export interface VerifiedArchive {
  chunks: { tableName: SyncedTableName; entry: ZipEntry }[];
  /** Files that the writer needs and lacks, and that this device can send back. */
  returnableFileIds: Set<string>;
}

export function splitJsonLines(bytes: Uint8Array): string[] {
  return new TextDecoder().decode(bytes).trimEnd().split('\n');
}

async function parseRecords(
  crypto: Crypto,
  chunk: ManifestChunk,
  bytes: Uint8Array,
): Promise<ArchiveRecord[]> {
  const schema: ZodType<ArchiveRecord> = RECORD_SCHEMAS[chunk.tableName];
  const records = splitJsonLines(bytes).map((line) => parseEntryJson(schema, line, chunk.name));

  if (new Set(records.map((record) => record.id)).size !== records.length) {
    throw new ArchiveError('altered', `entry ${chunk.name} repeats a record id`);
  }

  if (chunk.tableName === 'report_snapshots') {
    for (const snapshot of records as RecordOf<'report_snapshots'>[]) {
      const isValid = await isSnapshotValid(crypto, snapshot);
      if (!isValid) throw new ArchiveError('altered', `snapshot ${snapshot.id} differs from its digest`);
    }
  }

  return records;
}

/** A photo that one device discarded is still needed when another device signed a report with it. */
async function isFileNeeded(database: Database, file: StoredFile): Promise<boolean> {
  if (file.deletedAt === null) return true;

  // A thumbnail's path holds the ID of its photo.
  const photoId = getPathId(file.path) ?? file.id;
  const snapshots = await listSnapshotsOfPhoto(database, photoId);

  return snapshots.flatMap(listSnapshotFiles).some(({ id }) => id === photoId);
}

/** Checks every record and hash of `archive`, and stages the files that this device lacks. Changes no data. */
export async function verifyArchive(
  { database, platform }: ServiceContext,
  { source, directory, manifest }: OpenArchive,
  stagingArea: StagingArea,
  task: ArchiveTask,
): Promise<VerifiedArchive> {
  const verified: VerifiedArchive = { chunks: [], returnableFileIds: new Set() };
  const readNextEntry = createEntryIterator(source, directory);
  // Skips the header, which `openArchive` has checked.
  await readNextEntry();

  async function readVerifiedEntry(
    entry: ZipEntry,
    expected: { byteSize: number; sha256: string },
  ): Promise<Uint8Array> {
    task.reportProgress('verifying', entry.offset / source.byteSize);
    await task.yieldIfDue();

    const bytes = await readZipEntry(source, entry);
    if (
      bytes.length !== expected.byteSize ||
      (await computeSha256Hex(platform.crypto, bytes)) !== expected.sha256
    ) {
      throw new ArchiveError('altered', `entry ${entry.name} differs from sha256 ${expected.sha256}`);
    }

    return bytes;
  }

  async function stageFiles(records: StoredFile[], entryCount: number): Promise<void> {
    const localFiles = await getMatchingLocalFiles(database, records);
    const omittedFiles = new Map(records.map((file) => [file.path, file]));
    const batch: StagedFile[] = [];

    for (let index = 0; index < entryCount; index += 1) {
      const entry = await readNextEntry();
      const file = entry && omittedFiles.get(entry.name);
      if (!entry || !file) throw new ArchiveError('altered', `entry ${entry?.name} has no files record`);
      omittedFiles.delete(file.path);

      const bytes = await readVerifiedEntry(entry, file);
      const isNewRecord = !localFiles.has(file.id);
      if (!isNewRecord && (await readIntactFile(platform, file))) continue;

      // A record that changed during the export appears twice.
      if (await stagingArea.hasFile(file.path)) continue;

      await stagingArea.writeFile(file.path, bytes);
      batch.push({ fileId: file.id, path: file.path, crc32: entry.crc32, isNewRecord });
    }
    await stagingArea.addBatch(batch);

    for (const file of omittedFiles.values()) {
      const isReturnable =
        localFiles.has(file.id) &&
        (await isFileNeeded(database, file)) &&
        (await readIntactFile(platform, file));
      if (isReturnable) verified.returnableFileIds.add(file.id);
    }
  }

  for (const chunk of manifest.chunks) {
    const entry = await readNextEntry();
    if (entry?.name !== chunk.name) {
      throw new ArchiveError('altered', `expected entry ${chunk.name}, found ${entry?.name}`);
    }

    const records = await parseRecords(platform.crypto, chunk, await readVerifiedEntry(entry, chunk));
    if (chunk.tableName === 'files') await stageFiles(records as StoredFile[], chunk.fileCount);
    verified.chunks.push({ tableName: chunk.tableName, entry });
  }

  const lastEntry = await readNextEntry();
  if (lastEntry?.name !== MANIFEST_ENTRY_NAME) {
    throw new ArchiveError('altered', `entry ${lastEntry?.name} is not in the manifest`);
  }

  return verified;
}
