import type { UseQueryResult } from '@tanstack/react-query';

import type { Plan, PlanId } from '@/platform/billing';
import { listPlans, purchasePlan, restorePurchase } from '@/services/tier/purchases';
import { applyEntitlement } from '@/stores/entitlement-store';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function usePlansQuery(): UseQueryResult<Plan[]> {
  return useServiceQuery(['plans'], ({ platform }) => listPlans(platform.billing));
}

export function usePurchasePlan(): ServiceMutation<PlanId> {
  return useServiceMutation(async ({ database, platform }, planId: PlanId) =>
    applyEntitlement(database, await purchasePlan(platform.billing, planId)),
  );
}

export function useRestorePurchase(): ServiceMutation {
  return useServiceMutation(async ({ database, platform }) =>
    applyEntitlement(database, await restorePurchase(platform.billing, database.getNow())),
  );
}
