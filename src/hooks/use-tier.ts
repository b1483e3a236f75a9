import type { UseQueryResult } from '@tanstack/react-query';

import { countCheckedInJobs } from '@/db/repositories/allowance-repository';
import { toLocalMonth } from '@/domain/local-date';
import { isFeatureAllowed, type PaidFeature } from '@/domain/tier';
import { useEntitlementStore } from '@/stores/entitlement-store';

import { useNow } from './use-now';
import { useServiceQuery } from './use-service-query';

export function useHasFeature(feature: PaidFeature): boolean {
  return useEntitlementStore(({ tier }) => isFeatureAllowed(tier, feature));
}

export function useMonthlyCheckInCountQuery(): UseQueryResult<number> {
  const month = toLocalMonth(useNow());

  return useServiceQuery(['checkInCount', month], ({ database }) => countCheckedInJobs(database, month));
}
