import { UserFacingError } from './errors';

export type Tier = 'free' | 'pro';

export interface Entitlement {
  tier: Tier;
  /** Absent for the free tier and for a one-time purchase. */
  expiresAt?: number;
}

export type PaidFeature = 'unlimitedJobs' | 'branding' | 'csvExport' | 'textAll' | 'customWaiver';

export const FREE_CHECK_INS_PER_MONTH = 3;

const TIER_FEATURES: Record<Tier, readonly PaidFeature[]> = {
  free: [],
  pro: ['unlimitedJobs', 'branding', 'csvExport', 'textAll', 'customWaiver'],
};

export function getEffectiveTier(entitlement: Entitlement, now: number): Tier {
  const hasExpired = entitlement.expiresAt !== undefined && entitlement.expiresAt <= now;

  return hasExpired ? 'free' : entitlement.tier;
}

export function isFeatureAllowed(tier: Tier, feature: PaidFeature): boolean {
  return TIER_FEATURES[tier].includes(feature);
}

/** A mutation that fails with this error opens the paywall. */
export class PaidFeatureError extends UserFacingError {
  readonly feature: PaidFeature;

  constructor(feature: PaidFeature) {
    super(`feature ${feature} requires the pro tier`, 'This needs Curbshine Pro.');
    this.feature = feature;
  }
}
