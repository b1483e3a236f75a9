import { create } from 'zustand';

import type { Database } from '@/db/database';
import type { Entitlement } from '@/domain/tier';
import { getStoredEntitlement } from '@/services/tier/entitlement';

export const useEntitlementStore = create<{ entitlement: Entitlement }>(() => ({
  entitlement: { tier: 'free' },
}));

export async function loadEntitlementStore(database: Database): Promise<void> {
  useEntitlementStore.setState({ entitlement: await getStoredEntitlement(database) });
}
