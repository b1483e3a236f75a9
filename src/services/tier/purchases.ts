import { UserFacingError } from '@/domain/errors';
import { type Entitlement, getEffectiveTier } from '@/domain/tier';
import type { Billing, Plan, PlanId, PurchaseResult } from '@/platform/billing';

const FAILURE_MESSAGES: Record<Exclude<PurchaseResult, 'purchased'>, string> = {
  declined: 'The purchase didn’t go through. Your plan hasn’t changed.',
  unavailable: 'Purchases aren’t available in this version of Curbshine.',
};

function throwStoreError(cause: unknown): never {
  throw new UserFacingError(
    'the billing request failed',
    'Couldn’t reach the store. Check your connection and try again.',
    { cause },
  );
}

export function listPlans(billing: Billing): Promise<Plan[]> {
  return billing.getPlans().catch(throwStoreError);
}

export async function purchasePlan(billing: Billing, planId: PlanId): Promise<Entitlement> {
  const result = await billing.purchase(planId).catch(throwStoreError);
  if (result !== 'purchased')
    throw new UserFacingError(`purchase of plan ${planId} returned ${result}`, FAILURE_MESSAGES[result]);

  return billing.getEntitlement().catch(throwStoreError);
}

export async function restorePurchase(billing: Billing, now: number): Promise<Entitlement> {
  const entitlement = await billing.restore().catch(throwStoreError);
  if (getEffectiveTier(entitlement, now) === 'free') {
    throw new UserFacingError(
      'restore returned no active entitlement',
      'There’s no active purchase to restore.',
    );
  }

  return entitlement;
}
