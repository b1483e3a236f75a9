import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { type AddOn, addOns, packages, type ServicePackage } from '@/db/schema/catalog-tables';

export interface Catalog {
  packages: ServicePackage[];
  addOns: AddOn[];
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
