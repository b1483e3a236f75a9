import type { Linking } from '@/platform/linking';

export class FakeLinking implements Linking {
  readonly openedUrls: string[] = [];
  readonly openedAddresses: string[] = [];
  appSettingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openMap(address: string): Promise<void> {
    this.openedAddresses.push(address);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }
}
