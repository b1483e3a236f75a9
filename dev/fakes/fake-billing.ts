import type { Entitlement } from '@/domain/tier';
import type { Billing, Plan, PlanId, PurchaseResult } from '@/platform/billing';
import type { Clock } from '@/platform/clock';

export const FAKE_BILLING_STATES = [
  'free',
  'pro',
  'trial',
  'expired',
  'slow',
  'unreachable',
  'refusing',
] as const;
export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

const DAY_MS = 86_400_000;
const SLOW_DELAY_MS = 3000;
const TRIAL_DAYS = 7;

const PLANS: Plan[] = [
  { id: 'monthly', priceText: '$12.99', trialDays: 0 },
  { id: 'yearly', priceText: '$99.99', trialDays: TRIAL_DAYS },
  { id: 'lifetime', priceText: '$249.99', trialDays: 0 },
];

/** `slow`, `unreachable` and `refusing` change how the store answers, and keep the entitlement. */
export class FakeBilling implements Billing {
  state: FakeBillingState = 'free';
  entitlement: Entitlement = { tier: 'free' };
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  constructor(private readonly clock: Clock) {}

  setState(state: FakeBillingState): void {
    this.state = state;

    if (state === 'free' || state === 'pro') this.setEntitlement({ tier: state });
    if (state === 'trial') this.setExpiringEntitlement(TRIAL_DAYS);
    if (state === 'expired') this.setExpiringEntitlement(-1);
  }

  async getEntitlement(): Promise<Entitlement> {
    // Read first: a slow answer describes the moment of the request.
    const { entitlement } = this;
    await this.contactStore();

    return entitlement;
  }

  async getPlans(): Promise<Plan[]> {
    await this.contactStore();

    return PLANS;
  }

  async purchase(plan: PlanId): Promise<PurchaseResult> {
    await this.contactStore();
    if (this.state === 'refusing') return 'declined';

    this.setState(plan === 'yearly' ? 'trial' : 'pro');
    if (plan === 'monthly') this.setExpiringEntitlement(30);
    return 'purchased';
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async contactStore(): Promise<void> {
    if (this.state === 'unreachable') throw new Error('the store is offline');
    if (this.state === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  private setExpiringEntitlement(remainingDays: number): void {
    this.setEntitlement({ tier: 'pro', expiresAt: this.clock.getNow() + remainingDays * DAY_MS });
  }

  private setEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    this.listeners.forEach((listener) => listener(entitlement));
  }
}
