import { z } from 'zod';

import type { Database } from '@/db/database';
import { getCatalog } from '@/db/repositories/catalog-repository';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import { OLDEST_REVISION } from '@/domain/revision';

const IS_SETUP_DISMISSED: LocalValue<boolean> = {
  key: 'isSetupDismissed',
  schema: z.boolean(),
  defaultValue: false,
};

export interface SetupProgress {
  hasProfile: boolean;
  hasOwnPrices: boolean;
  hasPaymentLink: boolean;
}

/** Returns null once the user has dismissed the setup card or finished its steps. */
export async function getSetupProgress(database: Database): Promise<SetupProgress | null> {
  if (await readLocalValue(database, IS_SETUP_DISMISSED)) return null;

  const { businessName, venmoLink, cashAppLink, zelleLink, payPalLink, cardLink } =
    await getSettings(database);
  const { packages } = await getCatalog(database);
  const progress = {
    hasProfile: businessName !== '',
    hasOwnPrices: packages.some(({ revision }) => revision !== OLDEST_REVISION),
    hasPaymentLink: [venmoLink, cashAppLink, zelleLink, payPalLink, cardLink].some(Boolean),
  };

  return Object.values(progress).every(Boolean) ? null : progress;
}

export function dismissSetup(database: Database): Promise<void> {
  return writeLocalValue(database, IS_SETUP_DISMISSED, true);
}
