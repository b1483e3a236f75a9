import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { findFirstLocalChangeTime } from '@/db/repositories/record-change-repository';

const REMINDER_AGE_MS = 7 * 24 * 3_600_000;

const LAST_BACKUP_AT: LocalValue<number | null> = {
  key: 'lastBackupAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

/** Every change up to this `sequence` is in a backup, in the sync directory or on another device. */
const COPIED_SEQUENCE: LocalValue<number> = { key: 'copiedSequence', schema: z.number(), defaultValue: 0 };

export interface BackupStatus {
  lastBackupAt: number | null;
  /** The time of the oldest work that exists only on this device, or null when there is none. */
  uncopiedSince: number | null;
}

export async function getBackupStatus(database: Database): Promise<BackupStatus> {
  return {
    lastBackupAt: await readLocalValue(database, LAST_BACKUP_AT),
    uncopiedSince: await findFirstLocalChangeTime(database, await readLocalValue(database, COPIED_SEQUENCE)),
  };
}

export function isBackupDue({ uncopiedSince }: BackupStatus, now: number): boolean {
  return uncopiedSince !== null && now - uncopiedSince > REMINDER_AGE_MS;
}

export async function recordChangesCopied(database: Database, lastSequence: number): Promise<void> {
  if (lastSequence > (await readLocalValue(database, COPIED_SEQUENCE))) {
    await writeLocalValue(database, COPIED_SEQUENCE, lastSequence);
  }
}

/** Call once the backup has left the app: the share sheet does not report whether it did. */
export function recordBackupSaved(database: Database, backup: { lastSequence: number }): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeLocalValue(transaction, LAST_BACKUP_AT, transaction.getNow());
    await recordChangesCopied(transaction, backup.lastSequence);
  });
}
