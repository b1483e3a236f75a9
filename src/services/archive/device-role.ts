import { z } from 'zod';

import type { Database } from '@/db/database';
import { NEEDS_INVOICE_PREFIX } from '@/db/installation';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import type { ArchiveHeader } from '@/schemas/archive-manifest';

/**
 * Of the devices that share data, only the first keeps plain invoice numbers.
 * A device is `alone` until it sends changes (`first`) or merges another device's (`joined`).
 */
const DEVICE_ROLE: LocalValue<'alone' | 'first' | 'joined'> = {
  key: 'deviceRole',
  schema: z.enum(['alone', 'first', 'joined']),
  defaultValue: 'alone',
};

export async function isFirstDevice(database: Database): Promise<boolean> {
  return (await readLocalValue(database, DEVICE_ROLE)) !== 'joined';
}

export async function updateRoleAfterSending(database: Database): Promise<void> {
  if ((await readLocalValue(database, DEVICE_ROLE)) === 'alone') {
    await writeLocalValue(database, DEVICE_ROLE, 'first');
  }
}

export async function updateRoleAfterMerging(database: Database, header: ArchiveHeader): Promise<void> {
  if (header.deviceId === database.deviceId) return;

  const role = await readLocalValue(database, DEVICE_ROLE);
  // Two devices that each sent before receiving both count as first; the greater ID yields.
  const losesTie = role === 'first' && header.isFirstDevice && database.deviceId > header.deviceId;

  if (header.kind === 'backup' || role === 'alone' || losesTie) {
    await writeLocalValue(database, DEVICE_ROLE, 'joined');
    await writeLocalValue(database, NEEDS_INVOICE_PREFIX, true);
  }
}
