import { z } from 'zod';

import type { Platform } from '@/platform/platform';

import type { Database } from './database';
import { type LocalValue, readLocalValue, writeLocalValue } from './repositories/local-state-repository';

const DEVICE_ID: LocalValue<string | null> = {
  key: 'deviceId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** While true, this installation must take an unused invoice prefix before it issues another number. */
export const NEEDS_INVOICE_PREFIX: LocalValue<boolean> = {
  key: 'needsInvoicePrefix',
  schema: z.boolean(),
  defaultValue: false,
};

/**
 * Returns this installation's device ID. An OS backup can clone the database onto a second device, but
 * omits the cache directory, so a missing marker file there starts a new identity.
 */
export async function loadDeviceId(
  database: Pick<Database, 'orm'>,
  { files, crypto }: Pick<Platform, 'files' | 'crypto'>,
): Promise<string> {
  const getMarkerUri = (deviceId: string): string => files.getCacheUri(`installation/${deviceId}`);

  const storedDeviceId = await readLocalValue(database, DEVICE_ID);
  if (storedDeviceId !== null) {
    const hasMarker = (await files.getByteSize(getMarkerUri(storedDeviceId))) !== null;
    if (hasMarker) return storedDeviceId;

    await writeLocalValue(database, NEEDS_INVOICE_PREFIX, true);
  }

  const deviceId = crypto.createUuid().replaceAll('-', '').slice(-16);
  await writeLocalValue(database, DEVICE_ID, deviceId);
  // Full storage must not block launch. Without the marker, the next launch takes another identity.
  await files.writeBytes(getMarkerUri(deviceId), Uint8Array.of(1)).catch(() => undefined);

  return deviceId;
}
