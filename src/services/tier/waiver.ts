import { DEFAULT_WAIVER_TEXT } from '@/constants/legal-text';
import type { Database } from '@/db/database';
import { getSettings } from '@/db/repositories/settings-repository';

import { hasFeature } from './entitlement';

/** Returns the waiver that a customer would sign now. */
export async function getCurrentWaiverText(database: Database): Promise<string> {
  if (!(await hasFeature(database, 'customWaiver'))) return DEFAULT_WAIVER_TEXT;

  return (await getSettings(database)).customWaiverText ?? DEFAULT_WAIVER_TEXT;
}
