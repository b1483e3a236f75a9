import { useBillingSync } from '@/hooks/use-billing-sync';

/** Hosts the work that runs for as long as the app does, whichever screen is open. */
export function BackgroundTasks(): null {
  useBillingSync();

  return null;
}
