import type { Database } from '@/db/database';
import { updateSettings } from '@/db/repositories/settings-repository';
import type { Settings } from '@/schemas/settings';
import { assertFeatureAllowed } from '@/services/tier/entitlement';

/** Saves `changes`, refusing those that the current tier does not allow. */
export async function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  if (changes.brandColor) await assertFeatureAllowed(database, 'branding');
  if (changes.customWaiverText) await assertFeatureAllowed(database, 'customWaiver');

  await updateSettings(database, changes);
}
