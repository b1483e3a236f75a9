import { useEffect } from 'react';

import type { Entitlement } from '@/domain/tier';
import { storeEntitlement } from '@/services/tier/entitlement';
import { useEntitlementStore } from '@/stores/entitlement-store';

import { useServices } from './use-services';

/** Keeps the stored entitlement equal to the store's. */
export function useBillingSync(): void {
  const { database, platform } = useServices();

  useEffect(() => {
    async function applyEntitlement(entitlement: Entitlement): Promise<void> {
      await storeEntitlement(database, entitlement);
      useEntitlementStore.setState({ entitlement });
    }

    // An unreachable store leaves the stored entitlement in force.
    platform.billing
      .getEntitlement()
      .then(applyEntitlement)
      .catch(() => undefined);

    return platform.billing.onChange((entitlement) => void applyEntitlement(entitlement));
  }, [database, platform]);
}
