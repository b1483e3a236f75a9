import { z } from 'zod';

import { OLDEST_REVISION } from '@/domain/revision';
import type { Platform } from '@/platform/platform';

import { createDatabase, createOrm, type Database } from './database';
import { loadDeviceId } from './installation';
import { applyMigrations } from './migrate';
import { type LocalValue, readLocalValue, writeLocalValue } from './repositories/local-state-repository';

const LAST_REVISION: LocalValue<string> = {
  key: 'lastRevision',
  schema: z.string(),
  defaultValue: OLDEST_REVISION,
};

/** Holds the pages that search and reminders scan for 5,000 customers, which the default of 2 MB does not. */
const PAGE_CACHE_KIB = 16_384;

export async function openDatabase(
  platform: Pick<Platform, 'sql' | 'files' | 'crypto' | 'clock'>,
): Promise<Database> {
  const connection = await platform.sql.openConnection();

  await connection.executeScript(`PRAGMA busy_timeout = 5000; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  // Foreign keys stay off during migrations: SQLite cannot otherwise rebuild a referenced table.
  await applyMigrations(connection);
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  const startupDatabase = {
    orm: createOrm((sqlText, parameters) => connection.executeQuery(sqlText, parameters)),
  };

  return createDatabase({
    connection,
    deviceId: await loadDeviceId(startupDatabase, platform),
    initialRevision: await readLocalValue(startupDatabase, LAST_REVISION),
    saveLastRevision: (transaction, revision) => writeLocalValue(transaction, LAST_REVISION, revision),
    getNow: () => platform.clock.getNow(),
    createId: () => platform.crypto.createUuid(),
  });
}
