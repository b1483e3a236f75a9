import { useAutoSync } from '@/hooks/use-auto-sync';
import { useBillingSync } from '@/hooks/use-billing-sync';
import { useCalendarMirror } from '@/hooks/use-calendar-mirror';

/** Hosts the work that runs for as long as the app does, whichever screen is open. */
export function BackgroundTasks(): null {
  useAutoSync();
  useBillingSync();
  useCalendarMirror();

  return null;
}
