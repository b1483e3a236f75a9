import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import {
  type Entitlement,
  getEffectiveTier,
  isFeatureAllowed,
  type PaidFeature,
  PaidFeatureError,
} from '@/domain/tier';

const STORED_ENTITLEMENT: LocalValue<Entitlement> = {
  key: 'entitlement',
  schema: z.object({ tier: z.enum(['free', 'pro']), expiresAt: z.number().optional() }),
  defaultValue: { tier: 'free' },
};

export function getStoredEntitlement(database: Database): Promise<Entitlement> {
  return readLocalValue(database, STORED_ENTITLEMENT);
}

export function storeEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  return writeLocalValue(database, STORED_ENTITLEMENT, entitlement);
}

export async function hasFeature(database: Database, feature: PaidFeature): Promise<boolean> {
  const tier = getEffectiveTier(await getStoredEntitlement(database), database.getNow());

  return isFeatureAllowed(tier, feature);
}

export async function assertFeatureAllowed(database: Database, feature: PaidFeature): Promise<void> {
  if (!(await hasFeature(database, feature))) throw new PaidFeatureError(feature);
}
