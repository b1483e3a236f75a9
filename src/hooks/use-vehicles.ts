import type { UseQueryResult } from '@tanstack/react-query';

import {
  type CustomerVehicle,
  getCustomerVehicle,
  insertVehicle,
  updateVehicle,
  type VehicleDetails,
} from '@/db/repositories/vehicle-repository';
import { getVehicleOverview, type VehicleOverview } from '@/services/customers/overviews';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

/** The data is null without a `vehicleId`. */
export function useCustomerVehicleQuery(vehicleId: string | null): UseQueryResult<CustomerVehicle | null> {
  return useServiceQuery(
    ['customerVehicle', vehicleId],
    async ({ database }) => (vehicleId ? getCustomerVehicle(database, vehicleId) : null),
    { keepsPreviousData: true },
  );
}

export function useVehicleOverviewQuery(vehicleId: string): UseQueryResult<VehicleOverview> {
  return useServiceQuery(['vehicleOverview', vehicleId], ({ database }) =>
    getVehicleOverview(database, vehicleId),
  );
}

/** Updates `vehicleId`, or adds a vehicle to the customer. */
export function useSaveVehicle(
  customerId: string,
  vehicleId?: string,
): ServiceMutation<VehicleDetails, CustomerVehicle> {
  return useServiceMutation(async ({ database }, details: VehicleDetails) => {
    if (vehicleId) {
      await updateVehicle(database, vehicleId, details);
      return getCustomerVehicle(database, vehicleId);
    }

    const vehicle = await insertVehicle(database, { ...details, customerId });
    return getCustomerVehicle(database, vehicle.id);
  });
}
