import type { Billing } from '@/platform/billing';

/** The release has no store adapter: it reports the free tier and offers nothing to buy. */
export const unavailableBilling: Billing = {
  getEntitlement: async () => ({ tier: 'free' }),
  getPlans: async () => [],
  purchase: async () => 'unavailable',
  restore: async () => ({ tier: 'free' }),
  onChange: () => () => undefined,
};
