import { Platform as ReactNativePlatform } from 'react-native';

import type { Platform } from '@/platform/platform';

import type { FakeServices } from './fakes/create-fake-services';
import { FakeBilling } from './fakes/fake-billing';

export type InitialData = 'demo' | 'empty';

export interface DevEnvironment {
  platform: Platform;
  billing: FakeBilling;
  /** Null on a phone, where only billing is a fake. */
  fakes: FakeServices | null;
  initialData: InitialData;
  hasPanel: boolean;
}

// The imports are dynamic because native modules throw when they load in a browser.
export async function createDevEnvironment(): Promise<DevEnvironment> {
  if (ReactNativePlatform.OS === 'web') {
    const { createBrowserEnvironment } = await import('./browser/create-browser-environment');
    return createBrowserEnvironment();
  }

  const { createNativePlatform } = await import('@/platform/native/create-native-platform');
  const nativePlatform = createNativePlatform();
  const billing = new FakeBilling(nativePlatform.clock);

  return {
    platform: { ...nativePlatform, billing },
    billing,
    fakes: null,
    initialData: 'demo',
    hasPanel: true,
  };
}
