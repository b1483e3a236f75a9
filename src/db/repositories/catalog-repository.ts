import { max } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { deleteRecord, insertRecord, isNotDeleted, updateRecord } from '@/db/records';
import { type AddOn, addOns, packages, type ServicePackage } from '@/db/schema/catalog-tables';

export interface Catalog {
  packages: ServicePackage[];
  addOns: AddOn[];
}

/** Without `id`, the input describes a new item. */
export interface PackageInput extends Pick<
  ServicePackage,
  'name' | 'description' | 'priceCentsBySize' | 'durationMinutes'
> {
  id?: string;
}

export interface AddOnInput extends Pick<AddOn, 'name' | 'priceCents'> {
  id?: string;
}

export async function getCatalog({ orm }: Database): Promise<Catalog> {
  return {
    packages: await orm
      .select()
      .from(packages)
      .where(isNotDeleted(packages))
      .orderBy(packages.position, packages.id),
    addOns: await orm.select().from(addOns).where(isNotDeleted(addOns)).orderBy(addOns.position, addOns.id),
  };
}

async function getNextPosition({ orm }: Database, table: typeof packages | typeof addOns): Promise<number> {
  const [row] = await orm.select({ lastPosition: max(table.position) }).from(table);

  return (row?.lastPosition ?? -1) + 1;
}

export function savePackage(database: Database, { id, ...fields }: PackageInput): Promise<void> {
  if (id) return updateRecord(database, packages, id, fields);

  return database.runTransaction(async (transaction) => {
    const position = await getNextPosition(transaction, packages);
    await insertRecord(transaction, packages, { ...fields, position });
  });
}

export function saveAddOn(database: Database, { id, ...fields }: AddOnInput): Promise<void> {
  if (id) return updateRecord(database, addOns, id, fields);

  return database.runTransaction(async (transaction) => {
    const position = await getNextPosition(transaction, addOns);
    await insertRecord(transaction, addOns, { ...fields, position });
  });
}

export function deletePackage(database: Database, packageId: string): Promise<void> {
  return deleteRecord(database, packages, packageId);
}

export function deleteAddOn(database: Database, addOnId: string): Promise<void> {
  return deleteRecord(database, addOns, addOnId);
}
