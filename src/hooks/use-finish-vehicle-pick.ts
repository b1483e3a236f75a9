import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { sendScreenResult, vehicleListeners } from '@/stores/screen-results';

/** Returns a function that sends a vehicle to the `VehiclePickerCard` of `requestId` and returns to its screen. */
export function useFinishVehiclePick(): (requestId: string, selection: CustomerVehicle) => void {
  const navigation = useRootNavigation();

  return function finishVehiclePick(requestId, selection) {
    const isAbovePicker = navigation.getState().routes.at(-2)?.name === 'VehiclePicker';

    sendScreenResult(vehicleListeners, requestId, selection);
    navigation.pop(isAbovePicker ? 2 : 1);
  };
}
