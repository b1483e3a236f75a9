import type { DeviceAuthentication } from '@/platform/device-authentication';

export class FakeDeviceAuthentication implements DeviceAuthentication {
  hasPasscode = true;
  isOwnerPresent = true;

  async isAvailable(): Promise<boolean> {
    return this.hasPasscode;
  }

  async authenticateOwner(): Promise<boolean> {
    return this.hasPasscode && this.isOwnerPresent;
  }
}
