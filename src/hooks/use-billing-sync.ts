import { useEffect } from 'react';

import type { Entitlement } from '@/domain/tier';
import { applyEntitlement, refreshTier } from '@/stores/entitlement-store';
import { showErrorToast } from '@/stores/toast';

import { useNow } from './use-now';
import { useServices } from './use-services';

/** Follows the store's entitlement in the background, and ends the paid tier when it expires. */
export function useBillingSync(): void {
  const { database, platform } = useServices();
  const currentMinute = useNow();

  useEffect(() => refreshTier(database.getNow()), [database, currentMinute]);

  useEffect(() => {
    let updateCount = 0;

    function handleEntitlement(entitlement: Entitlement): void {
      updateCount += 1;
      applyEntitlement(database, entitlement).catch(() =>
        showErrorToast('Couldn’t save your plan. Check your free storage.'),
      );
    }

    async function requestEntitlement(): Promise<void> {
      const updateCountAtRequest = updateCount;
      // An unreachable store leaves the stored entitlement in force.
      const entitlement = await platform.billing.getEntitlement().catch(() => null);

      // A slow answer must not undo a purchase that was made while it was pending.
      if (entitlement && updateCount === updateCountAtRequest) handleEntitlement(entitlement);
    }

    void requestEntitlement();
    const unsubscribeFromBilling = platform.billing.onChange(handleEntitlement);
    const unsubscribeFromForeground = platform.lifecycle.subscribeToForeground(requestEntitlement);

    return () => {
      unsubscribeFromBilling();
      unsubscribeFromForeground();
    };
  }, [database, platform]);
}
