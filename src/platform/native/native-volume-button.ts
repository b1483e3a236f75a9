import { Mutex } from 'async-mutex';
import { AppState, NativeModules } from 'react-native';

import type { VolumeButton } from '@/platform/volume-button';

import { startVolumeSession, type VolumeLibrary } from './volume-session';

export function createVolumeButton(loadLibrary: () => Promise<VolumeLibrary>): VolumeButton {
  // One session must restore the user's volume before the next one reads it.
  const mutex = new Mutex();

  return {
    subscribeToPresses(onPress) {
      let isSubscribed = true;
      let endSession: (() => Promise<void>) | null = null;

      function shouldListen(): boolean {
        return isSubscribed && AppState.currentState === 'active';
      }

      async function handlePress(): Promise<void> {
        if (shouldListen()) await onPress();
      }

      async function updateSession(): Promise<void> {
        if (shouldListen()) {
          endSession ??= await startVolumeSession(await loadLibrary(), handlePress);
        } else {
          await endSession?.();
          endSession = null;
        }
      }

      function scheduleUpdate(): void {
        // After a failure the on-screen shutter still works.
        mutex.runExclusive(updateSession).catch((error: unknown) => console.warn(error));
      }

      const appStateSubscription = AppState.addEventListener('change', scheduleUpdate);
      scheduleUpdate();

      return () => {
        isSubscribed = false;
        appStateSubscription.remove();
        scheduleUpdate();
      };
    },
  };
}

// Loaded on first use, because creating the native module activates an audio session on iOS.
export const nativeVolumeButton = createVolumeButton(async () => {
  // Importing the library without its native module throws, which Metro reports as fatal.
  if (!NativeModules.VolumeManager) throw new Error('native module VolumeManager is not linked');

  return (await import('react-native-volume-manager')).VolumeManager;
});
