import { type DecodedVin, decodeVin } from '@/domain/vin';
import type { CameraHandle } from '@/platform/camera';
import { readVinPhoto } from '@/services/customers/read-vin-photo';

import { useNow } from './use-now';
import { type ServiceMutation, useServiceMutation } from './use-service-mutation';

/** Returns `decodeVin`, limited to next year's models. */
export function useDecodeVin(): (vin: string) => DecodedVin {
  const latestModelYear = new Date(useNow()).getFullYear() + 1;

  return (vin) => decodeVin(vin, latestModelYear);
}

export function useReadVinPhoto(): ServiceMutation<CameraHandle, string> {
  return useServiceMutation(({ platform }, camera: CameraHandle) => readVinPhoto(platform, camera), {
    errorMessage: 'Couldn’t read that. Try again, or type the VIN.',
    isReadOnly: true,
  });
}
