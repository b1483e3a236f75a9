import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/platform/lifecycle';

let wakeLockCount = 0;

export const nativeLifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });

    return () => subscription.remove();
  },

  acquireWakeLock() {
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    // Android rejects both calls while there is no current activity; the screen then sleeps as usual.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);

    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
