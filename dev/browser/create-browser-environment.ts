import { navigationRef } from '@/navigation/navigation-ref';
import { nativeCrypto } from '@/platform/native/native-crypto';
import { createNativeSql } from '@/platform/native/native-sql';
import type { Sql } from '@/platform/sql';
import { getDemoAssetId, readAssetBytes } from '@dev/demo/demo-photos';
import type { DevEnvironment } from '@dev/dev-environment';
import { createFakeServices, type FakeServices } from '@dev/fakes/create-fake-services';
import { createFakeCameraView } from '@dev/fakes/fake-camera-view';
import { FakeDateTimePicker } from '@dev/fakes/fake-date-time-picker';

import { BrowserFiles } from './browser-files';
import { BrowserImages } from './browser-images';
import { BrowserPickers } from './browser-pickers';

declare global {
  interface Window {
    /** For browser tests and screenshots. */
    curbshine: { fakes: FakeServices; navigationRef: typeof navigationRef };
  }
}

const UNAVAILABLE_SQL: Sql = {
  openConnection: () => Promise.reject(new Error('the URL parameter database is "unavailable"')),
};

/** Reads the URL parameters `data=empty`, `database=unavailable`, `now=<ISO time>` and `panel=hidden`. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const parameters = new URLSearchParams(window.location.search);
  const startTime = parameters.get('now');
  const clockOffsetMs = startTime ? new Date(startTime).getTime() - Date.now() : 0;
  const clock = { getNow: (): number => Date.now() + clockOffsetMs };

  const files = await BrowserFiles.loadFiles();
  const fakes = {
    ...createFakeServices(clock, files),
    images: new BrowserImages(files),
    pickers: new BrowserPickers(files),
  };
  window.curbshine = { fakes, navigationRef };

  return {
    platform: {
      ...fakes,
      clock,
      crypto: nativeCrypto,
      sql: parameters.get('database') === 'unavailable' ? UNAVAILABLE_SQL : createNativeSql(),
      CameraView: createFakeCameraView(fakes.camera, { getAssetId: getDemoAssetId, readAssetBytes }),
      DateTimePicker: FakeDateTimePicker,
    },
    billing: fakes.billing,
    fakes,
    initialData: parameters.get('data') === 'empty' ? 'empty' : 'demo',
    hasPanel: parameters.get('panel') !== 'hidden',
  };
}
