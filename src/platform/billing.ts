import type { Entitlement } from '@/domain/tier';

export type PlanId = 'monthly' | 'yearly' | 'lifetime';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the user's currency. */
  priceText: string;
  trialDays: number;
}

export type PurchaseResult = 'purchased' | 'declined' | 'unavailable';

/** Each asynchronous method rejects when the store is unreachable. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Empty when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Returns the unsubscribe function. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
