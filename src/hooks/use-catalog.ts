import type { UseQueryResult } from '@tanstack/react-query';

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

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useCatalogQuery(): UseQueryResult<Catalog> {
  return useServiceQuery(['catalog'], ({ database }) => getCatalog(database));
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
