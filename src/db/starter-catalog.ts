import { deriveId } from '@/domain/derive-id';
import { OLDEST_REVISION } from '@/domain/revision';

import type { Database } from './database';
import { addOns, packages } from './schema/catalog-tables';

const STARTER_PACKAGES = [
  {
    id: deriveId('starter', 'wash-and-wax'),
    name: 'Wash & wax',
    description: 'Hand wash, wheels, tires, glass and spray wax',
    priceCentsBySize: {
      coupe: 6500,
      sedan: 7000,
      smallSUV: 8000,
      largeSUV: 9000,
      truck: 9500,
      oversize: 12_000,
    },
    durationMinutes: 90,
  },
  {
    id: deriveId('starter', 'interior-detail'),
    name: 'Interior detail',
    description: 'Vacuum, shampoo, steam, leather and glass',
    priceCentsBySize: {
      coupe: 9000,
      sedan: 10_000,
      smallSUV: 11_500,
      largeSUV: 13_500,
      truck: 12_500,
      oversize: 16_500,
    },
    durationMinutes: 120,
  },
  {
    id: deriveId('starter', 'full-detail'),
    name: 'Full detail',
    description: 'Everything inside and out',
    priceCentsBySize: {
      coupe: 11_000,
      sedan: 12_000,
      smallSUV: 14_000,
      largeSUV: 17_000,
      truck: 16_000,
      oversize: 22_000,
    },
    durationMinutes: 180,
  },
];

const STARTER_ADD_ONS = [
  { id: deriveId('starter', 'pet-hair'), name: 'Pet hair removal', priceCents: 2000 },
  { id: deriveId('starter', 'engine-bay'), name: 'Engine bay', priceCents: 4000 },
  { id: deriveId('starter', 'odor'), name: 'Odor treatment', priceCents: 4500 },
  { id: deriveId('starter', 'headlights'), name: 'Headlight restoration', priceCents: 6000 },
];

/** Fixed IDs and the oldest revision keep a restore or sync from duplicating these records or losing to them. */
export function insertStarterCatalog(database: Database): Promise<void> {
  const addMetadata = <Item>(
    item: Item,
    position: number,
  ): Item & { position: number; revision: string } => ({
    ...item,
    position,
    revision: OLDEST_REVISION,
  });

  return database.runTransaction(async ({ orm }) => {
    await orm.insert(packages).values(STARTER_PACKAGES.map(addMetadata)).onConflictDoNothing();
    await orm.insert(addOns).values(STARTER_ADD_ONS.map(addMetadata)).onConflictDoNothing();
  });
}
