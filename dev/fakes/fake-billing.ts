import type { Entitlement } from '@/domain/tier';
import type { Billing, Plan, PurchaseResult } from '@/platform/billing';
import type { Clock } from '@/platform/clock';

export const FAKE_BILLING_STATES = ['free', 'pro', 'expired'] as const;
export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

export class FakeBilling implements Billing {
  state: FakeBillingState = 'free';
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  constructor(private readonly clock: Clock) {}

  setState(state: FakeBillingState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(this.buildEntitlement()));
  }

  async getEntitlement(): Promise<Entitlement> {
    return this.buildEntitlement();
  }

  async getPlans(): Promise<Plan[]> {
    return [{ id: 'lifetime', priceText: '$199.99', trialDays: 0 }];
  }

  async purchase(): Promise<PurchaseResult> {
    this.setState('pro');
    return 'purchased';
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private buildEntitlement(): Entitlement {
    return this.state === 'expired'
      ? { tier: 'pro', expiresAt: this.clock.getNow() - 1 }
      : { tier: this.state };
  }
}
