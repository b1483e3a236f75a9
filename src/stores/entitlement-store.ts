import { create } from 'zustand';

import type { Database } from '@/db/database';
import { type Entitlement, getEffectiveTier, type Tier } from '@/domain/tier';
import { getStoredEntitlement, storeEntitlement } from '@/services/tier/entitlement';

interface EntitlementState {
  entitlement: Entitlement;
  tier: Tier;
}

export const useEntitlementStore = create<EntitlementState>(() => ({
  entitlement: { tier: 'free' },
  tier: 'free',
}));

export async function loadEntitlementStore(database: Database): Promise<void> {
  const entitlement = await getStoredEntitlement(database);

  useEntitlementStore.setState({ entitlement, tier: getEffectiveTier(entitlement, database.getNow()) });
}

export async function applyEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  await storeEntitlement(database, entitlement);
  await loadEntitlementStore(database);
}

/** Applies an expiry that has passed by `now`. */
export function refreshTier(now: number): void {
  useEntitlementStore.setState(({ entitlement }) => ({ tier: getEffectiveTier(entitlement, now) }));
}
