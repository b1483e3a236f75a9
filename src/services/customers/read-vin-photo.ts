import { UserFacingError } from '@/domain/errors';
import { extractVin } from '@/domain/vin';
import type { CameraHandle } from '@/platform/camera';
import type { PlatformServices } from '@/platform/platform';

/** Takes a photo and returns the VIN printed in it. The photo is not kept. */
export async function readVinPhoto({ ocr, files }: PlatformServices, camera: CameraHandle): Promise<string> {
  const photoUri = await camera.takePhoto();
  if (photoUri === null) {
    throw new UserFacingError('takePhoto returned null', 'Storage full. Scan the barcode or type the VIN.');
  }

  try {
    const vin = extractVin(await ocr.recognizeText(photoUri));
    if (vin === null) {
      throw new UserFacingError(
        `the text recognized in ${photoUri} contains no VIN`,
        'No VIN found. Move closer, shade it from glare and try again.',
      );
    }

    return vin;
  } finally {
    await files.deleteFile(photoUri);
  }
}
