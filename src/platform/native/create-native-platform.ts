import type { Platform } from '@/platform/platform';

import { nativeCalendar } from './native-calendar';
import { nativeCamera, NativeCameraView } from './native-camera';
import { nativeContacts } from './native-contacts';
import { nativeCrypto } from './native-crypto';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeDeviceAuthentication } from './native-device-authentication';
import { nativeDirectories } from './native-directories';
import { nativeFiles } from './native-files';
import { nativeHaptics } from './native-haptics';
import { nativeImages } from './native-images';
import { nativeLifecycle } from './native-lifecycle';
import { nativeLinking } from './native-linking';
import { nativeMessaging } from './native-messaging';
import { nativeOcr } from './native-ocr';
import { nativePickers } from './native-pickers';
import { nativePrinting } from './native-printing';
import { nativeSharing } from './native-sharing';
import { nativeSpeech } from './native-speech';
import { createNativeSql } from './native-sql';
import { nativeVolumeButton } from './native-volume-button';
import { unavailableBilling } from './unavailable-billing';

export function createNativePlatform(): Platform {
  return {
    billing: unavailableBilling,
    calendar: nativeCalendar,
    camera: nativeCamera,
    clock: { getNow: () => Date.now() },
    contacts: nativeContacts,
    crypto: nativeCrypto,
    deviceAuthentication: nativeDeviceAuthentication,
    directories: nativeDirectories,
    files: nativeFiles,
    haptics: nativeHaptics,
    images: nativeImages,
    lifecycle: nativeLifecycle,
    linking: nativeLinking,
    messaging: nativeMessaging,
    ocr: nativeOcr,
    pickers: nativePickers,
    printing: nativePrinting,
    sharing: nativeSharing,
    speech: nativeSpeech,
    sql: createNativeSql(),
    volumeButton: nativeVolumeButton,
    CameraView: NativeCameraView,
    DateTimePicker: NativeDateTimePicker,
  };
}
