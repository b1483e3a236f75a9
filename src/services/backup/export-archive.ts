import { lightFormat } from 'date-fns/lightFormat';

import type { Database } from '@/db/database';
import { measureAllRecords } from '@/db/repositories/data-size-repository';
import {
  createChangeCursor,
  getLastSequence,
  measureChanges,
} from '@/db/repositories/record-change-repository';
import type { OutgoingFile } from '@/platform/sharing';
import { assertFreeSpace } from '@/services/archive/archive-storage';
import type { ArchiveTask } from '@/services/archive/archive-task';
import { createArchiveKey } from '@/services/archive/encryption-header';
import { type ArchiveIdentity, writeArchive, type WrittenArchive } from '@/services/archive/write-archive';
import { reserveOutgoingFile } from '@/services/files/outgoing-files';
import type { ServiceContext } from '@/services/service-context';

interface ExportRequest {
  identity: ArchiveIdentity;
  password: string | null;
  /** The archive holds the changes after this `sequence`. */
  afterSequence: number;
  excludedSource?: string;
}

export interface ExportedArchive extends Omit<WrittenArchive, 'cursor'> {
  identity: ArchiveIdentity;
  file: OutgoingFile;
  byteSize: number;
  /** The `sequence` of the last change that the archive holds. */
  lastSequence: number;
}

const ESTIMATED_RECORD_BYTES = 450;
const PLAIN_FILE_TYPE = { extension: 'zip', mimeType: 'application/zip' };
const ENCRYPTED_FILE_TYPE = { extension: 'curbshine', mimeType: 'application/octet-stream' };

export async function estimateArchiveBytes(
  database: Database,
  afterSequence = 0,
  excludedSource?: string,
): Promise<number> {
  const isEverything = afterSequence === 0 && excludedSource === undefined;
  const { recordCount, fileBytes } = isEverything
    ? await measureAllRecords(database)
    : await measureChanges(database, afterSequence, excludedSource);

  return fileBytes + recordCount * ESTIMATED_RECORD_BYTES;
}

/** Writes an archive to the cache, under a name fit for sharing. */
export async function exportArchive(
  context: ServiceContext,
  { identity, password, afterSequence, excludedSource }: ExportRequest,
  task: ArchiveTask,
): Promise<ExportedArchive> {
  const { database, platform } = context;

  const expectedBytes = await estimateArchiveBytes(database, afterSequence, excludedSource);
  await assertFreeSpace(platform, expectedBytes);

  const key = password === null ? undefined : await createArchiveKey(platform.crypto, password, task);
  const file = reserveOutgoingFile(platform, {
    title: `Curbshine ${identity.kind} ${lightFormat(database.getNow(), 'yyyy-MM-dd HH-mm-ss')}`,
    ...(key ? ENCRYPTED_FILE_TYPE : PLAIN_FILE_TYPE),
  });

  const { cursor, ...archive } = await writeArchive(
    context,
    {
      uri: file.uri,
      identity,
      key,
      expectedBytes,
      excludedSource,
      cursor: createChangeCursor(afterSequence),
    },
    task,
  );

  return {
    ...archive,
    identity,
    file,
    byteSize: (await platform.files.getByteSize(file.uri)) ?? 0,
    lastSequence: getLastSequence(cursor),
  };
}
