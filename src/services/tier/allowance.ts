import type { Database } from '@/db/database';
import { countCheckedInJobs } from '@/db/repositories/allowance-repository';
import { toLocalMonth } from '@/domain/local-date';
import { FREE_CHECK_INS_PER_MONTH, PaidFeatureError } from '@/domain/tier';

import { hasFeature } from './entitlement';

/** Throws `PaidFeatureError` when the free check-ins of the local month are used up. */
export async function assertCheckInAllowed(database: Database): Promise<void> {
  if (await hasFeature(database, 'unlimitedJobs')) return;

  const checkInCount = await countCheckedInJobs(database, toLocalMonth(database.getNow()));
  if (checkInCount >= FREE_CHECK_INS_PER_MONTH) throw new PaidFeatureError('unlimitedJobs');
}
