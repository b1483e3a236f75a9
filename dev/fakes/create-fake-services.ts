import type { PlatformServices } from '@/platform/platform';

import { FakeBilling } from './fake-billing';
import { FakeCalendar } from './fake-calendar';
import { FakeCamera } from './fake-camera';
import { FakeContacts } from './fake-contacts';
import { FakeDeviceAuthentication } from './fake-device-authentication';
import { FakeDirectories } from './fake-directories';
import { FakeFiles } from './fake-files';
import { FakeHaptics } from './fake-haptics';
import { FakeImages } from './fake-images';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeLinking } from './fake-linking';
import { FakeMessaging } from './fake-messaging';
import { FakeOcr } from './fake-ocr';
import { FakePickers } from './fake-pickers';
import { FakePrinting } from './fake-printing';
import { FakeSharing } from './fake-sharing';
import { FakeSpeech } from './fake-speech';
import { FakeVolumeButton } from './fake-volume-button';

/** The fakes that tests and the browser preview share. Each has public fields to control and inspect it. */
export interface FakeServices extends Omit<PlatformServices, 'clock' | 'crypto' | 'sql'> {
  billing: FakeBilling;
  calendar: FakeCalendar;
  camera: FakeCamera;
  contacts: FakeContacts;
  deviceAuthentication: FakeDeviceAuthentication;
  directories: FakeDirectories;
  files: FakeFiles;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  linking: FakeLinking;
  messaging: FakeMessaging;
  ocr: FakeOcr;
  pickers: FakePickers;
  printing: FakePrinting;
  sharing: FakeSharing;
  speech: FakeSpeech;
  volumeButton: FakeVolumeButton;
}

export function createFakeServices(
  clock: PlatformServices['clock'],
  files: FakeFiles = new FakeFiles(),
): FakeServices {
  return {
    billing: new FakeBilling(clock),
    calendar: new FakeCalendar(),
    camera: new FakeCamera(files),
    contacts: new FakeContacts(),
    deviceAuthentication: new FakeDeviceAuthentication(),
    directories: new FakeDirectories(files),
    files,
    haptics: new FakeHaptics(),
    images: new FakeImages(files),
    lifecycle: new FakeLifecycle(),
    linking: new FakeLinking(),
    messaging: new FakeMessaging(),
    ocr: new FakeOcr(),
    pickers: new FakePickers(files),
    printing: new FakePrinting(files),
    sharing: new FakeSharing(),
    speech: new FakeSpeech(),
    volumeButton: new FakeVolumeButton(),
  };
}
