import type { UseQueryResult } from '@tanstack/react-query';

import { getRecord } from '@/db/records';
import {
  type AddOnInput,
  type Catalog,
  deleteAddOn,
  deletePackage,
  getCatalog,
  type PackageInput,
  saveAddOn,
  savePackage,
} from '@/db/repositories/catalog-repository';
import { type AddOn, addOns, packages, type ServicePackage } from '@/db/schema/catalog-tables';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useCatalogQuery(): UseQueryResult<Catalog> {
  return useServiceQuery(['catalog'], ({ database }) => getCatalog(database));
}

/** The data is null without a `packageId`. */
export function usePackageQuery(packageId: string | undefined): UseQueryResult<ServicePackage | null> {
  return useServiceQuery(['package', packageId], async ({ database }) =>
    packageId ? getRecord(database, packages, packageId) : null,
  );
}

/** The data is null without an `addOnId`. */
export function useAddOnQuery(addOnId: string | undefined): UseQueryResult<AddOn | null> {
  return useServiceQuery(['addOn', addOnId], async ({ database }) =>
    addOnId ? getRecord(database, addOns, addOnId) : null,
  );
}

export function useSavePackage(): ServiceMutation<PackageInput> {
  return useServiceMutation(({ database }, input: PackageInput) => savePackage(database, input));
}

export function useDeletePackage(): ServiceMutation<string> {
  return useServiceMutation(({ database }, packageId: string) => deletePackage(database, packageId));
}

export function useSaveAddOn(): ServiceMutation<AddOnInput> {
  return useServiceMutation(({ database }, input: AddOnInput) => saveAddOn(database, input));
}

export function useDeleteAddOn(): ServiceMutation<string> {
  return useServiceMutation(({ database }, addOnId: string) => deleteAddOn(database, addOnId));
}
