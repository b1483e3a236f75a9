import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Calendar } from './calendar';
import type { Camera, CameraViewProps } from './camera';
import type { Clock } from './clock';
import type { Contacts } from './contacts';
import type { Crypto } from './crypto';
import type { DateTimePickerProps } from './date-time-picker';
import type { DeviceAuthentication } from './device-authentication';
import type { Directories } from './directories';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { Lifecycle } from './lifecycle';
import type { Linking } from './linking';
import type { Messaging } from './messaging';
import type { Ocr } from './ocr';
import type { Pickers } from './pickers';
import type { Printing } from './printing';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { Sql } from './sql';
import type { VolumeButton } from './volume-button';

export interface PlatformServices {
  billing: Billing;
  calendar: Calendar;
  camera: Camera;
  clock: Clock;
  contacts: Contacts;
  crypto: Crypto;
  deviceAuthentication: DeviceAuthentication;
  directories: Directories;
  files: Files;
  haptics: Haptics;
  images: Images;
  lifecycle: Lifecycle;
  linking: Linking;
  messaging: Messaging;
  ocr: Ocr;
  pickers: Pickers;
  printing: Printing;
  sharing: Sharing;
  speech: Speech;
  sql: Sql;
  volumeButton: VolumeButton;
}

/** Everything that touches the device. An entry point builds it and passes it to `<App>`. */
export interface Platform extends PlatformServices {
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
