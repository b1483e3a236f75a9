import type { Database } from '@/db/database';
import { findRecord } from '@/db/records';
import {
  filterRecordsWithParents,
  getRecordsById,
  getRevisionsById,
  writeMergedRecords,
} from '@/db/repositories/merge-repository';
import { type ReportSnapshot, reportSnapshots } from '@/db/schema/evidence-tables';
import { files, type StoredFile } from '@/db/schema/file-tables';
import { SYNCED_TABLES } from '@/db/synced-tables';
import type { ArchiveRecord, SyncedTableName } from '@/schemas/archive-records';
import { listSnapshotFiles } from '@/services/evidence/snapshot-validation';

import { ArchiveError } from './archive-error';

interface MergedRecords {
  writtenIds: string[];
  /** Records that this device already has at the same revision. */
  equalIds: string[];
  /** Records that were skipped because a record that they depend on has not arrived. */
  waitingCount: number;
}

const INSERT_ONLY_TABLE_NAMES: readonly SyncedTableName[] = ['report_snapshots', 'addenda'];

/** Returns the local records of `incomingFiles` by ID. Throws when one differs: a file's content never changes. */
export async function getMatchingLocalFiles(
  database: Database,
  incomingFiles: StoredFile[],
): Promise<Map<string, StoredFile>> {
  const localFiles = await getRecordsById(
    database,
    files,
    incomingFiles.map((file) => file.id),
  );

  for (const { id, path, sha256, byteSize } of incomingFiles) {
    const localFile = localFiles.get(id);
    if (
      localFile &&
      (localFile.path !== path || localFile.sha256 !== sha256 || localFile.byteSize !== byteSize)
    ) {
      throw new ArchiveError('altered', `file ${id} differs from the local record with that id`);
    }
  }

  return localFiles;
}

async function hasSignedFiles(transaction: Database, snapshot: ReportSnapshot): Promise<boolean> {
  const signedFiles = listSnapshotFiles(snapshot);
  const localFiles = await getRecordsById(
    transaction,
    files,
    signedFiles.map((file) => file.id),
  );

  for (const { id, sha256 } of signedFiles) {
    const localFile = localFiles.get(id);
    if (!localFile) return false;

    if (localFile.sha256 !== sha256) {
      throw new ArchiveError('altered', `file ${id} differs from its hash in snapshot ${snapshot.id}`);
    }
  }

  return true;
}

/** A hand-back is accepted only as the continuation of a check-in of the same report. */
async function hasCheckIn(transaction: Database, snapshot: ReportSnapshot): Promise<boolean> {
  if (snapshot.checkInDigest === null) return true;

  const checkIn = await findRecord(transaction, reportSnapshots, snapshot.checkInDigest);
  return checkIn?.phase === 'checkIn' && checkIn.reportId === snapshot.reportId;
}

/** Writes one snapshot at a time, because a hand-back can follow its check-in within `snapshots`. */
async function writeSnapshots(transaction: Database, snapshots: ReportSnapshot[]): Promise<ArchiveRecord[]> {
  const writtenSnapshots: ReportSnapshot[] = [];

  for (const snapshot of snapshots) {
    if (!(await hasCheckIn(transaction, snapshot)) || !(await hasSignedFiles(transaction, snapshot)))
      continue;

    await writeMergedRecords(transaction, reportSnapshots, [snapshot]);
    writtenSnapshots.push(snapshot);
  }

  return writtenSnapshots;
}

/** Merges verified `records` of one table: the greater revision wins, and signed evidence is insert-only. */
export async function mergeRecords(
  transaction: Database,
  tableName: SyncedTableName,
  records: ArchiveRecord[],
): Promise<MergedRecords> {
  const table = SYNCED_TABLES[tableName];
  const isInsertOnly = INSERT_ONLY_TABLE_NAMES.includes(tableName);
  const localRevisions = await getRevisionsById(
    transaction,
    table,
    records.map((record) => record.id),
  );

  const newerRecords = records.filter(({ id, revision }) => {
    const localRevision = localRevisions.get(id);
    return localRevision === undefined || (!isInsertOnly && revision > localRevision);
  });

  if (tableName === 'files') await getMatchingLocalFiles(transaction, records as StoredFile[]);

  let writtenRecords = await filterRecordsWithParents(transaction, table, newerRecords);
  if (tableName === 'report_snapshots') {
    writtenRecords = await writeSnapshots(transaction, writtenRecords as ReportSnapshot[]);
  } else {
    await writeMergedRecords(transaction, table, writtenRecords);
  }

  return {
    writtenIds: writtenRecords.map(({ id }) => id),
    equalIds: records.filter(({ id, revision }) => localRevisions.get(id) === revision).map(({ id }) => id),
    waitingCount: newerRecords.length - writtenRecords.length,
  };
}
