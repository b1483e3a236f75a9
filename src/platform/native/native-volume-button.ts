import { VolumeManager } from 'react-native-volume-manager';

import type { VolumeButton } from '@/platform/volume-button';

export const nativeVolumeButton: VolumeButton = {
  subscribeToPresses(onPress) {
    const subscription = VolumeManager.addVolumeListener(() => void onPress());

    return () => subscription.remove();
  },
};
