import type { Speech } from '@/platform/speech';

export class FakeSpeech implements Speech {
  isPermissionGranted = true;
  hasOnDeviceModel = true;

  async isOnDeviceAvailable(): Promise<boolean> {
    return this.hasOnDeviceModel;
  }
}
