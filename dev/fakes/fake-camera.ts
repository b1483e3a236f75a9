import type { Camera } from '@/platform/camera';

import type { FakeFiles } from './fake-files';
import { encodeFakeImage } from './fake-images';

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  photoSize = { width: 3024, height: 4032 };
  captureCount = 0;
  /** While set, a camera view fails to start. */
  mountError: Error | null = null;
  /** Set by the mounted camera view while it scans. */
  barcodeListener: ((payload: string) => void) | undefined;

  constructor(private readonly files: FakeFiles) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  scanBarcode(payload: string): void {
    this.barcodeListener?.(payload);
  }

  /** Returns null when the write fails, as iOS does. */
  async takePhoto(imageBytes?: Uint8Array): Promise<string | null> {
    this.captureCount += 1;
    const bytes = imageBytes ?? encodeFakeImage({ ...this.photoSize, content: `photo ${this.captureCount}` });

    return this.files.writeCacheFile('jpg', bytes).catch(() => null);
  }
}
