import { getEffectiveTier, isFeatureAllowed, type PaidFeature, type Tier } from '@/domain/tier';
import { useEntitlementStore } from '@/stores/entitlement-store';

import { useNow } from './use-now';

export function useTier(): Tier {
  const entitlement = useEntitlementStore((state) => state.entitlement);

  return getEffectiveTier(entitlement, useNow());
}

export function useHasFeature(feature: PaidFeature): boolean {
  return isFeatureAllowed(useTier(), feature);
}
